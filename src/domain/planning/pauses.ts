import { MAX_HISTORY_ENTRY_COUNT } from "@whittle/contract/limits";
import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Pause } from "@whittle/contract/records";
import { addDays, getWeekday } from "../calendar/calendarDate";
import { type DateRange, isInRange } from "../calendar/dateRange";

/** An archived hobby without pauses has been paused since its scheduleStartDate. */
export function listPauses({ archived, pauses = [], scheduleStartDate }: Hobby): Pause[] {
	return archived && pauses.length === 0
		? [{ startDate: scheduleStartDate, endDate: null }]
		: pauses;
}

export function isTimeOffDate(timeOff: readonly DateRange[], date: CalendarDate): boolean {
	return timeOff.some((range) => isInRange(date, range));
}

/** Reports whether the planner may choose `date` for a session that it moves. */
export function isAvailableDate(
	timeOff: readonly DateRange[],
	unavailableWeekdays: readonly Weekday[],
	date: CalendarDate,
): boolean {
	return !unavailableWeekdays.includes(getWeekday(date)) && !isTimeOffDate(timeOff, date);
}

export function isExcusedDate(
	hobby: Hobby,
	timeOff: readonly DateRange[],
	date: CalendarDate,
): boolean {
	return (
		isTimeOffDate(timeOff, date) ||
		listPauses(hobby).some(
			({ startDate, endDate }) => date >= startDate && (endDate === null || date <= endDate),
		)
	);
}

export function startPause(hobby: Hobby, startDate: CalendarDate): Hobby {
	const pauses = [...listPausesBefore(hobby, startDate), { startDate, endDate: null }];
	return { ...hobby, archived: true, pauses: pauses.slice(-MAX_HISTORY_ENTRY_COUNT) };
}

export function endPause(hobby: Hobby, resumeDate: CalendarDate): Hobby {
	return { ...hobby, archived: false, pauses: listPausesBefore(hobby, resumeDate) };
}

/** Returns the pauses, cut off before `date`. */
function listPausesBefore(hobby: Hobby, date: CalendarDate): Pause[] {
	return listPauses(hobby)
		.filter(({ startDate }) => startDate < date)
		.map(({ startDate, endDate }) => ({
			startDate,
			endDate: endDate !== null && endDate < date ? endDate : addDays(date, -1),
		}));
}
