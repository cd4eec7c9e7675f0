import { times } from "lodash";
import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { commitChanges, upsertRecords } from "@/store/actions/recordChanges";
import { deleteSession, setSessionNote } from "@/store/actions/sessionActions";
import { adjustStopwatch, startStopwatch } from "@/store/actions/timerActions";
import { selectRefusedRecords } from "@/store/selectors/syncSelectors";
import { buildExtraSession, buildSession } from "@dev/testing/builders";
import { getSession } from "@dev/testing/openTestStore";
import { createManualPhone, createPhonePair, signUpUser, syncPhones } from "./manualPhone";

const MONDAY = "2027-03-01";
const SESSION_ID = buildSession(MONDAY).id;
/** Request 0 is the pull. */
const LOST_PUSH_RESPONSE = { index: 1, lostPart: "response" };

/** Runs `action` after the phone's next pull, and before the server gets its push. */
function runBeforeNextPush({ api }, action) {
	const { pushRecords } = api;
	jest.spyOn(api, "pushRecords").mockImplementationOnce(async (...parameters) => {
		await action();
		return pushRecords(...parameters);
	});
}

test("a synced duration that is zeroed does not return", async () => {
	const [phone] = await createPhonePair();
	startStopwatch(phone.store, SESSION_ID);
	phone.setNow(`${MONDAY}T10:00:02`);
	completeSession(phone.store, SESSION_ID);
	await phone.syncRecords();

	reopenSession(phone.store, SESSION_ID);
	adjustStopwatch(phone.store, SESSION_ID, -300);
	completeSession(phone.store, SESSION_ID);
	await phone.syncRecords();

	expect(getSession(phone.store, MONDAY)).toMatchObject({ status: "done", durationSec: null });
});

describe("a completion whose response was lost", () => {
	let phone;
	beforeEach(async () => {
		[phone] = await createPhonePair();
		completeSession(phone.store, SESSION_ID);
		await phone.syncRecords(LOST_PUSH_RESPONSE);
	});

	test("can be undone", async () => {
		reopenSession(phone.store, SESSION_ID);
		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).status).toBe("planned");
	});

	test("can be undone after a restart", async () => {
		await phone.restartStore();

		reopenSession(phone.store, SESSION_ID);
		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).status).toBe("planned");
	});
});

describe("after a merge of two notes whose response was lost", () => {
	let phone;
	beforeEach(async () => {
		const [otherPhone, secondPhone] = await createPhonePair();
		phone = secondPhone;
		setSessionNote(otherPhone.store, SESSION_ID, "Scales");
		await otherPhone.syncRecords();
		setSessionNote(phone.store, SESSION_ID, "Cords");
		await phone.syncRecords(LOST_PUSH_RESPONSE);
	});

	test("a retry keeps both texts once", async () => {
		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).note).toBe("Scales\nCords");
	});

	test("a correction replaces this phone's text", async () => {
		setSessionNote(phone.store, SESSION_ID, "Chords");

		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).note).toBe("Scales\nChords");
	});

	test("a correction after a restart replaces this phone's text", async () => {
		await phone.restartStore();
		setSessionNote(phone.store, SESSION_ID, "Chords");

		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).note).toBe("Scales\nChords");
	});
});

test("a correction replaces a text that 2.0.0 sent without getting a response", async () => {
	const [otherPhone, phone] = await createPhonePair();
	setSessionNote(otherPhone.store, SESSION_ID, "Scales");
	await otherPhone.syncRecords();
	setSessionNote(phone.store, SESSION_ID, "Cords");
	await phone.syncRecords(LOST_PUSH_RESPONSE);
	const session = getSession(phone.store, MONDAY);
	const unconfirmedNote = { text: "Cords", editedAt: session.updatedAt };
	upsertRecords(phone.store, { sessions: [{ ...session, unconfirmedNote }] });
	await phone.restartStore();

	setSessionNote(phone.store, SESSION_ID, "Chords");
	await phone.syncRecords();

	expect(getSession(phone.store, MONDAY).note).toBe("Scales\nChords");
});

test("text typed while a note is being merged is kept, with the other phone's", async () => {
	const [otherPhone, phone] = await createPhonePair();
	setSessionNote(otherPhone.store, SESSION_ID, "Scales");
	await otherPhone.syncRecords();
	setSessionNote(phone.store, SESSION_ID, "Cho");
	runBeforeNextPush(phone, () => setSessionNote(phone.store, SESSION_ID, "Chords"));

	await syncPhones([phone, otherPhone]);

	expect(getSession(otherPhone.store, MONDAY).note).toBe("Scales\nChords");
});

test("a rejected record stays on the phone with its reason", async () => {
	const [phone] = await createPhonePair();
	setSessionNote(phone.store, SESSION_ID, "x".repeat(10_001));

	await phone.syncRecords();

	expect(selectRefusedRecords(phone.store.getState())).toMatchObject([
		{ id: SESSION_ID, syncError: expect.stringContaining("note") },
	]);
});

test("a rejected record does not block the rest of its batch", async () => {
	const [first, second] = await createPhonePair();
	setSessionNote(first.store, SESSION_ID, "x".repeat(10_001));
	setSessionNote(first.store, buildSession("2027-03-03").id, "Scales");

	await syncPhones([first, second]);

	expect(getSession(second.store, "2027-03-03").note).toBe("Scales");
});

test("long notes are split into batches that the server accepts", async () => {
	const [first, second] = await createPhonePair();
	const sessions = times(60, () => buildExtraSession("2027-02-01", { note: "楽".repeat(10_000) }));
	commitChanges(first.store, { sessions });

	await syncPhones([first, second]);

	expect(second.store.getState().sessions.byWeek.get("2027-02-01")).toHaveLength(60);
});

test("a deleted session's note is neither in the database nor on any phone", async () => {
	const auth = await signUpUser();
	const phones = await createPhonePair({}, auth);
	setSessionNote(phones[0].store, SESSION_ID, "Private");
	await syncPhones(phones);

	deleteSession(phones[0].store, SESSION_ID);
	phones.push(await createManualPhone(auth, `${MONDAY}T12:00`));
	await syncPhones(phones);

	const rows = await server.runQuery("SELECT * FROM sessions WHERE user_id = $1", [auth.user.id]);
	expect(JSON.stringify([rows, phones.map(({ storage }) => [...storage.values])])).not.toContain(
		"Private",
	);
});
