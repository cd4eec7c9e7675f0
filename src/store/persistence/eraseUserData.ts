import type { KeyValueStorage } from "@/services/system";
import { getStorageKey, listStorageKeys } from "./storageKeys";

export async function eraseUserData(storage: KeyValueStorage, userId: string): Promise<void> {
	// The cursor goes first, so that after a kill the missing records are downloaded again.
	await storage.removeItem(getStorageKey(userId, "syncCheckpoint"));
	await storage.multiRemove(await listStorageKeys(storage, userId));
}
