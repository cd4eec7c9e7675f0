import { previewAction } from "@/store/actions/previewAction";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import type { UserStore } from "@/store/userStore";

/** Returns the streak in days after `action`, or null if `action` would not lengthen it. */
export function previewRestoredStreak(
	store: UserStore,
	action: (previewStore: UserStore) => void,
): number | null {
	const streakDays = selectCurrentStreakDays(previewAction(store, action).state);
	return streakDays > selectCurrentStreakDays(store.getState()) ? streakDays : null;
}
