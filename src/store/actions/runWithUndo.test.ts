import { buildHobby } from "@dev/testing/builders";
import { getSession, logExtraSession, openTestStore } from "@dev/testing/openTestStore";
import { selectSession } from "../selectors/sessionSelectors";
import { completeSession } from "./completionActions";
import { runWithUndo } from "./runWithUndo";
import { setSessionNote, skipSessions } from "./sessionActions";
import { startStopwatch } from "./timerActions";

const MONDAY = "2027-03-01";

let store;
beforeEach(async () => {
	store = await openTestStore(`${MONDAY}T10:00`, { hobbies: [buildHobby()] });
});

test("undoing a skip keeps a note that was written since", () => {
	const undoSkip = runWithUndo(store, () => skipSessions(store, [getSession(store, MONDAY)]));
	setSessionNote(store, getSession(store, MONDAY).id, "Tired");

	undoSkip();

	expect(getSession(store, MONDAY)).toMatchObject({ status: "planned", note: "Tired" });
});

test("undoing a skip leaves a session done that was completed since", () => {
	const undoSkip = runWithUndo(store, () => skipSessions(store, [getSession(store, MONDAY)]));
	completeSession(store, getSession(store, MONDAY).id);

	undoSkip();

	expect(getSession(store, MONDAY).status).toBe("done");
});

test("undoing a completion restores the running stopwatch", () => {
	startStopwatch(store, getSession(store, MONDAY).id);
	const expected = store.getState().timers;
	store.setNow(`${MONDAY}T10:20`);
	const undoCompletion = runWithUndo(store, () =>
		completeSession(store, getSession(store, MONDAY).id),
	);

	undoCompletion();

	expect(store.getState().timers).toEqual(expected);
});

test("undoing a logged extra session keeps it if it has a note by then", () => {
	let sessionId;
	const undoLog = runWithUndo(store, () => (sessionId = logExtraSession(store, MONDAY)));
	setSessionNote(store, sessionId, "Scales");

	undoLog();

	expect(selectSession(store.getState(), sessionId)).toMatchObject({
		status: "planned",
		practiceDate: MONDAY,
	});
});
