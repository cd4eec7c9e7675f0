import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getCalendars } from "expo-localization";
import {
	addDays,
	countDaysBetween,
	DAYS_PER_WEEK,
	getMonth,
	getWeekEndDate,
	getWeekStartDate,
} from "@/domain/calendar/calendarDate";
import { DATE_PATTERNS, type DateFormat } from "./datePatterns";
import { getText } from "./getText";

const REFERENCE_MONDAY = "2024-01-01";

/** A longer range that crosses New Year is ambiguous unless both of its ends have a year. */
const MAX_SHORT_RANGE_DAY_COUNT = 90;

export function formatDate(date: CalendarDate, dateFormat: DateFormat): string {
	return format(parseISO(date), DATE_PATTERNS[dateFormat]);
}

export function formatWeekday(
	weekday: Weekday,
	dateFormat: "weekday" | "shortWeekday" | "weekdayInitial",
): string {
	return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), dateFormat);
}

export function is24HourClock(): boolean {
	return getCalendars()[0].uses24hourClock ?? true;
}

export function formatTime(instant: Date): string {
	return format(instant, is24HourClock() ? "H:mm" : "h:mm a");
}

/** Returns a date such as "Tue 29 Dec", with the year if it is not that of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
	return formatDate(date, isSameYear(date, today) ? "shortDate" : "shortDateWithYear");
}

/** Returns the weekday of a date less than a week from `today`, and otherwise its short date. */
export function formatNearbyDate(
	date: CalendarDate,
	today: CalendarDate,
	weekdayFormat: "weekday" | "shortWeekday",
): string {
	const isNearby = Math.abs(countDaysBetween(today, date)) < DAYS_PER_WEEK;
	return isNearby ? formatDate(date, weekdayFormat) : formatShortDate(date, today);
}

/** Returns "Today", "Tomorrow", "Yesterday" or a date such as "Tue 29 Dec". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
	switch (countDaysBetween(today, date)) {
		case -1:
			return getText("calendar.yesterday");
		case 0:
			return getText("calendar.today");
		case 1:
			return getText("calendar.tomorrow");
		default:
			return formatShortDate(date, today);
	}
}

/** Returns a name such as "This week" or "3 weeks ago". */
export function formatRelativeWeek(weekStartDate: CalendarDate, today: CalendarDate): string {
	const offset = countDaysBetween(getWeekStartDate(today), weekStartDate) / DAYS_PER_WEEK;
	if (offset === 0) {
		return getText("calendar.thisWeek");
	}
	return getText(offset > 0 ? "calendar.futureWeek" : "calendar.pastWeek", {
		count: Math.abs(offset),
	});
}

/** Returns "14 – 23 Jan" or "Jan 14 – 23", with the year of `endDate` if it is not the current one. */
export function formatDateRange(
	{ startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
	today: CalendarDate,
): string {
	function formatEnds(startFormat: DateFormat, endFormat: DateFormat): string {
		return `${formatDate(startDate, startFormat)} – ${formatDate(endDate, endFormat)}`;
	}

	const hasYear = !isSameYear(endDate, today);
	const fullFormat = hasYear ? "dayMonthAndYear" : "dayAndMonth";
	if (startDate === endDate) {
		return formatDate(endDate, fullFormat);
	}
	if (getMonth(startDate) === getMonth(endDate)) {
		return formatEnds("monthRangeStart", hasYear ? "monthRangeEndWithYear" : "monthRangeEnd");
	}
	const isLong = countDaysBetween(startDate, endDate) > MAX_SHORT_RANGE_DAY_COUNT;
	if (isLong && !isSameYear(startDate, endDate)) {
		return formatEnds("dayMonthAndYear", "dayMonthAndYear");
	}
	return formatEnds("dayAndMonth", fullFormat);
}

export function formatWeekRange(weekStartDate: CalendarDate, today: CalendarDate): string {
	return formatDateRange(
		{ startDate: weekStartDate, endDate: getWeekEndDate(weekStartDate) },
		today,
	);
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
	return left.slice(0, 4) === right.slice(0, 4);
}
