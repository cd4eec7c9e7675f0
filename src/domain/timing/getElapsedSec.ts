import type { Timer } from "./timerState";

/** Returns accumulatedSec plus the running interval, which is 0 if `now` precedes startedAt. */
export function getElapsedSec(timer: Timer, now: Date): number {
	if (!timer.running || timer.startedAt === null) {
		return timer.accumulatedSec;
	}
	return timer.accumulatedSec + Math.max(0, now.getTime() - Date.parse(timer.startedAt)) / 1000;
}
