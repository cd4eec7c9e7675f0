import { useNavigation } from "@react-navigation/native";
import type { Hobby, Session } from "@whittle/contract/records";
import type { ButtonProps } from "@/components/Button";
import { isMissedSession } from "@/domain/records";
import { useCompleteSession } from "@/hooks/useCompleteSession";
import { useRuntime } from "@/hooks/useRuntime";
import { useToday, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { reopenSession } from "@/store/actions/completionActions";
import {
	moveSession,
	skipSessions,
	storeComputedSession,
	unskipSessions,
} from "@/store/actions/sessionActions";
import { startStopwatch } from "@/store/actions/timerActions";

type ActionName =
	"open" | "start" | "photo" | "complete" | "reopen" | "move" | "moveToToday" | "skip" | "unskip";
export type SessionActions = Record<ActionName, ButtonProps>;

/** Returns a function that builds the buttons which Home and the Plan tab offer for a session. */
export function useSessionActions(): (session: Session, hobby: Hobby) => SessionActions {
	const navigation = useNavigation();
	const { toasts } = useRuntime();
	const store = useUserStore();
	const today = useToday();
	const completeSession = useCompleteSession();

	return (session, hobby) => ({
		open: {
			icon: "create-outline",
			label: getText("sessionActions.open"),
			onPress: () => {
				storeComputedSession(store, session);
				navigation.navigate("Record", { sessionId: session.id });
			},
		},
		start: {
			icon: "play",
			variant: "primary",
			label: getText("timer.start"),
			onPress: () => {
				startStopwatch(store, session.id);
				navigation.navigate("Record", { sessionId: session.id });
			},
		},
		photo: {
			icon: "camera-outline",
			label: getText("media.kinds.photo"),
			onPress: () => navigation.navigate("Camera", { sessionId: session.id }),
		},
		complete: {
			icon: "checkmark",
			label: getText(
				isMissedSession(session, today) ? "sessionActions.didIt" : "sessionActions.markDone",
			),
			onPress: () => {
				storeComputedSession(store, session);
				completeSession(session, hobby);
			},
		},
		reopen: {
			icon: "arrow-undo-outline",
			label: getText("sessionActions.reopen"),
			onPress: () => reopenSession(store, session.id),
		},
		move: {
			icon: "arrow-redo-outline",
			label: getText("sessionActions.move"),
			onPress: () =>
				navigation.navigate("MoveSession", {
					sessionId: session.id,
					date: session.plannedDate ?? today,
				}),
		},
		moveToToday: {
			icon: "today-outline",
			label: getText("sessionActions.doToday"),
			onPress: () => moveSession(store, session, today),
		},
		skip: {
			icon: "remove-circle-outline",
			label: getText("sessionActions.skip"),
			onPress: () => {
				skipSessions(store, [session]);
				toasts.showToast({
					message: getText("sessionActions.skipped", { name: hobby.name }),
					action: {
						label: getText("common.undo"),
						onPress: () => unskipSessions(store, [session]),
					},
				});
			},
		},
		unskip: {
			icon: "arrow-undo-outline",
			label: getText("sessionActions.unskip"),
			onPress: () => unskipSessions(store, [session]),
		},
	});
}
