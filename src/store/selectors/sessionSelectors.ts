import type { Session } from "@whittle/contract/records";
import { weakMapMemoize } from "reselect";
import { isNotDeleted } from "@/domain/records";
import { calculateUsualLengthSec } from "@/domain/timing/calculateUsualLengthSec";
import { exceedsMaxDuration } from "@/domain/timing/completion";
import type { TimerState } from "@/domain/timing/timerState";
import { getGroup } from "@/utils/recordIndex";
import type { StoredHobby, StoredSession } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState } from "../userStore";
import { selectHobby } from "./hobbySelectors";

const getUsualLengthSec = weakMapMemoize(calculateUsualLengthSec);

const concatSessions = weakMapMemoize(
	(first: readonly StoredSession[], second: readonly StoredSession[]) => first.concat(second),
);

/** Returns the session `sessionId`, unless it is deleted. */
export function selectSession(state: UserState, sessionId: string): StoredSession | undefined {
	const session = findRecord(state.sessions.byShard, sessionId);
	return session && isNotDeleted(session) ? session : undefined;
}

export function selectSessionHobby(state: UserState, sessionId: string): StoredHobby | undefined {
	const session = selectSession(state, sessionId);
	return session && selectHobby(state, session.hobbyId);
}

/** Returns a hobby's stored sessions without tombstones, unordered. It can be a memoization key. */
export function selectHobbySessions(state: UserState, hobbyId: string): readonly StoredSession[] {
	const { doneByHobbyId, undoneByHobbyId } = state.sessions;
	return concatSessions(getGroup(doneByHobbyId, hobbyId), getGroup(undoneByHobbyId, hobbyId));
}

export function selectUsualLengthSec(state: UserState, hobbyId: string): number | null {
	return getUsualLengthSec(getGroup(state.sessions.doneByHobbyId, hobbyId));
}

export function selectRunningTimer(state: UserState): TimerState | undefined {
	return Object.values(state.timers).find((timer) => timer.running);
}

export function selectExceedsMaxDuration(state: UserState, sessionId: string, now: Date): boolean {
	const timer = state.timers[sessionId];
	return timer !== undefined && exceedsMaxDuration(timer, now);
}

/** Returns the stored timer of `session`, or else a paused one that holds its duration. */
export function selectTimer(state: UserState, session: Session): TimerState {
	return (
		state.timers[session.id] ?? {
			sessionId: session.id,
			startedAt: null,
			accumulatedSec: session.durationSec ?? 0,
			initialDurationSec: session.durationSec,
			running: false,
			source: session.durationSource === "typed" ? "typed" : "timed",
		}
	);
}
