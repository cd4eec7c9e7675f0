import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import min from "lodash/min";
import union from "lodash/union";
import { weakMapMemoize } from "reselect";
import {
	addDays,
	addMonths,
	type CalendarMonth,
	listMonthCells,
} from "@/domain/calendar/calendarDate";
import { isTimeOffDate } from "@/domain/planning/pauses";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { buildSessionsCsv } from "@/domain/progress/buildSessionsCsv";
import { classifyDay, type CalendarDayState } from "@/domain/progress/classifyDay";
import { sumDurationSec } from "@/domain/progress/practice";
import {
	listSummaryMonths,
	type ProgressSummary,
	summarizeProgress,
} from "@/domain/progress/summarizeProgress";
import { getDisplayDate } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { StoredHobby } from "../storedRecords";
import type { UserState } from "../userStore";
import { iteratePastWeeks, selectHistory } from "./historySelectors";
import { selectHobbies } from "./hobbySelectors";
import { selectMonths, selectMonthSessions } from "./monthSelectors";
import { selectVisibleEntries } from "./planSelectors";
import { selectCurrentStreakDays, selectWeeksOnGoal } from "./streakSelectors";
import { selectTimeOff, selectWeekEntries } from "./weekSelectors";

export type HobbyProgress = {
	hobby: StoredHobby;
	streakDays: number;
	weeksOnGoal: number;
	/** The total of the whole history. */
	durationSec: number | null;
};

export type CalendarDay = { date: CalendarDate; state: CalendarDayState; sessions: Session[] };

const sumPracticeSec = weakMapMemoize(sumDurationSec);

export function selectHobbyProgress(state: UserState): HobbyProgress[] {
	return selectHobbies(state).map((hobby) => ({
		hobby,
		streakDays: selectCurrentStreakDays(state, hobby.id),
		weeksOnGoal: selectWeeksOnGoal(state, hobby.id),
		durationSec: sumPracticeSec(getGroup(state.sessions.doneByHobbyId, hobby.id)),
	}));
}

export function selectHasDoneSessions(state: UserState): boolean {
	return [...state.sessions.doneByHobbyId.values()].some((sessions) => sessions.length > 0);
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
	const firstMonth = selectMonths(state).find(
		(month) => selectMonthSessions(state, month, hobbyId).length > 0,
	);
	const firstSessions = firstMonth ? selectMonthSessions(state, firstMonth, hobbyId) : [];
	return min([state.today, ...firstSessions.map(getDisplayDate)]) ?? state.today;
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
	const pastWeeks = iteratePastWeeks(selectHistory(state), state.today);
	const weekStartDates = union([...pastWeeks], [...state.sessions.byWeek.keys()]);
	return weekStartDates.flatMap((weekStartDate) => selectWeekEntries(state, weekStartDate));
}

export function selectSessionsCsv(state: UserState): string {
	return buildSessionsCsv({ hobbies: selectHobbies(state), entries: selectAllEntries(state) });
}
