import { completeSession } from "@/store/actions/completionActions";
import { commitChanges, upsertRecords } from "@/store/actions/recordChanges";
import { deleteSession, moveSession, setSessionNote } from "@/store/actions/sessionActions";
import { startStopwatch } from "@/store/actions/timerActions";
import { setDailyReminderTime } from "@/store/actions/userActions";
import { markSynced } from "@/store/storedRecords";
import {
	buildExtraSession,
	buildHobby,
	buildMedia,
	buildSession,
	buildTimeOff,
} from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { subscribeToPlan } from "./subscribeToPlan";

const MONDAY = "2027-03-01";
const TUESDAY = "2027-03-02";
const session = buildSession(MONDAY, { note: "Scale" });

async function subscribeListener() {
	const store = await openTestStore(`${MONDAY}T03:00`, {
		hobbies: [buildHobby()],
		sessions: [session],
	});
	const listener = jest.fn();
	subscribeToPlan(store, listener);
	return { store, listener };
}

test.each([
	["another character of a note", (store) => setSessionNote(store, session.id, "Scales")],
	[
		"a sync acknowledgement",
		(store) => upsertRecords(store, { sessions: [markSynced(getSession(store, MONDAY))] }),
	],
	[
		"a change to a media record",
		(store) => commitChanges(store, { media: [buildMedia(session.id)] }),
	],
])("ignores %s", async (_description, changeStore) => {
	const { store, listener } = await subscribeListener();

	changeStore(store);

	expect(listener).not.toHaveBeenCalled();
});

test.each([
	["a completion", (store) => completeSession(store, session.id)],
	["a move", (store) => moveSession(store, session, TUESDAY)],
	["a deletion", (store) => deleteSession(store, session.id)],
	["a new session", (store) => commitChanges(store, { sessions: [buildExtraSession(MONDAY)] })],
	["an emptied note", (store) => setSessionNote(store, session.id, "")],
	["a started stopwatch", (store) => startStopwatch(store, session.id)],
	["new time off", (store) => commitChanges(store, { timeOff: [buildTimeOff(TUESDAY, TUESDAY)] })],
	["a new daily reminder time", (store) => setDailyReminderTime(store, "18:00")],
	["the end of yesterday at 04:00", (store) => store.setNow(`${MONDAY}T04:00`)],
])("reports %s", async (_description, changeStore) => {
	const { store, listener } = await subscribeListener();

	changeStore(store);

	expect(listener).toHaveBeenCalled();
});
