import type { CalendarDate } from "@whittle/contract/primitives";
import { type DateRange, isInRange, mergeRanges } from "@/domain/calendar/dateRange";
import type { UserState } from "../userStore";
import { selectTimeOff } from "./weekSelectors";

/** Returns time off as the user sees it: consecutive dates are one range. */
export function selectTimeOffRanges(state: UserState): DateRange[] {
	return mergeRanges(selectTimeOff(state));
}

export function selectTimeOffRange(state: UserState, date: CalendarDate): DateRange | undefined {
	return selectTimeOffRanges(state).find((range) => isInRange(date, range));
}

/** Returns the ranges that have not ended, and those that overlap `week`. */
export function selectRelevantTimeOff(state: UserState, week: DateRange): DateRange[] {
	return selectTimeOffRanges(state).filter(
		({ startDate, endDate }) =>
			endDate >= state.today || (startDate <= week.endDate && endDate >= week.startDate),
	);
}
