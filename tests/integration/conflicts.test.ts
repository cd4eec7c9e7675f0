import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { deleteHobby, pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { moveSession, setSessionNote, skipSessions } from "@/store/actions/sessionActions";
import { setTypedDuration, startStopwatch } from "@/store/actions/timerActions";
import { setDailyReminderTime } from "@/store/actions/userActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import { selectRefusedRecords } from "@/store/selectors/syncSelectors";
import { buildId, buildSession } from "@dev/testing/builders";
import { getSession, listPlannedDates, saveNamedHobby } from "@dev/testing/openTestStore";
import { createManualPhone, signUpUser, syncPhones } from "./manualPhone";

const MONDAY = "2027-03-01";
const GUITAR_ID = buildId("Guitar");
const session = buildSession(MONDAY);

/** Returns two synced phones with Guitar on Mon, Wed and Fri. The second's clock is an hour later. */
async function createPhonePair(schedule = { weekdays: [1, 3, 5] }) {
	const auth = await signUpUser();
	const phones = [
		await createManualPhone(auth, `${MONDAY}T09:00`),
		await createManualPhone(auth, `${MONDAY}T11:00`),
	];
	saveNamedHobby(phones[0].store, "Guitar", schedule);
	await syncPhones(phones);
	phones[0].setNow(`${MONDAY}T10:00`);
	return phones;
}

describe.each([
	["the first", (phones) => phones],
	["the second", (phones) => [...phones].reverse()],
])("when %s phone syncs before the other", (_description, orderPhones) => {
	async function expectOnBothAfterSync(phones, readValue, expected) {
		await syncPhones(orderPhones(phones));
		expect(phones.map(({ store }) => readValue(store))).toMatchObject([expected, expected]);
	}

	const readMonday = (store) => getSession(store, MONDAY);

	test("a week that both generated offline has its 4 sessions once", async () => {
		const phones = await createPhonePair({ perWeek: 4 });

		phones.forEach((phone) => phone.setNow("2027-03-15T10:00"));

		await expectOnBothAfterSync(phones, (store) => listPlannedDates(store, "2027-03-15").length, 4);
	});

	test("a completion survives the other phone generating that session later", async () => {
		const [first, second] = await createPhonePair();
		first.setNow("2027-03-15T10:00");
		completeSession(first.store, buildSession("2027-03-15").id);

		second.setNow("2027-03-15T12:00");

		await expectOnBothAfterSync(
			[first, second],
			(store) => getSession(store, "2027-03-15").status,
			"done",
		);
	});

	test.each([
		[
			"deletes it by a schedule change",
			(store) => saveNamedHobby(store, "Guitar", { weekdays: [2] }),
		],
		["skips it", (store) => skipSessions(store, [session])],
		["moves it", (store) => moveSession(store, session, "2027-03-02")],
		["completes it untimed", (store) => completeSession(store, session.id)],
	])(
		"42 timed minutes survive when the other phone later %s",
		async (_description, changeSession) => {
			const [first, second] = await createPhonePair();
			startStopwatch(first.store, session.id);
			first.setNow(`${MONDAY}T10:42`);
			completeSession(first.store, session.id);

			changeSession(second.store);

			await expectOnBothAfterSync([first, second], readMonday, {
				status: "done",
				durationSec: 2520,
				durationSource: "timed",
			});
		},
	);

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

	test("a note and a completion from different phones are merged", async () => {
		const [first, second] = await createPhonePair();

		setSessionNote(first.store, session.id, "Scales");
		completeSession(second.store, session.id);

		await expectOnBothAfterSync([first, second], readMonday, { status: "done", note: "Scales" });
	});

	test("a schedule change and a later rename are merged", async () => {
		const [first, second] = await createPhonePair();

		saveNamedHobby(first.store, "Guitar", { weekdays: [2, 6] });
		saveNamedHobby(second.store, "Guitar", { name: "Bass" });

		await expectOnBothAfterSync([first, second], (store) => store.getState().hobbies, [
			{ name: "Bass", weekdays: [2, 6] },
		]);
	});

	test("a hobby's deletion wins over later edits", async () => {
		const [first, second] = await createPhonePair();

		deleteHobby(first.store, GUITAR_ID);
		saveNamedHobby(second.store, "Guitar", { name: "Bass" });
		completeSession(second.store, session.id);

		await expectOnBothAfterSync(
			[first, second],
			(store) => [selectHobbies(store.getState()), readMonday(store)],
			[[], undefined],
		);
	});

	test("the other phone's past sessions on the old days of an automatic move are deleted", async () => {
		const [first, second] = await createPhonePair({ perWeek: 3 });
		first.setNow("2027-03-02T10:00");
		saveNamedHobby(first.store, "Pottery", { weekdays: [1, 3, 5] });

		for (const date of ["2027-03-08", "2027-03-22"]) {
			[first, second].forEach((phone) => phone.setNow(`${date}T10:00`));
		}

		await expectOnBothAfterSync(
			[first, second],
			(store) => listPlannedDates(store, "2027-03-15", "Guitar"),
			["2027-03-16", "2027-03-18", "2027-03-20"],
		);
	});

	test("a pause survives an automatic move on the other phone", async () => {
		const [first, second] = await createPhonePair({ perWeek: 3 });

		pauseHobby(first.store, GUITAR_ID);
		saveNamedHobby(second.store, "Pottery", { weekdays: [1, 3, 5] });

		await expectOnBothAfterSync([first, second], (store) => selectHobbies(store.getState())[0], {
			name: "Guitar",
			archived: true,
		});
	});

	test.each([
		["at once", true],
		["only after it ended", false],
	])(
		"a pause that is synced %s leaves the streak unbroken, though the other phone planned through it",
		async (_timing, isSyncedAtOnce) => {
			const [first, second] = await createPhonePair();
			completeSession(first.store, session.id);
			first.setNow("2027-03-02T10:00");
			pauseHobby(first.store, GUITAR_ID);
			await syncPhones(isSyncedAtOnce ? [first] : []);

			["2027-03-08", "2027-03-15", "2027-03-22"].forEach((date) => second.setNow(`${date}T10:00`));
			first.setNow("2027-03-22T10:00");
			resumeHobby(first.store, GUITAR_ID);

			await expectOnBothAfterSync(
				[first, second],
				(store) => selectCurrentStreakDays(store.getState()),
				1,
			);
		},
	);

	test("the later daily reminder time wins", async () => {
		const [first, second] = await createPhonePair();

		setDailyReminderTime(first.store, "08:00");
		setDailyReminderTime(second.store, "19:00");
		setDailyReminderTime(second.store, "19:30");

		await expectOnBothAfterSync(
			[first, second],
			(store) => store.getState().user.dailyReminderTime,
			"19:30",
		);
	});
});

test("a refused record stays on the phone with its reason, and the rest syncs", async () => {
	const [first, second] = await createPhonePair();
	setSessionNote(first.store, session.id, "x".repeat(10_001));
	setSessionNote(first.store, buildSession("2027-03-03").id, "Scales");

	await syncPhones([first, second]);

	expect(selectRefusedRecords(first.store.getState())).toMatchObject([
		{ id: session.id, syncError: expect.stringContaining("note") },
	]);
	expect(getSession(second.store, "2027-03-03").note).toBe("Scales");
});

test("an edit made while its record is being sent is kept", async () => {
	const [first, second] = await createPhonePair();
	setTypedDuration(first.store, session.id, 600);
	const sync = first.syncRecords();
	const interval = setInterval(
		() => setSessionNote(first.store, session.id, `${getSession(first.store, MONDAY).note}x`),
		0,
	);
	const noteLengths = [];
	first.store.subscribe(() => noteLengths.push(getSession(first.store, MONDAY).note.length));

	await sync.finally(() => clearInterval(interval));
	await syncPhones([first, second]);

	expect(noteLengths).toEqual([...noteLengths].sort((left, right) => left - right));
	expect(getSession(second.store, MONDAY).note).toHaveLength(noteLengths.at(-1));
});

test("a phone sends everything again to a server that was restored from an older backup", async () => {
	const auth = await signUpUser();
	const phone = await createManualPhone(auth, `${MONDAY}T10:00`);
	saveNamedHobby(phone.store, "Guitar", {});
	completeSession(phone.store, session.id);
	await syncPhones([phone]);
	for (const statement of [
		"DELETE FROM sessions WHERE user_id = $1",
		"DELETE FROM hobbies WHERE user_id = $1",
		"UPDATE users SET revision = 0 WHERE id = $1",
	]) {
		await server.runQuery(statement, [auth.user.id]);
	}
	const newPhone = await createManualPhone(auth, `${MONDAY}T12:00`);

	await syncPhones([phone, newPhone]);

	expect(getSession(newPhone.store, MONDAY).status).toBe("done");
});
