import type { CalendarDate } from "@whittle/contract/primitives";
import type { DateRange } from "@/domain/calendar/dateRange";

export type RangeSelection = {
	range: DateRange;
	/** True once both ends are chosen, so that the next date starts a new range. */
	isComplete: boolean;
};

/** Returns the selection after a tap on `date`. A date before the start moves the start. */
export function updateSelection(
	selection: RangeSelection | null,
	date: CalendarDate,
): RangeSelection {
	if (!selection || selection.isComplete) {
		return { range: { startDate: date, endDate: date }, isComplete: false };
	}
	const { startDate, endDate } = selection.range;
	const range = date < startDate ? { startDate: date, endDate } : { startDate, endDate: date };
	return { range, isComplete: true };
}
