import type { CalendarDate } from "@whittle/contract/primitives";
import { addDays } from "../calendar/calendarDate";
import { type DateRange, isInRange } from "./planWindow";

/**
 * Returns the last date of the time off that includes `date`, or null if none does. Ranges that
 * overlap or adjoin count as one.
 */
export function findTimeOffEndDate(
	timeOff: readonly DateRange[],
	date: CalendarDate,
): CalendarDate | null {
	const range = timeOff.find((candidate) => isInRange(date, candidate));
	if (!range) {
		return null;
	}
	return findTimeOffEndDate(timeOff, addDays(range.endDate, 1)) ?? range.endDate;
}
