import type { KeyValueStorage } from "@/services/system";
import { InjectedError } from "./InjectedError";

export type FakeStorage = KeyValueStorage & {
	values: Map<string, string>;
	/** Each write after this many fails, as on a full disk or after the process is killed. */
	remainingWriteCount: number;
};

export function createFakeStorage(initialValues: Iterable<[string, string]> = []): FakeStorage {
	const values = new Map(initialValues);
	const storage: FakeStorage = {
		values,
		remainingWriteCount: Infinity,
		getAllKeys: async () => [...values.keys()],
		getItem: async (key) => values.get(key) ?? null,
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		async setItem(key, value) {
			if (storage.remainingWriteCount <= 0) {
				throw new InjectedError(`remainingWriteCount is 0, so the key ${key} was not written`);
			}
			storage.remainingWriteCount -= 1;
			values.set(key, value);
		},
		removeItem: async (key) => void values.delete(key),
		multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
	};
	return storage;
}
