import { applyUserEdit } from "@/domain/records";
import {
	getMeasuredDuration,
	markStopwatchChanged,
	markStopwatchStarted,
} from "@/domain/timing/completion";
import { adjustTimer, pauseTimer, startTimer, ZERO_TIMER } from "@/domain/timing/timer";
import type { TimerState } from "@/domain/timing/timerState";
import { selectRunningTimer, selectSession, selectTimer } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/** Starts a session's stopwatch and pauses any other. */
export function startStopwatch(store: UserStore, sessionId: string): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (!session || session.status === "done") {
		return;
	}
	const runningTimer = selectRunningTimer(state);
	if (runningTimer && runningTimer.sessionId !== sessionId) {
		pauseStopwatch(store, runningTimer.sessionId);
	}
	const now = store.getNow();
	const timer = selectTimer(state, session);
	commitChanges(store, {
		sessions: [markStopwatchStarted(session, timer, now)],
		timers: {
			...store.getState().timers,
			[sessionId]: startTimer({ ...timer, source: "timed" }, now),
		},
	});
}

export function pauseStopwatch(store: UserStore, sessionId: string): void {
	updateStopwatch(store, sessionId, (timer) => pauseTimer(timer, store.getNow()));
}

export function adjustStopwatch(store: UserStore, sessionId: string, deltaSec: number): void {
	updateStopwatch(store, sessionId, (timer) =>
		adjustTimer({ ...timer, source: "timed" }, deltaSec, store.getNow()),
	);
}

export function setTypedDuration(store: UserStore, sessionId: string, durationSec: number): void {
	updateStopwatch(store, sessionId, (timer) => ({
		...timer,
		...ZERO_TIMER,
		accumulatedSec: durationSec,
		source: "typed",
	}));
}

/** A done session has no timer: the change corrects its duration, and a result of 0 is ignored. */
function updateStopwatch(
	store: UserStore,
	sessionId: string,
	updateTimer: (timer: TimerState) => TimerState,
): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (!session) {
		return;
	}
	const now = store.getNow();
	const timer = updateTimer(selectTimer(state, session));
	const duration = getMeasuredDuration(timer, now);
	if (session.status !== "done") {
		commitChanges(store, {
			sessions: [markStopwatchChanged(session, timer)],
			timers: { ...state.timers, [sessionId]: timer },
		});
	} else if (duration) {
		commitChanges(store, { sessions: [applyUserEdit(session, duration)] });
	}
}
