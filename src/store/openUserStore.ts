import type { User } from "@whittle/contract/records";
import { createStore } from "zustand/vanilla";
import { toCalendarDate, toOpenDate } from "@/domain/calendar/calendarDate";
import type { SystemServices } from "@/services/system";
import { cascadeDeletions } from "./actions/cascadeDeletions";
import { createEntryWriter } from "./persistence/createEntryWriter";
import { fromEntries, toEntries } from "./persistence/entries";
import { migrateEntries } from "./persistence/migrateEntries";
import { readEntries } from "./persistence/readEntries";
import type { UserState, UserStore } from "./userStore";

export type StoreServices = Pick<SystemServices, "storage" | "getNow" | "createId" | "reportError">;

/** Loads the stored data of `user`, or starts empty, and writes every later change to storage. */
export async function openUserStore(
	user: User,
	{ storage, getNow, createId, reportError }: StoreServices,
): Promise<UserStore> {
	const { entries, hasCorruptData } = await readEntries(storage, user.id, getNow());
	const stateStore = createStore<UserState>(() => ({
		...fromEntries(migrateEntries(entries, createId, getNow()), user),
		authorId: createId(),
		today: toCalendarDate(getNow()),
		openDate: toOpenDate(getNow()),
		openSessionIds: [],
		downloadedSessionCount: 0,
		hasWriteError: false,
		hasCorruptData,
	}));

	let stateAtClose: UserState | undefined;
	const writeEntries = createEntryWriter({
		storage,
		userId: user.id,
		storedEntries: entries,
		reportError,
		getEntries: () => toEntries(stateAtClose ?? stateStore.getState()),
	});

	async function flushWrites(): Promise<boolean> {
		const hasWriteError = !(await writeEntries());
		if (hasWriteError !== stateStore.getState().hasWriteError) {
			stateStore.setState({ hasWriteError });
		}
		return !hasWriteError;
	}

	const unsubscribe = stateStore.subscribe(() => void flushWrites());

	function closeStore(): Promise<boolean> {
		unsubscribe();
		stateAtClose ??= stateStore.getState();
		return flushWrites();
	}

	const store = { ...stateStore, getNow, createId, flushWrites, closeStore };
	// Completes a deletion that a kill interrupted after its parent record was written.
	cascadeDeletions(store);
	// Stores the result of a migration.
	void flushWrites();
	return store;
}
