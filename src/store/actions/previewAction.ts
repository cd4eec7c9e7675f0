import { createStore } from "zustand/vanilla";
import type { UserState, UserStore } from "../userStore";

/** Runs `action` on a copy of the store that has no subscriber, so nothing is written or synced. */
export function previewAction<Result>(
	store: UserStore,
	action: (previewStore: UserStore) => Result,
): { state: UserState; result: Result } {
	const previewStore = { ...store, ...createStore<UserState>(() => store.getState()) };
	const result = action(previewStore);
	return { state: previewStore.getState(), result };
}
