import type { StoreApi } from "zustand/vanilla";
import type { Unsubscribe } from "@/services/system";
import type { Preferences } from "@/settings/preferenceStore";
import type { UserStore } from "@/store/userStore";

/** Saves the daily reminder's time when the reminder is turned off, on this phone or on another. */
export function trackDailyReminderTime(
	store: UserStore,
	preferences: StoreApi<Preferences>,
): Unsubscribe {
	return store.subscribe(({ user }, { user: previousUser }) => {
		if (user.dailyReminderTime === null && previousUser.dailyReminderTime !== null) {
			preferences.setState({ lastDailyReminderTime: previousUser.dailyReminderTime });
		}
	});
}
