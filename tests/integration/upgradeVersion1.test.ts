import { noop } from "lodash";
import { createHttpApi } from "@/services/api/createHttpApi";
import { setSessionNote } from "@/store/actions/sessionActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import { buildSession } from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { getSession } from "@dev/testing/openTestStore";
import {
	createVersion1Storage,
	loadVersion1Database,
	VERSION_1_USER,
} from "@dev/testing/version1/fixtures";
import { createManualPhone, syncPhones } from "./manualPhone";

const NOW = "2027-03-01T12:00";

/** Upgrades both sides, and returns the store of a new phone that has synced with them. */
async function upgradeAndSync({ version1Sql = "", editAfterUpgrade = noop } = {}) {
	await loadVersion1Database(server.runQuery);
	await server.runQuery(version1Sql);
	await server.restart();
	const auth = await createHttpApi(server.url).signIn({
		email: VERSION_1_USER.email,
		password: PASSWORD,
	});
	const upgradedPhone = await createManualPhone(auth, NOW, createVersion1Storage());
	editAfterUpgrade(upgradedPhone.store);
	const newPhone = await createManualPhone(auth, NOW);
	await syncPhones([upgradedPhone, newPhone]);
	return newPhone.store;
}

test("an unsynced note that is extended before the first sync keeps all its lines", async () => {
	const store = await upgradeAndSync({
		editAfterUpgrade: (upgradedStore) =>
			setSessionNote(upgradedStore, buildSession("2027-03-01").id, "From this phone\nMore"),
	});

	expect(getSession(store, "2027-03-01").note).toBe("From the other phone\nFrom this phone\nMore");
});

test("another phone's note from before the last sync, pushed after it, is kept", async () => {
	const store = await upgradeAndSync({
		version1Sql:
			"UPDATE sessions SET note_updated_at = '2027-03-01T07:30Z' WHERE original_date = '2027-03-01'",
	});

	expect(getSession(store, "2027-03-01").note).toBe("From the other phone\nFrom this phone");
});

describe("after a version 1 database and a version 1 phone with unsynced changes upgrade, a new phone has", () => {
	let store;

	beforeAll(async () => {
		store = await upgradeAndSync();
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
