import type { CalendarDate } from "@whittle/contract/primitives";
import { type DateRange, isInRange, mergeRanges } from "../calendar/dateRange";

/**
 * Returns the last date of the time off that includes `date`, or null if none does. Ranges that
 * overlap or adjoin count as one.
 */
export function findTimeOffEndDate(
	timeOff: readonly DateRange[],
	date: CalendarDate,
): CalendarDate | null {
	return mergeRanges(timeOff).find((range) => isInRange(date, range))?.endDate ?? null;
}
