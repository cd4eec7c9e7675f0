import { createHttpApi } from "@/services/api/createHttpApi";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import { PASSWORD } from "@dev/testing/logins";
import { getSession } from "@dev/testing/openTestStore";
import {
	createVersion1Storage,
	loadVersion1Database,
	VERSION_1_USER,
} from "@dev/testing/version1/fixtures";
import { createManualPhone, syncPhones } from "./manualPhone";

const NOW = "2027-03-01T12:00";

describe("after a version 1 database and a version 1 phone with unsynced changes upgrade, a new phone has", () => {
	let store;

	beforeAll(async () => {
		await loadVersion1Database(server.runQuery);
		await server.restart();
		const auth = await createHttpApi(server.url).signIn({
			email: VERSION_1_USER.email,
			password: PASSWORD,
		});
		const phones = [
			await createManualPhone(auth, NOW, createVersion1Storage()),
			await createManualPhone(auth, NOW),
		];
		await syncPhones(phones);
		({ store } = phones[1]);
	});

	test.each([
		["a synced recording", "2027-02-01", { status: "done", durationSec: 2520, note: "Scales" }],
		["an unsynced correction of a note", "2027-02-22", { note: "Arpeggios" }],
		["an unsynced completion", "2027-03-01", { status: "done", durationSec: 1800 }],
		[
			"both of two concurrent notes",
			"2027-03-01",
			{ note: "From the other phone\nFrom this phone" },
		],
		["an unsynced move", "2027-03-08", { plannedDate: "2027-03-09" }],
	])("%s", (_description, date, expected) => {
		expect(getSession(store, date)).toMatchObject(expected);
	});

	test("the renamed and the paused hobby", () => {
		expect(
			selectHobbies(store.getState())
				.map(({ name }) => name)
				.sort(),
		).toEqual(["Bass", "Pottery"]);
	});

	test("the unsynced daily reminder", () => {
		expect(store.getState().user.dailyReminderTime).toBe("18:00");
	});

	test("the same streak", () => {
		expect(selectCurrentStreakDays(store.getState())).toBe(3);
	});
});
