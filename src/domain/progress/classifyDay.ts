import type { SessionState } from "../planning/planEntry";

export type CalendarDayState =
	"done" | "missed" | "planned" | "timeOff" | "excused" | "skipped" | "free";

/** A day that is in several states shows the first of these. */
const STATES_BY_PRIORITY = ["done", "timeOff", "missed", "planned", "excused", "skipped"] as const;

/** Returns the state of a day in a hobby's calendar. A day with only replaced sessions is free. */
export function classifyDay(
	sessionStates: readonly SessionState[],
	isTimeOff: boolean,
): CalendarDayState {
	const states: readonly (SessionState | CalendarDayState)[] = isTimeOff
		? [...sessionStates, "timeOff"]
		: sessionStates;
	return STATES_BY_PRIORITY.find((state) => states.includes(state)) ?? "free";
}
