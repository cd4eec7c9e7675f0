import { range, sortBy } from "lodash";
import { listRecords } from "@/utils/recordIndex";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import {
	buildDoneSession,
	buildHobby,
	buildId,
	buildMedia,
	buildSession,
	TEST_USER,
} from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { reportError } from "@dev/testing/reportedErrors";
import { completeSession } from "./actions/completionActions";
import { deleteHobby } from "./actions/hobbyActions";
import { setSessionNote } from "./actions/sessionActions";
import { openUserStore } from "./openUserStore";
import { getStorageKey } from "./persistence/storageKeys";
import { selectSessionMedia } from "./selectors/mediaSelectors";
import { selectHobbySessions, selectTimer } from "./selectors/sessionSelectors";

const MONDAY = "2027-03-01";
const NOW = "2027-03-01T10:00";
const SESSION_ID = buildSession(MONDAY).id;
const SHARD_KEY = getStorageKey(TEST_USER.id, `sessions/${SESSION_ID.slice(0, 2)}`);

async function openWrittenStore(records = {}) {
	const store = await openTestStore(NOW, { hobbies: [buildHobby()], ...records });
	await store.flushWrites();
	return store;
}

test("a restart restores every record with its pending flag", async () => {
	const store = await openWrittenStore({
		sessions: [buildDoneSession(MONDAY, { note: "Ünï 🎸" })],
	});
	const listSessions = ({ getState }) => sortBy(listRecords(getState().sessions.byShard), "id");

	const restartedStore = await store.restartStore();

	expect(restartedStore.getState().hobbies).toEqual(store.getState().hobbies);
	expect(listSessions(restartedStore)).toEqual(listSessions(store));
});

test("a change to one session writes only its shard", async () => {
	const store = await openWrittenStore();
	const setItem = jest.spyOn(store.storage, "setItem");

	setSessionNote(store, SESSION_ID, "Scales");
	await store.flushWrites();

	expect(setItem.mock.calls.map(([key]) => key)).toEqual([SHARD_KEY]);
});

test("another user on the same storage starts empty", async () => {
	const store = await openWrittenStore();

	const otherStore = await openUserStore(
		{ ...TEST_USER, id: buildId("other user") },
		{ ...store, reportError },
	);

	expect(otherStore.getState().hobbies).toEqual([]);
});

test("a closed store writes no later change", async () => {
	const store = await openWrittenStore();
	await store.closeStore();

	setSessionNote(store, SESSION_ID, "Scales");
	await store.flushWrites();

	expect(getSession(await store.restartStore(), MONDAY).note).toBe("");
});

describe("a kill between two writes", () => {
	test.each(range(3))(
		"after write %i of a completion keeps the stopwatch time",
		async (writeCount) => {
			const timer = {
				sessionId: SESSION_ID,
				startedAt: null,
				accumulatedSec: 600,
				running: false,
				source: "timed",
			};
			const store = await openWrittenStore({ timers: { [SESSION_ID]: timer } });
			store.storage.remainingWriteCount = writeCount;

			completeSession(store, SESSION_ID);
			await store.flushWrites();
			const restartedStore = await store.restartStore();

			expect(
				selectTimer(restartedStore.getState(), getSession(restartedStore, MONDAY)).accumulatedSec,
			).toBe(600);
		},
	);

	test.each(range(1, 9))(
		"after write %i of a hobby's deletion leaves no orphan",
		async (writeCount) => {
			const store = await openWrittenStore({
				sessions: [buildDoneSession(MONDAY)],
				media: [buildMedia(SESSION_ID)],
			});
			store.storage.remainingWriteCount = writeCount;

			deleteHobby(store, buildId("Guitar"));
			await store.flushWrites();
			const state = (await store.restartStore()).getState();

			expect(selectHobbySessions(state, buildId("Guitar"))).toEqual([]);
			expect(selectSessionMedia(state, SESSION_ID)).toEqual([]);
		},
	);
});

describe("a value that cannot be read", () => {
	test("is kept under a backup key when it is not JSON", async () => {
		const store = await openWrittenStore();
		store.storage.values.set(SHARD_KEY, '[{"id":');

		const restartedStore = await store.restartStore();
		await restartedStore.flushWrites();

		expect(restartedStore.getState().hasCorruptData).toBe(true);
		expect([...restartedStore.storage.values.values()]).toContain('[{"id":');
	});

	test("resets the pull cursor, so that the server's copy is downloaded again", async () => {
		const store = await openWrittenStore();
		store.setState({ syncCheckpoint: { cursor: 42, lastSyncedAt: null } });
		await store.flushWrites();
		store.storage.values.set(SHARD_KEY, "");

		expect((await store.restartStore()).getState().syncCheckpoint.cursor).toBe(0);
	});

	test("fails the load and writes nothing when the storage rejects", async () => {
		const { values } = (await openWrittenStore()).storage;
		const storage = createFakeStorage(values);
		jest.spyOn(storage, "multiGet").mockRejectedValue(new Error("disk I/O error"));

		await expect(openTestStore(NOW, {}, storage)).rejects.toThrow("disk I/O error");
		expect(storage.values).toEqual(values);
	});

	test("fails the load when a newer release wrote it", async () => {
		const store = await openWrittenStore();
		store.storage.values.set(getStorageKey(TEST_USER.id, "formatVersion"), "3");

		await expect(store.restartStore()).rejects.toThrow(
			"formatVersion must be at most 2, received 3",
		);
	});
});
