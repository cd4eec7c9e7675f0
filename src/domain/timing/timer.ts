import { getElapsedSec } from "./getElapsedSec";
import type { Timer } from "./timerState";

export const ADJUSTMENT_STEP_SEC = 5 * 60;
export const ZERO_TIMER: Timer = { startedAt: null, accumulatedSec: 0, running: false };

export function getTimerStatus({ running, accumulatedSec }: Timer): "ready" | "running" | "paused" {
	if (running) {
		return "running";
	}
	return accumulatedSec > 0 ? "paused" : "ready";
}

export function startTimer<T extends Timer>(timer: T, now: Date): T {
	return timer.running ? timer : { ...timer, running: true, startedAt: now.toISOString() };
}

export function pauseTimer<T extends Timer>(timer: T, now: Date): T {
	return { ...timer, running: false, startedAt: null, accumulatedSec: getElapsedSec(timer, now) };
}

/** Adds `deltaSec` to the elapsed time, which stays at or above 0. A running timer keeps running. */
export function adjustTimer<T extends Timer>(timer: T, deltaSec: number, now: Date): T {
	const accumulatedSec = Math.max(0, getElapsedSec(timer, now) + deltaSec);
	return { ...timer, accumulatedSec, startedAt: timer.running ? now.toISOString() : null };
}
