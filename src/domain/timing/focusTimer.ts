import { MAX_DURATION_SEC } from "@whittle/contract/limits";
import clamp from "lodash/clamp";
import { getElapsedSec } from "./getElapsedSec";
import { adjustTimer, getTimerStatus, startTimer, ZERO_TIMER } from "./timer";
import type { Timer } from "./timerState";

const DEFAULT_TARGET_SEC = 25 * 60;

export type FocusMode = "countdown" | "stopwatch";
export type FocusTimerState = Timer & {
	mode: FocusMode;
	targetSec: number;
	/** The `targetSec` that the latest run started with. It is absent before the first run. */
	initialTargetSec?: number;
};
export type FocusState = Record<FocusMode, FocusTimerState> & { selectedMode: FocusMode };

export const INITIAL_FOCUS_STATE: FocusState = {
	selectedMode: "countdown",
	countdown: { ...ZERO_TIMER, mode: "countdown", targetSec: DEFAULT_TARGET_SEC },
	stopwatch: { ...ZERO_TIMER, mode: "stopwatch", targetSec: 0 },
};

export function isFocusRunning({ countdown, stopwatch }: FocusState): boolean {
	return countdown.running || stopwatch.running;
}

export function getRemainingSec(countdown: FocusTimerState, now: Date): number {
	return Math.max(0, countdown.targetSec - getElapsedSec(countdown, now));
}

/** Returns the instant at which a running countdown reaches 0, or null for any other timer. */
export function getDeadline({
	mode,
	startedAt,
	targetSec,
	accumulatedSec,
}: FocusTimerState): Date | null {
	if (mode !== "countdown" || startedAt === null) {
		return null;
	}
	return new Date(Date.parse(startedAt) + Math.ceil((targetSec - accumulatedSec) * 1000));
}

export function isFinished({ mode, accumulatedSec, targetSec }: FocusTimerState): boolean {
	return mode === "countdown" && accumulatedSec >= targetSec;
}

export function finishCountdown(countdown: FocusTimerState): FocusTimerState {
	return { ...countdown, ...ZERO_TIMER, accumulatedSec: countdown.targetSec };
}

/** Returns the timer to 0, and a countdown to the length that its latest run started with. */
export function resetFocusTimer(timer: FocusTimerState): FocusTimerState {
	return { ...timer, ...ZERO_TIMER, targetSec: getInitialTargetSec(timer) };
}

export function canResetFocusTimer(timer: FocusTimerState): boolean {
	return getTimerStatus(timer) !== "ready" || timer.targetSec !== getInitialTargetSec(timer);
}

/** Resumes a paused run, or starts a new one. A finished countdown is reset first. */
export function startFocusTimer(timer: FocusTimerState, now: Date): FocusTimerState {
	if (isFinished(timer)) {
		return startTimer(resetFocusTimer(timer), now);
	}
	const isNewRun = getTimerStatus(timer) === "ready";
	return startTimer(isNewRun ? { ...timer, initialTargetSec: timer.targetSec } : timer, now);
}

/** Adds `deltaSec` to the displayed time. A countdown that has no time left after it finishes. */
export function adjustFocusTimer(
	timer: FocusTimerState,
	deltaSec: number,
	now: Date,
): FocusTimerState {
	if (timer.mode === "stopwatch") {
		return adjustTimer(timer, deltaSec, now);
	}
	const hasStarted = getTimerStatus(timer) !== "ready";
	if (hasStarted && getRemainingSec(timer, now) + deltaSec <= 0) {
		return finishCountdown(timer);
	}
	return { ...timer, targetSec: clamp(timer.targetSec + deltaSec, 0, MAX_DURATION_SEC) };
}

function getInitialTargetSec({ mode, initialTargetSec }: FocusTimerState): number {
	return initialTargetSec ?? INITIAL_FOCUS_STATE[mode].targetSec;
}
