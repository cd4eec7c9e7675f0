import { useNavigation } from "@react-navigation/native";
import type { Hobby, Session } from "@whittle/contract/records";
import { getText } from "@/i18n/getText";
import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { skipSessions } from "@/store/actions/sessionActions";
import { selectExceedsMaxDuration } from "@/store/selectors/sessionSelectors";
import { useRuntime } from "./useRuntime";
import { useUserStore } from "./useUserStore";

/**
 * Returns a function that completes a session, with a haptic and a toast that offers Undo. If the
 * stopwatch is past the duration limit, it opens the Record sheet to ask for the real length.
 */
export function useCompleteSession(): (session: Session, hobby: Hobby) => void {
	const { services, toasts } = useRuntime();
	const navigation = useNavigation();
	const store = useUserStore();

	function undoCompletion(previousSession: Session): void {
		reopenSession(store, previousSession.id);
		if (previousSession.status === "skipped") {
			skipSessions(store, [previousSession]);
		}
	}

	return (session, { name }) => {
		const sessionId = session.id;
		if (selectExceedsMaxDuration(store.getState(), sessionId, store.getNow())) {
			return navigation.navigate("Record", { sessionId, shouldPromptForDuration: true });
		}
		completeSession(store, sessionId);
		services.playHaptic();
		toasts.showToast({
			message: getText("session.completed", { name }),
			action: { label: getText("common.undo"), onPress: () => undoCompletion(session) },
		});
	};
}
