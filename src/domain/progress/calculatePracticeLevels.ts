import type { CalendarDate } from "@whittle/contract/primitives";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import sortBy from "lodash/sortBy";
import { type DoneSession, sumDurationSec } from "./practice";

export const PRACTICE_LEVELS = ["low", "medium", "high"] as const;
export type PracticeLevel = (typeof PRACTICE_LEVELS)[number];
export type PracticeLevels = Readonly<Record<CalendarDate, PracticeLevel>>;

/** With the maximum as the reference, one very long day would make every other day "low". */
const REFERENCE_QUANTILE = 0.9;
const MIN_MEDIUM_RATIO = 0.45;
const MIN_HIGH_RATIO = 0.85;

/** Rates each practiceDate of `sessions` by its total duration, relative to the other dates. */
export function calculatePracticeLevels(sessions: readonly DoneSession[]): PracticeLevels {
	const totalSecByDate = mapValues(
		groupBy(sessions, "practiceDate"),
		(daySessions) => sumDurationSec(daySessions) ?? 0,
	);
	const sortedTotalsSec = sortBy(Object.values(totalSecByDate));
	const referenceSec =
		sortedTotalsSec[Math.floor(sortedTotalsSec.length * REFERENCE_QUANTILE)] ?? 0;
	return mapValues(totalSecByDate, (totalSec) => getPracticeLevel(totalSec, referenceSec));
}

function getPracticeLevel(totalSec: number, referenceSec: number): PracticeLevel {
	if (totalSec >= referenceSec * MIN_HIGH_RATIO) {
		return "high";
	}
	return totalSec >= referenceSec * MIN_MEDIUM_RATIO ? "medium" : "low";
}
