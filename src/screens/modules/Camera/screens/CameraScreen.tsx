import type { Session } from "@whittle/contract/records";
import { type ReactNode, useState } from "react";
import DarkScreen from "@/components/DarkScreen";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { addUnscheduledSession } from "@/store/actions/sessionActions";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectTodaySessions } from "@/store/selectors/planSelectors";
import { selectRunningTimer, selectSession } from "@/store/selectors/sessionSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import type { UserState } from "@/store/userStore";
import type { ScreenProps } from "@/types/navigation";
import CaptureView from "../components/CaptureView";
import TargetPicker, { type CaptureTarget } from "../components/TargetPicker";

/** Without a `sessionId`, as from the widget, the user can choose what the captures attach to. */
export default function CameraScreen({ route }: ScreenProps<"Camera">): ReactNode {
	const fixedSessionId = route.params.sessionId;
	const store = useUserStore();
	const [target, setTarget] = useState(() => selectInitialTarget(store.getState(), fixedSessionId));
	const hobby = useUserState((state) => target && selectHobby(state, target.hobbyId));

	/** A new session is created by its first capture, so cancelling creates nothing. */
	function resolveSessionId({ hobbyId, sessionId }: CaptureTarget): string {
		const resolvedId =
			sessionId ?? addUnscheduledSession(store, hobbyId, store.getState().openDate);
		setTarget({ hobbyId, sessionId: resolvedId });
		return resolvedId;
	}

	return (
		<DarkScreen>
			{target && hobby ? (
				<CaptureView
					hobbyName={hobby.name}
					sessionId={target.sessionId}
					resolveSessionId={() => resolveSessionId(target)}
					onChangeTarget={fixedSessionId === undefined ? () => setTarget(null) : undefined}
				/>
			) : (
				<TargetPicker onSelect={setTarget} />
			)}
		</DarkScreen>
	);
}

function selectInitialTarget(
	state: UserState,
	sessionId: string | undefined,
): CaptureTarget | null {
	const session =
		sessionId === undefined ? selectNextSession(state) : selectSession(state, sessionId);
	return session ? { hobbyId: session.hobbyId, sessionId: session.id } : null;
}

/** Returns the session whose stopwatch is running, or else today's first planned one. */
function selectNextSession(state: UserState): Session | undefined {
	const runningTimer = selectRunningTimer(state);
	if (runningTimer) {
		return selectSession(state, runningTimer.sessionId);
	}
	return selectTodaySessions(state).find(
		(session) => selectSessionState(state, session) === "planned",
	);
}
