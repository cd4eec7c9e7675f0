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
import type { en } from "./en";
import { getText } from "./getText";

type DateFormat = keyof typeof en.dateFormats;

const REFERENCE_MONDAY = "2024-01-01";

export function formatDate(date: CalendarDate, dateFormat: DateFormat): string {
	return format(parseISO(date), getText(`dateFormats.${dateFormat}`));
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
	return format(instant, getText(is24HourClock() ? "dateFormats.time24" : "dateFormats.time12"));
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
			return formatDate(date, isSameYear(date, today) ? "shortDate" : "shortDateWithYear");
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

/** Returns a range such as "11 – 17 Jan", with the year if it is not the current one. */
export function formatWeekRange(weekStartDate: CalendarDate, today: CalendarDate): string {
	const endDate = getWeekEndDate(weekStartDate);
	const startFormat = getMonth(weekStartDate) === getMonth(endDate) ? "day" : "dayAndMonth";
	const endFormat = isSameYear(endDate, today) ? "dayAndMonth" : "dayMonthAndYear";
	return `${formatDate(weekStartDate, startFormat)} – ${formatDate(endDate, endFormat)}`;
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
	return left.slice(0, 4) === right.slice(0, 4);
}
