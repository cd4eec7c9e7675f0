import type { KeyValueStorage, ReportError } from "@/services/system";
import { createSerialTask } from "@/utils/createSerialTask";
import type { Entries } from "./entries";
import { getStorageKey } from "./storageKeys";

type Options = {
	storage: KeyValueStorage;
	userId: string;
	storedEntries: Entries;
	getEntries: () => Entries;
	reportError: ReportError;
};

/**
 * Returns a function that writes the changed entries one at a time, in order, and resolves to
 * whether it wrote them all. A failure stops the pass, and the next call resumes it.
 */
export function createEntryWriter({
	storage,
	userId,
	storedEntries,
	getEntries,
	reportError,
}: Options): () => Promise<boolean> {
	const writtenEntries = new Map(storedEntries);
	return createSerialTask(async () => {
		try {
			const entries = getEntries();
			// State is immutable, so an unchanged entry is the same object.
			const changedNames = [...entries.keys()].filter(
				(name) => entries.get(name) !== writtenEntries.get(name),
			);
			for (const name of changedNames) {
				await storage.setItem(getStorageKey(userId, name), JSON.stringify(entries.get(name)));
				writtenEntries.set(name, entries.get(name));
			}
			return true;
		} catch (error) {
			reportError(error);
			return false;
		}
	});
}
