import { omit, pick, range } from "lodash";
import { listRecords } from "@/utils/recordIndex";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { buildId, TEST_USER } from "@dev/testing/builders";
import { formatVisibleDays } from "@dev/testing/openTestStore";
import { reportError } from "@dev/testing/reportedErrors";
import { createVersion1Storage, VERSION_1_USER } from "@dev/testing/version1/fixtures";
import { openUserStore } from "../openUserStore";
import { selectCurrentStreakDays } from "../selectors/streakSelectors";
import { selectRefusedRecords } from "../selectors/syncSelectors";
import formatVersion1 from "./formatVersion1.fixture.json";

async function openStore(storage, user = VERSION_1_USER) {
	const getNow = () => new Date("2027-03-01T12:00");
	const store = await openUserStore(user, {
		storage,
		getNow,
		createId: () => buildId("phone"),
		reportError,
	});
	await store.flushWrites();
	return store;
}

test("every field, timer and pending flag of version 1 is kept", async () => {
	const entries = Object.entries(formatVersion1);
	const storage = createFakeStorage(
		entries.map(([name, value]) => [
			`whittle/users/${TEST_USER.id}/${name}`,
			JSON.stringify(value),
		]),
	);
	const listShardRecords = (prefix) =>
		entries.flatMap(([name, records]) => (name.startsWith(prefix) ? records : []));

	const state = (await openStore(storage, TEST_USER)).getState();

	expect({
		...state,
		sessions: listRecords(state.sessions.byShard),
		media: listRecords(state.media.byShard),
	}).toMatchObject({
		...pick(formatVersion1, "user", "timers", "focus", "syncCheckpoint"),
		hobbies: formatVersion1.hobbies.map((hobby) => omit(hobby, "updatedAt")),
		sessions: listShardRecords("sessions/").map((session) =>
			omit(session, "noteUpdatedAt", "completionUpdatedAt"),
		),
		media: listShardRecords("media/"),
	});
});

test("a week in which version 1 never ran stays empty", async () => {
	expect(formatVisibleDays(await openStore(createVersion1Storage()), "2027-02-15")).toBe("");
});

test("the streak is the one that version 1 showed", async () => {
	expect(selectCurrentStreakDays((await openStore(createVersion1Storage())).getState())).toBe(3);
});

test("a paused hobby stays paused", async () => {
	expect(formatVisibleDays(await openStore(createVersion1Storage()), "2027-03-08", "Pottery")).toBe(
		"",
	);
});

test("a deleted note and a deleted hobby's name are erased from storage", async () => {
	const storage = createVersion1Storage();

	await openStore(storage);

	expect([...storage.values.values()].join()).not.toMatch(/Private|Writing/);
});

test("a record that version 1 listed as rejected is queued again", async () => {
	const storage = createVersion1Storage();
	const user = { ...VERSION_1_USER, syncError: "HTTP status 404" };
	storage.values.set(`whittle/users/${user.id}/user`, JSON.stringify(user));

	expect(selectRefusedRecords((await openStore(storage)).getState())).toEqual([]);
});

test("a kill after any write of the migration leads to the same result at the next launch", async () => {
	const expectedStorage = createVersion1Storage();
	await openStore(expectedStorage);

	for (const writeCount of range(expectedStorage.values.size)) {
		const interruptedStorage = createVersion1Storage();
		interruptedStorage.remainingWriteCount = writeCount;
		await openStore(interruptedStorage);
		const storage = createFakeStorage(interruptedStorage.values);

		await openStore(storage);

		expect(storage.values).toEqual(expectedStorage.values);
	}
});
