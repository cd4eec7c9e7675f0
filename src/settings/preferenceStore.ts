import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/system";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** Settings of this phone, shared by its users and never synced. */
export type Preferences = {
	appearance: Appearance;
	/** Whether ambient sound stops when a timer ends or the Record sheet closes. */
	shouldStopSound: boolean;
	/** From 0 to 1. */
	volume: number;
};

const DEFAULT_PREFERENCES: Preferences = {
	appearance: "system",
	shouldStopSound: true,
	volume: 0.7,
};

export function createPreferenceStore(
	storage: KeyValueStorage,
	onWriteError: () => void,
): StoreApi<Preferences> {
	return createStore<Preferences>()(
		persist(() => DEFAULT_PREFERENCES, {
			name: "whittle/preferences",
			version: 1,
			storage: createJSONStorage(() => ({
				...storage,
				setItem: (key, value) => storage.setItem(key, value).catch(onWriteError),
			})),
		}),
	);
}
