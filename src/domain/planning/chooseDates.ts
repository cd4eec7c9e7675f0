import type { CalendarDate } from "@whittle/contract/primitives";
import sum from "lodash/sum";
import { listCombinations } from "@/utils/listCombinations";
import { countDaysBetween, getWeekday, WEEKDAYS } from "../calendar/calendarDate";
import {
	type Candidate,
	getWeekdaysByHobbyId,
	NO_COSTS,
	searchAssignment,
} from "./searchAssignment";

export type DateRequest = {
	hobbyId: string;
	dateCount: number;
	/** The dates to choose from, all in one week. */
	freeDates: CalendarDate[];
	/** The dates of the hobby's other sessions, with one before and one after that week. */
	fixedDates: CalendarDate[];
};

/**
 * Returns the dates for each hobby, by id. In order of priority: the most dates, the most even
 * spacing, the lowest load and the earliest dates. `loadDates` has one date for each other session
 * of the week.
 */
export function chooseDates(
	requests: DateRequest[],
	loadDates: CalendarDate[],
): Record<string, CalendarDate[]> {
	const loadWeekdays = loadDates.map(getWeekday);
	const dailyLoads = WEEKDAYS.map(
		(weekday) => loadWeekdays.filter((other) => other === weekday).length,
	);
	const weekdaysByHobbyId = getWeekdaysByHobbyId(
		searchAssignment(requests.map(listCandidates), dailyLoads),
	);
	return Object.fromEntries(
		requests.map(({ hobbyId, freeDates }) => [
			hobbyId,
			freeDates.filter((date) => weekdaysByHobbyId[hobbyId]?.includes(getWeekday(date))),
		]),
	);
}

/** Lists the most evenly spaced choices. */
function listCandidates({ hobbyId, dateCount, freeDates, fixedDates }: DateRequest): Candidate[] {
	const candidates = listCombinations(freeDates, Math.min(dateCount, freeDates.length)).map(
		(dates) => {
			const weekdays = dates.map(getWeekday);
			const squaredGapSum = sumSquaredGaps([...fixedDates, ...dates].sort());
			return { ...NO_COSTS, hobbyId, weekdays, squaredGapSum, delayDays: sum(weekdays) };
		},
	);
	const minSquaredGapSum = Math.min(...candidates.map(({ squaredGapSum }) => squaredGapSum));
	return candidates.filter(({ squaredGapSum }) => squaredGapSum === minSquaredGapSum);
}

function sumSquaredGaps(sortedDates: CalendarDate[]): number {
	return sum(
		sortedDates.map((date, index) => countDaysBetween(sortedDates[index - 1] ?? date, date) ** 2),
	);
}
