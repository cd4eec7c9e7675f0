import { MAX_DURATION_SEC } from "@whittle/contract/limits";
import { getElapsedSec } from "./getElapsedSec";
import { adjustTimer, ZERO_TIMER } from "./timer";
import type { Timer } from "./timerState";

const DEFAULT_TARGET_SEC = 25 * 60;

export type FocusMode = "countdown" | "stopwatch";
export type FocusTimerState = Timer & { mode: FocusMode; targetSec: number };
export type FocusState = Record<FocusMode, FocusTimerState> & { selectedMode: FocusMode };

export const INITIAL_FOCUS_STATE: FocusState = {
	selectedMode: "countdown",
	countdown: { ...ZERO_TIMER, mode: "countdown", targetSec: DEFAULT_TARGET_SEC },
	stopwatch: { ...ZERO_TIMER, mode: "stopwatch", targetSec: 0 },
};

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

/** Adds `deltaSec` to the displayed time. A countdown that has no time left after it finishes. */
export function adjustFocusTimer(
	timer: FocusTimerState,
	deltaSec: number,
	now: Date,
): FocusTimerState {
	if (timer.mode === "stopwatch") {
		return adjustTimer(timer, deltaSec, now);
	}
	if (getRemainingSec(timer, now) + deltaSec <= 0) {
		return finishCountdown(timer);
	}
	return { ...timer, targetSec: Math.min(MAX_DURATION_SEC, timer.targetSec + deltaSec) };
}
