import type { CalendarDate } from "@whittle/contract/primitives";
import times from "lodash/times";
import {
	addDays,
	addWeeks,
	countDaysBetween,
	DAYS_PER_WEEK,
	getWeekEndDate,
	getWeekStartDate,
} from "../calendar/calendarDate";

/** Both ends are included. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export function isInRange(date: CalendarDate | null, { startDate, endDate }: DateRange): boolean {
	return date !== null && date >= startDate && date <= endDate;
}

export function overlapsRange(left: DateRange, right: DateRange): boolean {
	return left.startDate <= right.endDate && left.endDate >= right.startDate;
}

export function getWeekRange(date: CalendarDate): DateRange {
	return { startDate: getWeekStartDate(date), endDate: getWeekEndDate(date) };
}

/** Returns today and the next six days. */
export function getUpcomingRange(today: CalendarDate): DateRange {
	return { startDate: today, endDate: addDays(today, 6) };
}

/** Returns the seven days before today, whose missed sessions Home offers for review. */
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
	const firstWeekStartDate = getWeekStartDate(startDate);
	const weekCount = Math.floor(countDaysBetween(firstWeekStartDate, endDate) / DAYS_PER_WEEK) + 1;
	return times(weekCount, (index) => addWeeks(firstWeekStartDate, index));
}
