import sortBy from "lodash/sortBy";
import { addDays } from "../calendar/calendarDate";
import type { DateRange } from "./planWindow";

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
