import { MAX_HISTORY_ENTRY_COUNT } from "@whittle/contract/limits";
import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, ScheduleEntry } from "@whittle/contract/records";
import isEmpty from "lodash/isEmpty";

/** A hobby without a scheduleHistory has one entry, at scheduleStartDate. */
export function listScheduleEntries(hobby: Hobby): ScheduleEntry[] {
	const { scheduleHistory, scheduleStartDate: startDate, weekdays, perWeek } = hobby;
	return isEmpty(scheduleHistory) ? [{ startDate, weekdays, perWeek }] : scheduleHistory;
}

/** Before this date, the stored sessions are the plan. */
export function getHistoryStartDate(hobby: Hobby): CalendarDate {
	return listScheduleEntries(hobby)[0]?.startDate ?? hobby.scheduleStartDate;
}

export function findScheduleEntry(hobby: Hobby, date: CalendarDate): ScheduleEntry | undefined {
	return listScheduleEntries(hobby).findLast(({ startDate }) => startDate <= date);
}

/** Returns those of `weekDates`, Monday to Sunday, that the history schedules, excused or not. */
export function listScheduledDates(
	hobby: Hobby,
	weekDates: readonly CalendarDate[],
): CalendarDate[] {
	const entries = listScheduleEntries(hobby);
	return weekDates.filter((date, index) =>
		entries
			.findLast(({ startDate }) => startDate <= date)
			?.weekdays.includes((index + 1) as Weekday),
	);
}

/** Returns the history with `weekdays` from `startDate` on, in place of any later entries. */
export function appendScheduleEntry(
	hobby: Hobby,
	startDate: CalendarDate,
	weekdays: Weekday[],
): Hobby {
	const earlierEntries = listScheduleEntries(hobby).filter((entry) => entry.startDate < startDate);
	const entries = [...earlierEntries, { startDate, weekdays, perWeek: hobby.perWeek }];
	return { ...hobby, scheduleHistory: entries.slice(-MAX_HISTORY_ENTRY_COUNT) };
}

export function startSchedule(hobby: Hobby, startDate: CalendarDate, weekdays: Weekday[]): Hobby {
	return {
		...appendScheduleEntry(hobby, startDate, weekdays),
		weekdays,
		scheduleStartDate: startDate,
	};
}
