import { type User, userSchema } from "@whittle/contract/records";
import compact from "lodash/compact";
import uniq from "lodash/uniq";
import type { KeyValueStorage, SystemServices } from "@/services/system";
import { parseStoredValue } from "./parseStoredValue";
import { getStorageKey } from "./storageKeys";

/** Captures the user id in a result of `getStorageKey`. */
const STORAGE_KEY_PATTERN = /^whittle\/users\/([^/]+)\//;

/** Lists the users that have at least one entry on this phone. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
	const keys = await storage.getAllKeys();
	return uniq(compact(keys.map((key) => STORAGE_KEY_PATTERN.exec(key)?.[1])));
}

/** Reads the user record without opening its store. Returns null if it is missing or corrupt. */
export async function readStoredUser(
	{ storage, reportError }: Pick<SystemServices, "storage" | "reportError">,
	userId: string,
): Promise<User | null> {
	const json = await storage.getItem(getStorageKey(userId, "user"));
	return parseStoredValue(json, userSchema, reportError);
}
