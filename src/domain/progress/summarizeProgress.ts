import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import rangeRight from "lodash/rangeRight";
import { addMonths, type CalendarMonth, getMonth } from "../calendar/calendarDate";
import { type DoneSession, isDoneSession, sumDurationSec } from "./practice";

const SUMMARY_MONTH_COUNT = 12;

export type MonthSummary = {
	month: CalendarMonth;
	sessions: DoneSession[];
	durationSec: number | null;
};

export type ProgressSummary = {
	/** Oldest first. */
	months: MonthSummary[];
	totalSec: number | null;
	/** The month with the most time, or null unless at least two months have any. */
	bestMonth: CalendarMonth | null;
};

type Input = { sessions: readonly Session[]; today: CalendarDate };

/** Lists the twelve months that end with the month of `today`, oldest first. */
export function listSummaryMonths(today: CalendarDate): CalendarMonth[] {
	return rangeRight(SUMMARY_MONTH_COUNT).map((offset) => addMonths(getMonth(today), -offset));
}

/** Summarizes the done `sessions` of the last twelve months, by practiceDate. */
export function summarizeProgress({ sessions, today }: Input): ProgressSummary {
	const sessionsByMonth = groupBy(sessions.filter(isDoneSession), ({ practiceDate }) =>
		getMonth(practiceDate),
	);
	const months = listSummaryMonths(today).map((month) => {
		const monthSessions = sessionsByMonth[month] ?? [];
		return { month, sessions: monthSessions, durationSec: sumDurationSec(monthSessions) };
	});
	return { months, totalSec: sumDurationSec(months), bestMonth: findBestMonth(months) };
}

function findBestMonth(months: readonly MonthSummary[]): CalendarMonth | null {
	const timedMonths = months.filter(({ durationSec }) => durationSec !== null);
	const longestMonth = maxBy(timedMonths, "durationSec");
	return longestMonth && timedMonths.length > 1 ? longestMonth.month : null;
}
