import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { memoizeByKey } from "@/utils/memoizeByKey";

export const DAYS_PER_WEEK = 7;
/** The hour of the next morning at which a day is over. */
export const DAY_END_HOUR = 4;
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Returns the date of `instant` in the phone's current time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
	return formatISO(instant, { representation: "date" });
}

/** Returns the earliest date that is not over at `instant`: yesterday's until DAY_END_HOUR. */
export function toOpenDate(instant: Date): CalendarDate {
	const date = toCalendarDate(instant);
	return instant.getHours() < DAY_END_HOUR ? addDays(date, -1) : date;
}

// A date-only string parses as UTC midnight, so this arithmetic is independent of the time zone.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
	return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
	return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getWeekday(date: CalendarDate): Weekday {
	return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
	return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Memoized, because indexing a history calls it for every session. */
export const getWeekStartDate: (date: CalendarDate) => CalendarDate = memoizeByKey((date) =>
	addDays(date, 1 - getWeekday(date)),
);

export function getWeekEndDate(date: CalendarDate): CalendarDate {
	return addDays(date, DAYS_PER_WEEK - getWeekday(date));
}

export function getMonth(date: CalendarDate): CalendarMonth {
	return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
	const firstDay = new Date(`${month}-01`);
	firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
	return getMonth(firstDay.toISOString());
}

/** Lists the dates of `month`, after one null for each earlier day of its first week. */
export function listMonthCells(month: CalendarMonth): (CalendarDate | null)[] {
	const startDate = `${month}-01`;
	const endDate = addDays(`${addMonths(month, 1)}-01`, -1);
	return [...Array<null>(getWeekday(startDate) - 1).fill(null), ...listDates(startDate, endDate)];
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
	const length = countDaysBetween(startDate, endDate) + 1;
	return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Memoized, because a streak reads each past week once for each hobby. */
export const listWeekDates: (weekStartDate: CalendarDate) => readonly CalendarDate[] = memoizeByKey(
	(weekStartDate) => WEEKDAYS.map((weekday) => addDays(weekStartDate, weekday - 1)),
);
