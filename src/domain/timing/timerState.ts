import type { Instant } from "@whittle/contract/primitives";

/** A wall-clock timer. `startedAt` is the start of the running interval, or null while paused. */
export type Timer = { startedAt: Instant | null; accumulatedSec: number; running: boolean };

/** A session's stopwatch. `source` is the durationSource that completing the session stores. */
export type TimerState = Timer & {
	sessionId: string;
	source: "timed" | "typed";
	/** The session's durationSec when the stopwatch was first used. Absent in format version 1. */
	initialDurationSec?: number | null;
};
