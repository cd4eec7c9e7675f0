import type { KeyValueStorage } from "@/services/system";
import { type Entries, INITIAL_SYNC_CHECKPOINT } from "./entries";
import { FORMAT_VERSION, getStorageKey, listStorageKeys } from "./storageKeys";

/** From cursor 0, the next pull downloads every record again. */
const REPAIR_CHECKPOINT = { ...INITIAL_SYNC_CHECKPOINT, isAwaitingRepair: true };

type ReadResult = { entries: Entries; hasCorruptData: boolean };

/** Reads one user's entries. Rejects, having written nothing, if the storage cannot be read. */
export async function readEntries(
	storage: KeyValueStorage,
	userId: string,
	now: Date,
): Promise<ReadResult> {
	const formatVersion = Number(await storage.getItem(getStorageKey(userId, "formatVersion")));
	if (formatVersion > FORMAT_VERSION) {
		throw new RangeError(
			`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
		);
	}

	const keyPrefix = getStorageKey(userId, "");
	const backupPrefix = getStorageKey(userId, "corrupt/");
	const keys = (await listStorageKeys(storage, userId)).filter(
		(key) => !key.startsWith(backupPrefix),
	);
	const entries: Entries = new Map();
	let hasCorruptData = false;

	for (const [key, json] of await storage.multiGet(keys)) {
		if (json === null) {
			throw new Error(`storage listed the key ${key} but returned no value for it`);
		}
		const name = key.slice(keyPrefix.length);
		try {
			entries.set(name, JSON.parse(json));
		} catch {
			hasCorruptData = true;
			await storage.setItem(`${backupPrefix}${now.toISOString()}/${name}`, json);
			await storage.setItem(
				getStorageKey(userId, "syncCheckpoint"),
				JSON.stringify(REPAIR_CHECKPOINT),
			);
			await storage.removeItem(key);
		}
	}
	if (hasCorruptData) {
		entries.set("syncCheckpoint", REPAIR_CHECKPOINT);
	}
	return { entries, hasCorruptData };
}
