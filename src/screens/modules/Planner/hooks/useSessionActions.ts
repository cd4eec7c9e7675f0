import { useNavigation } from "@react-navigation/native";
import { useCompleteSession } from "@/hooks/useCompleteSession";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { getText, type TextKey } from "@/i18n/getText";
import { reopenSession } from "@/store/actions/completionActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import {
	deleteSession,
	skipSessions,
	storeComputedSession,
	unskipSessions,
} from "@/store/actions/sessionActions";
import { pauseStopwatch, startStopwatch } from "@/store/actions/timerActions";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";

export type SessionActionName =
	| "open"
	| "start"
	| "pause"
	| "takePhoto"
	| "complete"
	| "reopen"
	| "move"
	| "skip"
	| "unskip"
	| "remove";

/** Returns what Home, Plan and Review can do with a session. Each change to the plan has Undo. */
export function useSessionActions(entry: HobbyEntry): Record<SessionActionName, () => void> {
	const navigation = useNavigation();
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const completeSession = useCompleteSession();
	const { session, hobby } = entry;
	const sessionId = session.id;

	function changePlan(messageKey: TextKey, action: () => void): void {
		const undo = runWithUndo(store, action);
		showUndoToast(getText(messageKey, { name: hobby.name }), undo);
	}

	return {
		open: () => {
			storeComputedSession(store, session);
			navigation.navigate("Record", { sessionId });
		},
		start: () => {
			startStopwatch(store, sessionId);
			navigation.navigate("Record", { sessionId });
		},
		pause: () => pauseStopwatch(store, sessionId),
		takePhoto: () => navigation.navigate("Camera", { sessionId }),
		complete: () => completeSession(session, hobby),
		reopen: () => changePlan("sessionActions.reopened", () => reopenSession(store, sessionId)),
		move: () => {
			const date = session.plannedDate ?? store.getState().today;
			navigation.navigate("MoveSession", { sessionId, date });
		},
		skip: () => changePlan("sessionActions.skipped", () => skipSessions(store, [session])),
		unskip: () => changePlan("sessionActions.unskipped", () => unskipSessions(store, [session])),
		remove: () => changePlan("sessionActions.removed", () => deleteSession(store, sessionId)),
	};
}
