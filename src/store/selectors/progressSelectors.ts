import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import min from "lodash/min";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";
import { weakMapMemoize } from "reselect";
import {
	type CalendarMonth,
	getWeekStartDate,
	listMonthCells,
} from "@/domain/calendar/calendarDate";
import { calculateStreak, type Streak } from "@/domain/progress/calculateStreak";
import { classifyDay, type DayState } from "@/domain/progress/classifyDay";
import { isDoneSession, sumDurationSec } from "@/domain/progress/practice";
import {
	listSummaryMonths,
	type ProgressSummary,
	summarizeProgress,
} from "@/domain/progress/summarizeProgress";
import { getDisplayDate, isMissedSession } from "@/domain/records";
import type { StoredHobby } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectHobbies } from "./hobbySelectors";
import { selectMonths, selectMonthSessions } from "./monthSelectors";
import { selectWeekSessions } from "./planSelectors";

export type HobbyProgress = {
	hobby: StoredHobby;
	streakDays: number;
	weeksOnGoal: number;
	/** The total of the whole history. */
	durationSec: number | null;
};

export type CalendarDay = { date: CalendarDate; state: DayState; sessions: Session[] };

const sumPracticeSec = weakMapMemoize(
	(sessions: readonly Session[]) => sumDurationSec(sessions.filter(isDoneSession)) ?? 0,
);

export function selectStreak(state: UserState, hobbyId?: string): Streak {
	const sessions = selectMonths(state).flatMap((month) =>
		selectMonthSessions(state, month, hobbyId),
	);
	return calculateStreak({ sessions, today: state.today });
}

export function selectWeeksOnGoal(_state: UserState, _hobbyId: string): number {
	return 0;
}

export function selectHobbyProgress(state: UserState): HobbyProgress[] {
	const months = selectMonths(state);
	return selectHobbies(state).map((hobby) => {
		const totalSec = sumBy(months, (month) =>
			sumPracticeSec(selectMonthSessions(state, month, hobby.id)),
		);
		return {
			hobby,
			streakDays: selectStreak(state, hobby.id).currentStreakDays,
			weeksOnGoal: selectWeeksOnGoal(state, hobby.id),
			durationSec: totalSec > 0 ? totalSec : null,
		};
	});
}

export function selectHasDoneSessions(state: UserState): boolean {
	return selectMonths(state).some((month) => selectMonthSessions(state, month).some(isDoneSession));
}

/** Summarizes the last twelve months of one hobby or of all. */
export function selectProgressSummary(state: UserState, hobbyId?: string): ProgressSummary {
	const sessions = listSummaryMonths(state.today).flatMap((month) =>
		selectMonthSessions(state, month, hobbyId),
	);
	return summarizeProgress({ sessions, today: state.today });
}

/** Returns the date of the first session of one hobby or of all, and at the latest today. */
export function selectStartDate(state: UserState, hobbyId?: string): CalendarDate {
	const firstSessions = selectMonths(state)
		.map((month) => selectMonthSessions(state, month, hobbyId))
		.find((sessions) => sessions.length > 0);
	return min([state.today, ...(firstSessions ?? []).map(getDisplayDate)]) ?? state.today;
}

/** Returns each day of a hobby's `month`, after one null for each earlier day of its first week. */
export function selectCalendarDays(
	state: UserState,
	hobbyId: string,
	month: CalendarMonth,
): (CalendarDay | null)[] {
	const cells = listMonthCells(month);
	const weekStartDates = uniq(cells.filter((date) => date !== null).map(getWeekStartDate));
	const hobbySessions = weekStartDates
		.flatMap((weekStartDate) => selectWeekSessions(state, weekStartDate))
		.filter((session) => session.hobbyId === hobbyId);
	const sessionsByDate = groupBy(hobbySessions, getDisplayDate);

	return cells.map((date) => {
		if (date === null) {
			return null;
		}
		const sessions = sessionsByDate[date] ?? [];
		const sessionStates = sessions.map((session) =>
			isMissedSession(session, state.today) ? "missed" : session.status,
		);
		return { date, sessions, state: classifyDay(sessionStates, false) };
	});
}
