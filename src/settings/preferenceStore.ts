import type { TimeOfDay } from "@whittle/contract/primitives";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { DEFAULT_REMINDER_TIME } from "@/domain/calendar/timeOfDay";
import type { SystemServices } from "@/services/system";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** Settings of this phone, shared by its users and never synced. */
export type Preferences = {
	appearance: Appearance;
	/** Whether ambient sound stops when a timer ends or the Record sheet closes. */
	shouldStopSound: boolean;
	/** From 0 to 1. */
	volume: number;
	/** The time that the daily reminder returns to when it is turned on again. */
	lastDailyReminderTime: TimeOfDay;
};

const DEFAULT_PREFERENCES: Preferences = {
	appearance: "system",
	shouldStopSound: true,
	volume: 0.7,
	lastDailyReminderTime: DEFAULT_REMINDER_TIME,
};

export function createPreferenceStore(
	{ storage, reportError }: Pick<SystemServices, "storage" | "reportError">,
	onWriteError: () => void,
): StoreApi<Preferences> {
	function handleWriteError(error: unknown): void {
		reportError(error);
		onWriteError();
	}

	return createStore<Preferences>()(
		persist(() => DEFAULT_PREFERENCES, {
			name: "whittle/preferences",
			version: 1,
			storage: createJSONStorage(() => ({
				...storage,
				setItem: (key, value) => storage.setItem(key, value).catch(handleWriteError),
			})),
			// The defaults stay in place if the stored value cannot be read.
			onRehydrateStorage: () => (_preferences, error) => {
				if (error) {
					reportError(error);
				}
			},
		}),
	);
}
