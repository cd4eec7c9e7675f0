import type { Timer } from "./timerState";

/** Returns accumulatedSec plus the running interval, which is 0 if `now` precedes startedAt. */
export function getElapsedSec(timer: Timer, now: Date): number {
	if (!timer.running || timer.startedAt === null) {
		return timer.accumulatedSec;
	}
	const runningMs = Math.max(0, now.getTime() - Date.parse(timer.startedAt));
	// Adding whole milliseconds keeps floating-point error from accumulating across pauses.
	return (Math.round(timer.accumulatedSec * 1000) + runningMs) / 1000;
}
