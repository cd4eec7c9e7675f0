import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import min from "lodash/min";
import sumBy from "lodash/sumBy";
import union from "lodash/union";
import { weakMapMemoize } from "reselect";
import {
	addDays,
	addMonths,
	type CalendarMonth,
	listMonthCells,
} from "@/domain/calendar/calendarDate";
import type { PlanEntry } from "@/domain/planning/classifySessions";
import { isTimeOffDate } from "@/domain/planning/pauses";
import { buildSessionsCsv } from "@/domain/progress/buildSessionsCsv";
import { classifyDay, type CalendarDayState } from "@/domain/progress/classifyDay";
import { isDoneSession, sumDurationSec } from "@/domain/progress/practice";
import {
	listSummaryMonths,
	type ProgressSummary,
	summarizeProgress,
} from "@/domain/progress/summarizeProgress";
import { getDisplayDate } from "@/domain/records";
import type { StoredHobby } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectHobbies } from "./hobbySelectors";
import { selectMonths, selectMonthSessions } from "./monthSelectors";
import { selectVisibleEntries } from "./planSelectors";
import { iteratePastWeeks, selectCurrentStreakDays, selectWeeksOnGoal } from "./streakSelectors";
import { selectTimeOff, selectWeekEntries } from "./weekSelectors";

export type HobbyProgress = {
	hobby: StoredHobby;
	streakDays: number;
	weeksOnGoal: number;
	/** The total of the whole history. */
	durationSec: number | null;
};

export type CalendarDay = { date: CalendarDate; state: CalendarDayState; sessions: Session[] };

const sumPracticeSec = weakMapMemoize(
	(sessions: readonly Session[]) => sumDurationSec(sessions.filter(isDoneSession)) ?? 0,
);

export function selectHobbyProgress(state: UserState): HobbyProgress[] {
	const months = selectMonths(state);
	return selectHobbies(state).map((hobby) => {
		const totalSec = sumBy(months, (month) =>
			sumPracticeSec(selectMonthSessions(state, month, hobby.id)),
		);
		return {
			hobby,
			streakDays: selectCurrentStreakDays(state, hobby.id),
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
	const monthRange = {
		startDate: `${month}-01`,
		endDate: addDays(`${addMonths(month, 1)}-01`, -1),
	};
	const entriesByDate = groupBy(
		selectVisibleEntries(state, monthRange).filter(({ session }) => session.hobbyId === hobbyId),
		({ session }) => getDisplayDate(session),
	);

	function buildDay(date: CalendarDate): CalendarDay {
		const entries = entriesByDate[date] ?? [];
		const sessionStates = entries.map((entry) => entry.state);
		return {
			date,
			state: classifyDay(sessionStates, isTimeOffDate(selectTimeOff(state), date)),
			sessions: entries.map(({ session }) => session),
		};
	}

	return listMonthCells(month).map((date) => (date === null ? null : buildDay(date)));
}

/** Returns the sessions of every past week and of every stored one, with their states. */
export function selectAllEntries(state: UserState): PlanEntry[] {
	const weekStartDates = union([...iteratePastWeeks(state)], [...state.sessions.byWeek.keys()]);
	return weekStartDates.flatMap((weekStartDate) => selectWeekEntries(state, weekStartDate));
}

export function selectSessionsCsv(state: UserState): string {
	return buildSessionsCsv({ hobbies: selectHobbies(state), entries: selectAllEntries(state) });
}
