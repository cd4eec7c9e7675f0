import { listDates } from "@/domain/calendar/calendarDate";
import { completeSession } from "@/store/actions/completionActions";
import { deleteHobby, pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { addTimeOff } from "@/store/actions/timeOffActions";
import { setDailyReminderTime, setUnavailableWeekdays } from "@/store/actions/userActions";
import { selectHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import { buildId, buildSession } from "@dev/testing/builders";
import { formatStoredDays, getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { describeSyncOrders } from "./describeSyncOrders";
import { createPhonePair, syncPhones } from "./manualPhone";

const MONDAY = "2027-03-01";
const GUITAR_ID = buildId("Guitar");

const readGuitar = (store) => selectHobby(store.getState(), GUITAR_ID);

describeSyncOrders((expectOnBothAfterSync) => {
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
			"a new name and reminder",
			(store) => saveNamedHobby(store, "Guitar", { name: "Bass", reminderMode: "daily" }),
			{ name: "Bass", reminderMode: "daily" },
		],
		["a pause", (store) => pauseHobby(store, GUITAR_ID), { archived: true }],
	])(
		"%s and the other phone's added weekday both survive",
		async (_description, changeHobby, expected) => {
			const [first, second] = await createPhonePair();

			changeHobby(first.store);
			saveNamedHobby(second.store, "Guitar", { weekdays: [1, 3, 5, 6] });

			await expectOnBothAfterSync([first, second], readGuitar, {
				...expected,
				weekdays: [1, 3, 5, 6],
			});
		},
	);

	test("a schedule edit beats a later automatic move", async () => {
		const [first, second] = await createPhonePair({ perWeek: 3 });

		saveNamedHobby(first.store, "Guitar", { weekdays: [7] });
		saveNamedHobby(second.store, "Pottery", { weekdays: [1, 3, 5] });

		await expectOnBothAfterSync([first, second], readGuitar, { weekdays: [7] });
	});

	test("a hobby's deletion wins over later edits", async () => {
		const [first, second] = await createPhonePair();

		deleteHobby(first.store, GUITAR_ID);
		saveNamedHobby(second.store, "Guitar", { name: "Bass" });
		completeSession(second.store, buildSession(MONDAY).id);

		await expectOnBothAfterSync(
			[first, second],
			(store) => [selectHobbies(store.getState()), formatStoredDays(store, MONDAY)],
			[[], ""],
		);
	});

	test("two hobbies that were added apart at 2 a week get different days", async () => {
		const [first, second] = await createPhonePair({ weekdays: [7] });

		saveNamedHobby(first.store, "Pottery", { perWeek: 2 });
		saveNamedHobby(second.store, "Writing", { perWeek: 2 });

		await expectOnBothAfterSync(
			[first, second],
			(store) => new Set(formatStoredDays(store, MONDAY).split(" ")).size,
			5,
		);
	});

	test("a new hobby leaves a weekday that the other phone made unavailable", async () => {
		const [first, second] = await createPhonePair({ weekdays: [7] });

		saveNamedHobby(first.store, "Pottery", { perWeek: 1 });
		setUnavailableWeekdays(second.store, [1]);

		await expectOnBothAfterSync(
			[first, second],
			(store) => formatStoredDays(store, MONDAY, "Pottery"),
			"Tue",
		);
	});

	test("the other phone's past sessions on the old days of an automatic move are deleted", async () => {
		const [first, second] = await createPhonePair({ perWeek: 3 });
		first.setNow("2027-03-02T10:00");
		saveNamedHobby(first.store, "Pottery", { weekdays: [1, 3, 5] });

		[first, second].forEach((phone) => phone.setNow("2027-03-22T10:00"));

		await expectOnBothAfterSync(
			[first, second],
			(store) => formatStoredDays(store, "2027-03-15", "Guitar"),
			"Tue Thu Sat",
		);
	});

	test.each([
		["a pause", ({ store }) => pauseHobby(store, GUITAR_ID)],
		[
			"a pause that has ended",
			(phone) => {
				pauseHobby(phone.store, GUITAR_ID);
				phone.setNow("2027-03-22T09:00");
				resumeHobby(phone.store, GUITAR_ID);
			},
		],
		[
			"time off",
			({ store }) => addTimeOff(store, { startDate: "2027-03-02", endDate: "2027-03-21" }),
		],
	])(
		"%s on an offline phone keeps the streak, although the other synced daily",
		async (_description, excuseDays) => {
			const [first, second] = await createPhonePair({ perWeek: 7 });
			completeSession(first.store, buildSession(MONDAY).id);
			first.setNow("2027-03-02T10:00");
			excuseDays(first);

			for (const date of listDates("2027-03-02", "2027-03-22")) {
				second.setNow(`${date}T10:00`);
				await second.syncRecords();
			}
			first.setNow("2027-03-22T10:00");

			await expectOnBothAfterSync(
				[first, second],
				(store) => selectCurrentStreakDays(store.getState()),
				1,
			);
		},
	);

	test("a pause that has ended survives the other phone's later pause", async () => {
		const [first, second] = await createPhonePair();
		pauseHobby(first.store, GUITAR_ID);
		first.setNow("2027-03-05T10:00");
		resumeHobby(first.store, GUITAR_ID);

		second.setNow("2027-03-06T10:00");
		pauseHobby(second.store, GUITAR_ID);

		await expectOnBothAfterSync([first, second], (store) => readGuitar(store).pauses, [
			{ startDate: MONDAY, endDate: "2027-03-04" },
			{ startDate: "2027-03-06", endDate: null },
		]);
	});

	test("the later daily reminder time wins", async () => {
		const [first, second] = await createPhonePair();

		setDailyReminderTime(first.store, "08:00");
		setDailyReminderTime(second.store, "19:30");

		await expectOnBothAfterSync(
			[first, second],
			(store) => store.getState().user.dailyReminderTime,
			"19:30",
		);
	});
});

test("the server stores a week that both phones generated offline once", async () => {
	const phones = await createPhonePair({ perWeek: 4 });
	phones.forEach((phone) => phone.setNow("2027-03-08T10:00"));

	await syncPhones(phones);

	const rows = await server.runQuery(
		"SELECT id FROM sessions WHERE user_id = $1 AND planned_date >= '2027-03-15' AND deleted_at IS NULL",
		[phones[0].store.getState().user.id],
	);
	expect(rows).toHaveLength(4);
});
