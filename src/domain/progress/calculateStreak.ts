import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";

export type Streak = { currentStreakDays: number; longestStreakDays: number };

/** A streak, with what is needed to continue it on the next day or to join it to an earlier one. */
type StreakCounter = Streak & { lastCompletedDate: CalendarDate | null; hasMissedDay: boolean };

export type Streaks = { overall: StreakCounter; byHobbyId: ReadonlyMap<string, StreakCounter> };

/** For each session of one day, the counter of its hobby. `unscheduled` holds done ones only. */
type CountersByStatus = Record<Session["status"] | "unscheduled", StreakCounter[]>;

type Input = { sessions: readonly Session[]; today: CalendarDate };

/** Returns the streak of `sessions` taken together. */
export function calculateStreak(input: Input): Streak {
	const { currentStreakDays, longestStreakDays } = calculateStreaks(input).overall;
	return { currentStreakDays, longestStreakDays };
}

/** Returns the overall streak and each hobby's. */
export function calculateStreaks({ sessions, today }: Input): Streaks {
	const overall = createCounter();
	const byHobbyId = new Map<string, StreakCounter>();
	const days: Record<CalendarDate, CountersByStatus> = {};

	for (const { hobbyId, plannedDate, practiceDate, status, deletedAt } of sessions) {
		const date = plannedDate ?? (status === "done" ? practiceDate : null);
		if (date === null || deletedAt !== null) {
			continue;
		}
		let counter = byHobbyId.get(hobbyId);
		if (!counter) {
			counter = createCounter();
			byHobbyId.set(hobbyId, counter);
		}
		const day = (days[date] ??= { done: [], planned: [], skipped: [], unscheduled: [] });
		day[plannedDate === null ? "unscheduled" : status].push(counter);
	}

	for (const date of Object.keys(days).sort()) {
		const day = days[date];
		if (day && date <= today) {
			countDay(day, overall, date, date < today);
		}
	}
	return { overall, byHobbyId };
}

/**
 * A planned day is completed by a done session, scheduled or not. Otherwise it is missed if it is
 * over with a session still planned, and neutral in any other case.
 */
function countDay(
	{ done, planned, skipped, unscheduled }: CountersByStatus,
	overall: StreakCounter,
	date: CalendarDate,
	isOver: boolean,
): void {
	for (const counter of done) {
		countCompletion(counter, date);
	}
	for (const counter of unscheduled) {
		if (planned.includes(counter) || skipped.includes(counter)) {
			countCompletion(counter, date);
		}
	}
	if (done.length > 0 || (unscheduled.length > 0 && planned.length + skipped.length > 0)) {
		countCompletion(overall, date);
	}
	if (isOver) {
		for (const counter of planned) {
			resetUnlessCompleted(counter, date);
			resetUnlessCompleted(overall, date);
		}
	}
}

function createCounter(): StreakCounter {
	return {
		currentStreakDays: 0,
		longestStreakDays: 0,
		lastCompletedDate: null,
		hasMissedDay: false,
	};
}

function countCompletion(counter: StreakCounter, date: CalendarDate): void {
	if (counter.lastCompletedDate === date) {
		return;
	}
	counter.lastCompletedDate = date;
	counter.currentStreakDays += 1;
	if (counter.currentStreakDays > counter.longestStreakDays) {
		counter.longestStreakDays = counter.currentStreakDays;
	}
}

function resetUnlessCompleted(counter: StreakCounter, date: CalendarDate): void {
	if (counter.lastCompletedDate !== date) {
		counter.currentStreakDays = 0;
		counter.hasMissedDay = true;
	}
}
