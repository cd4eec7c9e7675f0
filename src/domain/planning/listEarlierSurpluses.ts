import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { getWeekday } from "../calendar/calendarDate";
import { type DateRange, isInRange } from "../calendar/dateRange";
import { listScheduleEntries } from "./schedule";

export type Surplus = {
	/** The number of sessions beyond the schedule entry's perWeek. */
	sessionCount: number;
	/** The startDate of the next schedule entry. */
	supersededDate: CalendarDate;
};

/**
 * Lists the surplus of each count that was set in `week` and superseded on a later day of it.
 * `originalDates` has one date for each of the week's sessions.
 */
export function listEarlierSurpluses(
	hobby: Hobby,
	week: DateRange,
	originalDates: readonly CalendarDate[],
): Surplus[] {
	const entries = listScheduleEntries(hobby).filter(({ startDate }) => isInRange(startDate, week));
	return entries.flatMap(({ perWeek, weekdays }, index) => {
		const supersededDate = entries[index + 1]?.startDate;
		if (perWeek === null || supersededDate === undefined) {
			return [];
		}
		const dates = originalDates.filter(
			(date) => date < supersededDate || weekdays.includes(getWeekday(date)),
		);
		return dates.length > perWeek ? { sessionCount: dates.length - perWeek, supersededDate } : [];
	});
}
