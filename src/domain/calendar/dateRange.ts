import type { CalendarDate } from "@whittle/contract/primitives";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import {
	addDays,
	addWeeks,
	countDaysBetween,
	DAYS_PER_WEEK,
	getWeekEndDate,
	getWeekStartDate,
} from "./calendarDate";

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

export function countDays({ startDate, endDate }: DateRange): number {
	return countDaysBetween(startDate, endDate) + 1;
}

/** Lists the Monday of each week that overlaps the range. */
export function listWeekStartDates({ startDate, endDate }: DateRange): CalendarDate[] {
	const firstWeekStartDate = getWeekStartDate(startDate);
	const weekCount = Math.floor(countDaysBetween(firstWeekStartDate, endDate) / DAYS_PER_WEEK) + 1;
	return times(weekCount, (index) => addWeeks(firstWeekStartDate, index));
}

/** Joins the ranges that overlap or are adjacent, and returns the result by startDate. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
	const mergedRanges: DateRange[] = [];
	for (const { startDate, endDate } of sortBy(ranges, "startDate")) {
		const lastRange = mergedRanges.at(-1);
		if (!lastRange || startDate > addDays(lastRange.endDate, 1)) {
			mergedRanges.push({ startDate, endDate });
		} else if (endDate > lastRange.endDate) {
			lastRange.endDate = endDate;
		}
	}
	return mergedRanges;
}
