import type { KeyValueStorage } from "@/services/system";

export const FORMAT_VERSION = 2;

export function getStorageKey(userId: string, entryName: string): string {
	return `whittle/users/${userId}/${entryName}`;
}

/** Lists the keys of all entries of `userId`, backups of corrupt values included. */
export async function listStorageKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
	const keys = await storage.getAllKeys();
	const prefix = getStorageKey(userId, "");
	return keys.filter((key) => key.startsWith(prefix));
}
