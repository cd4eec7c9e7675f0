import type { Hobby } from "@whittle/contract/records";
import { getText } from "@/i18n/getText";
import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { useRuntime } from "./useRuntime";
import { useUserStore } from "./useUserStore";

/** Returns a function that completes a session, with a haptic and a toast that offers Undo. */
export function useCompleteSession(): (sessionId: string, hobby: Hobby) => void {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	return (sessionId, { name }) => {
		completeSession(store, sessionId);
		services.playHaptic();
		toasts.showToast({
			message: getText("session.completed", { name }),
			action: { label: getText("common.undo"), onPress: () => reopenSession(store, sessionId) },
		});
	};
}
