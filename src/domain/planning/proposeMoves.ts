import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import difference from "lodash/difference";
import max from "lodash/max";
import min from "lodash/min";
import sortBy from "lodash/sortBy";
import takeRight from "lodash/takeRight";
import zipWith from "lodash/zipWith";
import { buildIndex } from "@/utils/recordIndex";
import { addWeeks, listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { getDisplayDate } from "../records";
import { chooseDates, type DateRequest } from "./chooseDates";
import { isAvailableDate } from "./pauses";
import type { PlanEntry } from "./planEntry";

export type Move = { session: Session; date: CalendarDate };

type Input = {
	/** The sessions that need a new date. */
	sessions: readonly Session[];
	/** The entries of the week, and of the weeks before and after it. */
	entries: readonly PlanEntry[];
	weekStartDate: CalendarDate;
	today: CalendarDate;
	timeOff: readonly DateRange[];
	unavailableWeekdays: readonly Weekday[];
};

/**
 * Returns a move to a free date of the week for as many of `sessions` as fit. If a hobby has too
 * few free dates, its latest sessions move, which leaves the longest streak.
 */
export function proposeMoves(input: Input): Move[] {
	const { sessions, entries, weekStartDate, today, timeOff, unavailableWeekdays } = input;
	const week = getWeekRange(weekStartDate);
	const availableDates = listWeekDates(weekStartDate).filter(
		(date) => date >= today && isAvailableDate(timeOff, unavailableWeekdays, date),
	);
	const fixedSessions = entries
		.filter(({ state }) => state === "done" || state === "planned")
		.map(({ session }) => session)
		.filter((session) => !sessions.some(({ id }) => id === session.id));

	function buildRequest(hobbyId: string, dateCount: number): DateRequest {
		const occupiedDates = entries
			.filter(({ session }) => session.hobbyId === hobbyId)
			.flatMap(({ session }) => [session.plannedDate, getDisplayDate(session)])
			.filter((date) => date !== null);
		const dates = listDisplayDates(fixedSessions.filter((session) => session.hobbyId === hobbyId));
		const previousDate =
			max(dates.filter((date) => date < week.startDate)) ?? addWeeks(week.startDate, -1);
		const nextDate = min(dates.filter((date) => date > week.endDate)) ?? addWeeks(week.endDate, 1);
		return {
			hobbyId,
			dateCount,
			freeDates: difference(availableDates, occupiedDates),
			fixedDates: [previousDate, ...dates.filter((date) => isInRange(date, week)), nextDate],
		};
	}

	const sessionsByHobbyId = [
		...buildIndex(sortBy(sessions, "plannedDate"), ({ hobbyId }) => hobbyId),
	];
	const datesByHobbyId = chooseDates(
		sessionsByHobbyId.map(([hobbyId, { length }]) => buildRequest(hobbyId, length)),
		listDisplayDates(fixedSessions).filter((date) => isInRange(date, week)),
	);
	return sessionsByHobbyId.flatMap(([hobbyId, hobbySessions]) => {
		const dates = datesByHobbyId[hobbyId] ?? [];
		return zipWith(takeRight(hobbySessions, dates.length), dates, (session, date) => ({
			session,
			date,
		}));
	});
}

function listDisplayDates(sessions: Session[]): CalendarDate[] {
	return sessions.flatMap((session) => getDisplayDate(session) ?? []);
}
