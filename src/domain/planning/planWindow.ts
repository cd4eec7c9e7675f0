import type { CalendarDate } from "@whittle/contract/primitives";
import uniq from "lodash/uniq";
import {
	addDays,
	addWeeks,
	getWeekEndDate,
	getWeekStartDate,
	listDates,
} from "../calendar/calendarDate";

/** Both ends are included. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export function isInRange(date: CalendarDate | null, { startDate, endDate }: DateRange): boolean {
	return date !== null && date >= startDate && date <= endDate;
}

export function getWeekRange(date: CalendarDate): DateRange {
	return { startDate: getWeekStartDate(date), endDate: getWeekEndDate(date) };
}

/** Returns today and the next six days. */
export function getUpcomingRange(today: CalendarDate): DateRange {
	return { startDate: today, endDate: addDays(today, 6) };
}

/** Returns the seven days before today. */
export function getMissedRange(today: CalendarDate): DateRange {
	return { startDate: addDays(today, -7), endDate: addDays(today, -1) };
}

/** The plan is stored up to next week's Sunday, which always covers the upcoming range. */
export function getStoredRange(today: CalendarDate): DateRange {
	return { startDate: today, endDate: getWeekEndDate(addWeeks(today, 1)) };
}

/** A session moves within the stored range; a later one, within its own week. */
export function getMoveRange(plannedDate: CalendarDate, today: CalendarDate): DateRange {
	const storedRange = getStoredRange(today);
	return plannedDate > storedRange.endDate ? getWeekRange(plannedDate) : storedRange;
}

/** Lists the Monday of each week that overlaps the range. */
export function listWeekStartDates({ startDate, endDate }: DateRange): CalendarDate[] {
	return uniq(listDates(startDate, endDate).map(getWeekStartDate));
}
