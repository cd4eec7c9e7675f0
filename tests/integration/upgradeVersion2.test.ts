import { mapValues } from "lodash";
import { getElapsedSec } from "@/domain/timing/getElapsedSec";
import { createHttpApi } from "@/services/api/createHttpApi";
import { setSessionNote } from "@/store/actions/sessionActions";
import { toEntries } from "@/store/persistence/entries";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import { buildId, buildSession } from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { formatVisibleDays, getSession } from "@dev/testing/openTestStore";
import { createHttpClient } from "@dev/testing/server/apiClient";
import { buildJpegFile } from "@dev/testing/server/mediaFiles";
import {
	createVersion2Storage,
	loadVersion2Database,
	VERSION_2_FILE_PATHS,
	VERSION_2_USER,
} from "@dev/testing/version2/fixtures";
import storedEntries from "@dev/testing/version2/store.json";
import { createManualPhone, syncPhones } from "./manualPhone";

const NOW = "2027-03-01T12:00";
const SESSION_ID = buildSession("2027-03-01").id;

/** What Plan showed in 2.0.0, by the week's start date. */
const VISIBLE_DAYS = {
	"2027-02-01": "Mon",
	"2027-02-08": "",
	"2027-02-15": "",
	"2027-02-22": "Mon",
	"2027-03-01": "Mon Thu",
	"2027-03-08": "Mon Wed",
	"2027-03-15": "Wed",
};

const getVisibleDays = (store) =>
	mapValues(VISIBLE_DAYS, (_days, weekStartDate) => formatVisibleDays(store, weekStartDate));

describe("a store of 2.0.0 opens offline with", () => {
	let store;

	beforeAll(async () => {
		({ store } = await createManualPhone({ user: VERSION_2_USER }, NOW, createVersion2Storage()));
	});

	test("every entry unchanged", () => {
		expect(Object.fromEntries(toEntries(store.getState()))).toEqual(storedEntries);
	});

	test("the same plan", () => {
		expect(getVisibleDays(store)).toEqual(VISIBLE_DAYS);
	});

	test("its stopwatch running", () => {
		expect(getElapsedSec(store.getState().timers[SESSION_ID], new Date(NOW))).toBe(1800);
	});
});

describe("after a database and a phone with unsynced changes upgrade from 2.0.0, a new phone has", () => {
	let auth;
	let store;

	beforeAll(async () => {
		await loadVersion2Database(server.runQuery);
		await server.restart();
		const { email } = VERSION_2_USER;
		auth = await createHttpApi(server.url).signIn({ email, password: PASSWORD });
		const upgradedPhone = await createManualPhone(auth, NOW, createVersion2Storage());
		VERSION_2_FILE_PATHS.forEach((path) => upgradedPhone.blobs.set(path, buildJpegFile()));
		setSessionNote(upgradedPhone.store, SESSION_ID, "Chords");
		const newPhone = await createManualPhone(auth, NOW);
		await syncPhones([upgradedPhone, newPhone]);
		({ store } = newPhone);
	});

	test("the same plan", () => {
		expect(getVisibleDays(store)).toEqual(VISIBLE_DAYS);
	});

	test("the same streak", () => {
		expect(selectCurrentStreakDays(store.getState())).toBe(2);
	});

	test("a synced recording", () => {
		expect(getSession(store, "2027-02-01")).toMatchObject({
			status: "done",
			durationSec: 2520,
			note: "Scales",
		});
	});

	test("the synced photo without the deleted one", () => {
		expect(selectSessionMedia(store.getState(), buildSession("2027-02-01").id)).toMatchObject([
			{ id: buildId("photo") },
		]);
	});

	test("access to the file of an unsynced photo", async () => {
		const [{ id }] = selectSessionMedia(store.getState(), SESSION_ID);
		const client = createHttpClient(server.url).createUserClient(auth);

		expect((await client.downloadFile(id)).status).toBe(200);
	});

	test("the other phone's note, and the correction of an unconfirmed one", () => {
		expect(getSession(store, "2027-03-01").note).toBe("From the other phone\nChords");
	});

	test("the paused and the renamed hobby", () => {
		expect(selectHobbies(store.getState())).toMatchObject([
			{ name: "Pottery", pauses: [{ startDate: "2027-02-01", endDate: null }] },
			{ name: "Bass", scheduleHistory: [{ weekdays: [1] }, { weekdays: [1, 3] }] },
		]);
	});

	test("the synced and the unsynced time off", () => {
		expect(store.getState().timeOff).toMatchObject([
			{ startDate: "2027-02-15", endDate: "2027-02-21" },
			{ startDate: "2027-03-15", endDate: "2027-03-16" },
		]);
	});

	test("the synced and the unsynced setting", () => {
		expect(store.getState().user).toMatchObject({
			unavailableWeekdays: [6],
			dailyReminderTime: "18:00",
		});
	});
});
