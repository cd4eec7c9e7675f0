import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { buildIndex, getGroup } from "@/utils/recordIndex";

export type Streak = { currentStreakDays: number; longestStreakDays: number };

/** A streak, with what is needed to continue it on the next day or to join it to an earlier one. */
export type StreakCounter = Streak & {
	lastCompletedDate: CalendarDate | null;
	hasMissedDay: boolean;
};

export type Streaks = { overall: StreakCounter; byHobbyId: ReadonlyMap<string, StreakCounter> };

type Input = { sessions: readonly Session[]; today: CalendarDate };

/** Returns the streak of `sessions` taken together. */
export function calculateStreak(input: Input): Streak {
	const { currentStreakDays, longestStreakDays } = calculateStreaks(input).overall;
	return { currentStreakDays, longestStreakDays };
}

/**
 * Returns the overall streak and each hobby's, in one pass. A planned day is completed if one of its
 * sessions is done, missed if it is over and one is still planned, and otherwise neutral.
 */
export function calculateStreaks({ sessions, today }: Input): Streaks {
	const sessionsByDate = buildIndex(sessions, getStreakDate);
	const overall = createCounter();
	const byHobbyId = new Map<string, StreakCounter>();

	function addHobbyCounter(hobbyId: string): StreakCounter {
		const counter = createCounter();
		byHobbyId.set(hobbyId, counter);
		return counter;
	}

	for (const date of [...sessionsByDate.keys()].filter((date) => date <= today).sort()) {
		const daySessions = getGroup(sessionsByDate, date);
		const extraSessions = daySessions.filter((session) => session.plannedDate === null);
		const missingCounters: StreakCounter[] = [];

		daySessions.forEach(({ hobbyId, plannedDate, status }) => {
			if (plannedDate === null) {
				return;
			}
			const counter = byHobbyId.get(hobbyId) ?? addHobbyCounter(hobbyId);
			if (status === "done" || extraSessions.length > 0) {
				countCompletedDay(overall, date);
			}
			if (status === "done" || extraSessions.some((session) => session.hobbyId === hobbyId)) {
				countCompletedDay(counter, date);
			} else if (status === "planned" && date < today) {
				missingCounters.push(counter, overall);
			}
		});
		missingCounters.forEach((counter) => resetUnlessCompleted(counter, date));
	}
	return { overall, byHobbyId };
}

/** A planned session counts for its planned day, and a done unscheduled one for its own day. */
function getStreakDate(session: Session): CalendarDate | null {
	if (session.deletedAt !== null) {
		return null;
	}
	return session.plannedDate ?? (session.status === "done" ? session.practiceDate : null);
}

function createCounter(): StreakCounter {
	return {
		currentStreakDays: 0,
		longestStreakDays: 0,
		lastCompletedDate: null,
		hasMissedDay: false,
	};
}

function countCompletedDay(counter: StreakCounter, date: CalendarDate): void {
	if (counter.lastCompletedDate !== date) {
		counter.lastCompletedDate = date;
		counter.currentStreakDays += 1;
		counter.longestStreakDays = Math.max(counter.longestStreakDays, counter.currentStreakDays);
	}
}

function resetUnlessCompleted(counter: StreakCounter, date: CalendarDate): void {
	if (counter.lastCompletedDate !== date) {
		counter.currentStreakDays = 0;
		counter.hasMissedDay = true;
	}
}
