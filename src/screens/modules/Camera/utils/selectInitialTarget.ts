import type { Session } from "@whittle/contract/records";
import { selectTodaySessions } from "@/store/selectors/planSelectors";
import { selectRunningTimer, selectSession } from "@/store/selectors/sessionSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import type { UserState } from "@/store/userStore";

/** A null `sessionId` stands for a new unscheduled session. */
export type CaptureTarget = { hobbyId: string; sessionId: string | null };

export function selectInitialTarget(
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
