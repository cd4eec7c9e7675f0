import type { CalendarDate } from "@whittle/contract/primitives";
import { addDays, addWeeks, getWeekEndDate } from "../calendar/calendarDate";
import { type DateRange, getWeekRange } from "../calendar/dateRange";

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
