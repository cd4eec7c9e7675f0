import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import {
	deleteSession,
	moveSession,
	setSessionNote,
	skipSessions,
} from "@/store/actions/sessionActions";
import { addTimeOff } from "@/store/actions/timeOffActions";
import { setTypedDuration, startStopwatch } from "@/store/actions/timerActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { buildSession } from "@dev/testing/builders";
import { formatStoredDays, getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { describeSyncOrders } from "./describeSyncOrders";
import { createPhonePair, syncPhones } from "./manualPhone";

const MONDAY = "2027-03-01";
const session = buildSession(MONDAY);

const readMonday = (store) => getSession(store, MONDAY);
const listMediaIds = (store) =>
	selectSessionMedia(store.getState(), session.id).map(({ id }) => id);
const skipMonday = (store) => skipSessions(store, [session]);
const moveMonday = (store) => moveSession(store, session, "2027-03-02");
const deleteMonday = (store) => deleteSession(store, session.id);
const unscheduleMonday = (store) => saveNamedHobby(store, "Guitar", { weekdays: [2] });

function recordMinutes(store, minuteCount) {
	setTypedDuration(store, session.id, minuteCount * 60);
	completeSession(store, session.id);
}

describeSyncOrders((expectOnBothAfterSync) => {
	test.each([
		["move", moveMonday, { plannedDate: "2027-03-02" }],
		["skip", skipMonday, { status: "skipped" }],
		["completion", (store) => completeSession(store, session.id), { status: "done" }],
	])(
		"a %s and the other phone's note both survive",
		async (_description, changeSession, expected) => {
			const [first, second] = await createPhonePair();

			changeSession(first.store);
			setSessionNote(second.store, session.id, "Scales");

			await expectOnBothAfterSync([first, second], readMonday, { ...expected, note: "Scales" });
		},
	);

	test("a line that each adds to a note appears once", async () => {
		const [first, second] = await createPhonePair();
		setSessionNote(first.store, session.id, "Scales");
		await syncPhones([first, second]);

		setSessionNote(first.store, session.id, "Scales\nChords");
		setSessionNote(second.store, session.id, "Scales\nBridge");

		await expectOnBothAfterSync([first, second], readMonday, { note: "Scales\nChords\nBridge" });
	});

	test.each(["", "Scales"])(
		"an edit of the note %j survives a character that the other typed and erased",
		async (note) => {
			const [first, second] = await createPhonePair();
			setSessionNote(first.store, session.id, note);
			await syncPhones([first, second]);

			setSessionNote(first.store, session.id, "Chords");
			setSessionNote(second.store, session.id, `${note}x`);
			setSessionNote(second.store, session.id, note);

			await expectOnBothAfterSync([first, second], readMonday, { note: "Chords" });
		},
	);

	test("a completion survives the other's completion and Undo", async () => {
		const [first, second] = await createPhonePair();
		completeSession(first.store, session.id);

		const undoCompletion = runWithUndo(second.store, () =>
			completeSession(second.store, session.id),
		);
		undoCompletion();

		await expectOnBothAfterSync([first, second], readMonday, { status: "done" });
	});

	test.each([
		["deletes it", deleteMonday],
		["deletes it by a schedule change", unscheduleMonday],
		["skips it", skipMonday],
		["moves it", moveMonday],
		["completes it untimed", (store) => completeSession(store, session.id)],
	])("a recording survives when the other phone later %s", async (_description, changeSession) => {
		const [first, second] = await createPhonePair();
		recordMinutes(first.store, 45);
		setSessionNote(first.store, session.id, "Scales");
		const mediaId = first.attachPhoto(session.id);

		changeSession(second.store);

		await expectOnBothAfterSync(
			[first, second],
			(store) => [readMonday(store), listMediaIds(store)],
			[{ status: "done", durationSec: 2700, note: "Scales" }, [mediaId]],
		);
	});

	test.each([
		["skip", skipMonday],
		["move", moveMonday],
	])("a later %s does not restore a deleted session", async (_description, changeSession) => {
		const [first, second] = await createPhonePair();

		deleteMonday(first.store);
		changeSession(second.store);

		await expectOnBothAfterSync(
			[first, second],
			(store) => formatStoredDays(store, MONDAY),
			"Wed Fri",
		);
	});

	test.each([
		["skip", skipMonday, { status: "skipped" }],
		["move", moveMonday, { plannedDate: "2027-03-02" }],
	])(
		"a %s survives the other phone's time off on that day",
		async (_description, changeSession, expected) => {
			const [first, second] = await createPhonePair();

			changeSession(first.store);
			addTimeOff(second.store, { startDate: MONDAY, endDate: MONDAY });

			await expectOnBothAfterSync([first, second], readMonday, expected);
		},
	);

	test("of two sessions moved to one day of next week, the later one returns to this week", async () => {
		const [first, second] = await createPhonePair();

		moveSession(first.store, buildSession("2027-03-03"), "2027-03-09");
		moveSession(second.store, buildSession("2027-03-05"), "2027-03-09");

		await expectOnBothAfterSync(
			[first, second],
			(store) => formatStoredDays(store, MONDAY),
			"Mon Fri",
		);
	});

	test("a deletion removes the photo that it had seen, and not a newer one", async () => {
		const [first, second] = await createPhonePair();
		first.attachPhoto(session.id);
		await syncPhones([first, second]);

		const mediaId = first.attachPhoto(session.id);
		deleteMonday(second.store);

		await expectOnBothAfterSync([first, second], listMediaIds, [mediaId]);
	});

	test("a photo survives the deletion of its session by a phone that had not received it yet", async () => {
		const [first, second] = await createPhonePair();
		const mediaId = first.attachPhoto(session.id);
		await first.syncRecords({ index: 2, lostPart: "request" });
		await second.syncRecords();

		deleteMonday(second.store);

		await expectOnBothAfterSync(
			[first, second],
			(store) => [readMonday(store)?.mediaIds, listMediaIds(store)],
			[[mediaId], [mediaId]],
		);
	});

	test("a running stopwatch keeps a session that the other phone deletes", async () => {
		const [first, second] = await createPhonePair();
		startStopwatch(first.store, session.id);
		await syncPhones([first, second]);

		deleteMonday(second.store);

		await expectOnBothAfterSync([first, second], readMonday, { hasStopwatchTime: true });
	});

	test("a reopened session's measured time and its date survive a later untimed completion", async () => {
		const [first, second] = await createPhonePair();
		first.setNow("2027-03-02T10:00");
		startStopwatch(first.store, session.id);
		first.setNow("2027-03-02T10:42");
		completeSession(first.store, session.id);
		reopenSession(first.store, session.id);

		second.setNow("2027-03-02T12:00");
		completeSession(second.store, session.id);

		await expectOnBothAfterSync([first, second], readMonday, {
			status: "done",
			durationSec: 2520,
			practiceDate: "2027-03-02",
		});
	});

	test("the later of two measured durations wins, and records the other", async () => {
		const [first, second] = await createPhonePair();

		recordMinutes(first.store, 30);
		recordMinutes(second.store, 45);

		await expectOnBothAfterSync([first, second], readMonday, {
			durationSec: 2700,
			replacedDurationSec: 1800,
		});
	});

	test("of two sessions moved to Saturday, the later one returns to its own day", async () => {
		const [first, second] = await createPhonePair();

		moveSession(first.store, buildSession("2027-03-05"), "2027-03-06");
		moveSession(second.store, buildSession("2027-03-03"), "2027-03-06");

		await expectOnBothAfterSync(
			[first, second],
			(store) => formatStoredDays(store, MONDAY),
			"Mon Fri Sat",
		);
	});
});

test("a completion survives an Undo on the other phone that comes after the two were merged", async () => {
	const [first, second] = await createPhonePair();
	completeSession(first.store, session.id);
	const undoCompletion = runWithUndo(second.store, () => completeSession(second.store, session.id));
	await syncPhones([first, second]);

	undoCompletion();

	expect(readMonday(second.store)).toMatchObject({ status: "done", practiceDate: MONDAY });
});

test("a correction that a reopened stopwatch never held is recorded as replaced", async () => {
	const [first, second] = await createPhonePair();
	recordMinutes(first.store, 10);
	await syncPhones([first, second]);
	setTypedDuration(first.store, session.id, 2700);
	reopenSession(second.store, session.id);
	setTypedDuration(second.store, session.id, 900);
	await syncPhones([first, second]);

	completeSession(second.store, session.id);

	expect(readMonday(second.store)).toMatchObject({ durationSec: 900, replacedDurationSec: 2700 });
});

test("only the phone whose duration was replaced gets a notice", async () => {
	const phones = await createPhonePair();
	recordMinutes(phones[0].store, 30);
	recordMinutes(phones[1].store, 45);

	await syncPhones(phones);

	expect(phones.map(({ store }) => store.getState().notices.replacedDurationSessionIds)).toEqual([
		[session.id],
		[],
	]);
});
