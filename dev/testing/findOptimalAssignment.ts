import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { sortBy, sum, sumBy, uniqBy } from "lodash";
import { listEvenPatterns } from "@/domain/planning/listEvenPatterns";

const EMPTY_WEEK = { loads: [0, 0, 0, 0, 0, 0, 0], consecutiveDayCount: 0, squaredGapSum: 0 };
const SPACING_FIELDS = ["consecutiveDayCount", "squaredGapSum"];

function addWeekdays(week: typeof EMPTY_WEEK, weekdays: number[]) {
	const gaps = weekdays.map((weekday, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - weekday);
	return {
		loads: week.loads.map((load, index) => load + Number(weekdays.includes(index + 1))),
		consecutiveDayCount: week.consecutiveDayCount + gaps.filter((gap) => gap === 1).length,
		squaredGapSum: week.squaredGapSum + sumBy(gaps, (gap) => gap ** 2),
	};
}

function summarizeWeek({ loads, ...spacing }: typeof EMPTY_WEEK) {
	return {
		peakLoad: Math.max(...loads),
		squaredLoadSum: sum(loads.map((load) => load ** 2)),
		...spacing,
	};
}

export function calculateAssignmentCost(weekdaysByHobby: Weekday[][]) {
	return summarizeWeek(weekdaysByHobby.reduce(addWeekdays, EMPTY_WEEK));
}

/** The reference for assignWeekdays: it keeps the best spacing of every reachable set of loads. */
export function findOptimalAssignment(
	hobbies: readonly Hobby[],
	unavailableWeekdays: Weekday[] = [],
) {
	let weeks = [EMPTY_WEEK];
	for (const { perWeek, weekdays } of hobbies) {
		const patterns = perWeek === null ? [weekdays] : listEvenPatterns(perWeek, unavailableWeekdays);
		const extendedWeeks = weeks.flatMap((week) =>
			patterns.map((pattern) => addWeekdays(week, pattern)),
		);
		weeks = uniqBy(sortBy(extendedWeeks, SPACING_FIELDS), ({ loads }) => String(loads));
	}
	return sortBy(weeks.map(summarizeWeek), "peakLoad", "squaredLoadSum", ...SPACING_FIELDS)[0];
}
