import { useNavigation } from "@react-navigation/native";
import type { Hobby, Session } from "@whittle/contract/records";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { formatDate, formatWeekRange } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { completeSession } from "@/store/actions/completionActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { storeComputedSession } from "@/store/actions/sessionActions";
import { selectReplacedSession, selectSessionProgress } from "@/store/selectors/entrySelectors";
import { selectExceedsMaxDuration } from "@/store/selectors/sessionSelectors";
import type { UserState } from "@/store/userStore";
import { useServices } from "./useRuntime";
import { useUndoToast } from "./useUndoToast";
import { useUserStore } from "./useUserStore";

/**
 * Returns a function that completes a session, stored or not, with a haptic and a toast that offers
 * Undo. If the stopwatch is past the duration limit, it opens the Record sheet to ask for the length.
 */
export function useCompleteSession(): (session: Session, hobby: Hobby) => void {
	const services = useServices();
	const navigation = useNavigation();
	const store = useUserStore();
	const showUndoToast = useUndoToast();

	return (session, hobby) => {
		const sessionId = session.id;
		if (selectExceedsMaxDuration(store.getState(), sessionId, store.getNow())) {
			navigation.navigate("Record", { sessionId, shouldPromptForDuration: true });
			return;
		}
		const undo = runWithUndo(store, () => {
			storeComputedSession(store, session);
			completeSession(store, sessionId);
		});
		services.playHaptic();
		showUndoToast(formatCompletionMessage(store.getState(), session, hobby), undo);
	};
}

/** `state` is the state after the completion of `session`. */
function formatCompletionMessage(state: UserState, session: Session, { name }: Hobby): string {
	const { today } = state;
	const { doneCount, goalCount, weekStartDate } = selectSessionProgress(state, session);
	if (doneCount === goalCount) {
		return weekStartDate === getWeekStartDate(today)
			? getText("goal.metMessage", { name })
			: getText("goal.otherWeekMetMessage", { name, range: formatWeekRange(weekStartDate, today) });
	}
	const replacedDate = selectReplacedSession(state, session)?.plannedDate;
	return replacedDate && replacedDate !== session.practiceDate
		? getText("goal.replacedMessage", { name, weekday: formatDate(replacedDate, "weekday") })
		: getText("session.completed", { name });
}
