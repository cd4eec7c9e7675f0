import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { addWeeks, getWeekEndDate } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { isDoneSession, sumDurationSec } from "./practice";

type Difference = {
	/** "previousOnly" and "noPrevious" mean that a week has no known duration, which is not 0. */
	trend: "more" | "less" | "same" | "previousOnly" | "noPrevious";
	/** The absolute difference, or for "previousOnly" the previous week's total. */
	durationSec: number | null;
};

export type WeekComparison = Difference & {
	/** True if the week has days left, so that the previous one counts up to today's weekday. */
	isPartial: boolean;
};

type Input = { sessions: readonly Session[]; weekStartDate: CalendarDate; today: CalendarDate };

/** Compares the practice time of a week with that of the same weekdays of the week before it. */
export function compareWithPreviousWeek({ sessions, weekStartDate, today }: Input): WeekComparison {
	const weekEndDate = getWeekEndDate(weekStartDate);
	const isPartial = today >= weekStartDate && today < weekEndDate;
	const previousRange = {
		startDate: addWeeks(weekStartDate, -1),
		endDate: addWeeks(isPartial ? today : weekEndDate, -1),
	};
	const totalSec = sumPracticeSec(sessions, getWeekRange(weekStartDate));
	return { ...compareTotals(totalSec, sumPracticeSec(sessions, previousRange)), isPartial };
}

function sumPracticeSec(sessions: readonly Session[], range: DateRange): number | null {
	return sumDurationSec(
		sessions.filter(isDoneSession).filter(({ practiceDate }) => isInRange(practiceDate, range)),
	);
}

function compareTotals(totalSec: number | null, previousSec: number | null): Difference {
	if (previousSec === null) {
		return { trend: "noPrevious", durationSec: null };
	}
	if (totalSec === null) {
		return { trend: "previousOnly", durationSec: previousSec };
	}
	// Each total is rounded first, so that the difference matches the two displayed values.
	const differenceMin = Math.round(totalSec / 60) - Math.round(previousSec / 60);
	if (differenceMin === 0) {
		return { trend: "same", durationSec: null };
	}
	return { trend: differenceMin > 0 ? "more" : "less", durationSec: Math.abs(differenceMin) * 60 };
}
