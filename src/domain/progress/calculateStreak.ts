import type { CalendarDate } from "@whittle/contract/primitives";
import { buildIndex, getGroup } from "@/utils/recordIndex";
import { type ClassifyInput, classifySessions } from "../planning/classifySessions";
import type { PlanEntry } from "../planning/planEntry";
import { getGoalDate } from "../records";

export type Streak = { currentStreakDays: number; longestStreakDays: number };
export type DayState = "completed" | "missed" | "neutral";

const NO_STREAK: Streak = { currentStreakDays: 0, longestStreakDays: 0 };

/** Returns the streak of `input.sessions` taken together. */
export function calculateStreak(input: ClassifyInput): Streak {
	return countStreakDays(listDayStates(classifySessions(input), input.today));
}

/** `dayStates` are oldest first. */
export function countStreakDays(dayStates: readonly DayState[]): Streak {
	return dayStates.reduce(extendStreak, NO_STREAK);
}

/** Returns the state of each date of `entries` up to `today`, oldest first. */
export function listDayStates(entries: readonly PlanEntry[], today: CalendarDate): DayState[] {
	const entriesByDate = buildIndex(entries, ({ session }) => getGoalDate(session));
	const dates = [...entriesByDate.keys()].filter((date) => date <= today).sort();
	return dates.map((date) => getDayState(getGroup(entriesByDate, date)));
}

function getDayState(entries: readonly PlanEntry[]): DayState {
	const isPlannedDay = entries.some(
		({ session, state }) => session.plannedDate !== null && state !== "excused",
	);
	if (isPlannedDay && entries.some(({ state }) => state === "done" || state === "replaced")) {
		return "completed";
	}
	return entries.some(({ state }) => state === "missed") ? "missed" : "neutral";
}

function extendStreak(streak: Streak, dayState: DayState): Streak {
	if (dayState === "neutral") {
		return streak;
	}
	const currentStreakDays = dayState === "completed" ? streak.currentStreakDays + 1 : 0;
	return {
		currentStreakDays,
		longestStreakDays: Math.max(streak.longestStreakDays, currentStreakDays),
	};
}
