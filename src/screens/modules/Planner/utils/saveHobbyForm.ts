import { saveHobby } from "@/store/actions/hobbyActions";
import { setDailyReminderTime, setUnavailableWeekdays } from "@/store/actions/userActions";
import type { UserStore } from "@/store/userStore";
import type { HobbyFormValues } from "../hooks/useHobbyForm";

/** Stores the hobby, and the account's two settings that the editor also shows. */
export function saveHobbyForm(store: UserStore, hobbyId: string, values: HobbyFormValues): void {
	const { dailyReminderTime, unavailableWeekdays, ...draft } = values;
	const hasNewDailyTime = dailyReminderTime !== store.getState().user.dailyReminderTime;
	if (draft.reminderMode === "daily" && hasNewDailyTime) {
		setDailyReminderTime(store, dailyReminderTime);
	}
	setUnavailableWeekdays(store, unavailableWeekdays);
	saveHobby(store, hobbyId, draft);
}
