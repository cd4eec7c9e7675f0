import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { createUnscheduledSession } from "@/domain/planning/createSession";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useCompleteSession } from "@/hooks/useCompleteSession";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { addUnscheduledSession } from "@/store/actions/sessionActions";
import { startStopwatch } from "@/store/actions/timerActions";

type ActionName = "logSession" | "planSession" | "startSession";
type Action = (hobby: Hobby, date: CalendarDate) => void;

/** Each action closes the current sheet and adds an unscheduled session. */
export function useExtraSessionActions(): Record<ActionName, Action> {
	const navigation = useNavigation();
	const closeScreen = useCloseScreen();
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const completeSession = useCompleteSession();

	function logSession(hobby: Hobby, date: CalendarDate): void {
		closeScreen();
		const session = createUnscheduledSession({ id: store.createId(), hobbyId: hobby.id, date });
		completeSession(session, hobby);
	}

	function planSession({ id, name }: Hobby, date: CalendarDate): void {
		closeScreen();
		const undo = runWithUndo(store, () => addUnscheduledSession(store, id, date));
		const message = getText("extraSession.planned", { name, date: formatDate(date, "shortDate") });
		showUndoToast(message, undo);
	}

	function startSession(hobby: Hobby, date: CalendarDate): void {
		closeScreen();
		const sessionId = addUnscheduledSession(store, hobby.id, date);
		startStopwatch(store, sessionId);
		navigation.navigate("Record", { sessionId });
	}

	return { logSession, planSession, startSession };
}
