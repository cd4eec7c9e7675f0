import type { CalendarDate } from "@whittle/contract/primitives";
import { type CalendarMonth, listMonthCells } from "../calendar/calendarDate";
import { type DateRange, isInRange } from "../calendar/dateRange";
import { isTimeOffDate } from "../planning/pauses";
import type { PracticeLevel, PracticeLevels } from "./calculatePracticeLevels";

export type HeatmapCell = PracticeLevel | "timeOff" | "empty" | "untracked";

type HeatmapData = {
	levels: PracticeLevels;
	timeOff: readonly DateRange[];
	/** From the user's first day to today. A date outside it is "untracked". */
	trackedRange: DateRange;
};

/** Classifies each date of `month`, after one null for each earlier day of its first week. */
export function listHeatmapCells(month: CalendarMonth, data: HeatmapData): (HeatmapCell | null)[] {
	return listMonthCells(month).map((date) => (date === null ? null : classifyDate(date, data)));
}

function classifyDate(
	date: CalendarDate,
	{ levels, timeOff, trackedRange }: HeatmapData,
): HeatmapCell {
	const level = levels[date];
	if (level) {
		return level;
	}
	if (isTimeOffDate(timeOff, date)) {
		return "timeOff";
	}
	return isInRange(date, trackedRange) ? "empty" : "untracked";
}
