import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { sortBy, sum, uniqBy } from "lodash";
import { listEvenPatterns } from "@/domain/planning/listEvenPatterns";

const EMPTY_WEEK = [0, 0, 0, 0, 0, 0, 0];

function addWeekdays(loads: number[], weekdays: number[]) {
	return loads.map((load, index) => load + Number(weekdays.includes(index + 1)));
}

function summarizeLoads(loads: number[]) {
	return { peak: Math.max(...loads), squaredSum: sum(loads.map((load) => load ** 2)) };
}

export function measureLoad(weekdaysByHobby: Weekday[][]) {
	return summarizeLoads(weekdaysByHobby.reduce(addWeekdays, EMPTY_WEEK));
}

/** The reference for assignWeekdays: it enumerates every reachable week and prunes none. */
export function findOptimalLoad(hobbies: readonly Hobby[]) {
	let weeks = [EMPTY_WEEK];
	for (const { perWeek, weekdays } of hobbies) {
		const patterns = perWeek === null ? [weekdays] : listEvenPatterns(perWeek);
		weeks = uniqBy(
			weeks.flatMap((loads) => patterns.map((pattern) => addWeekdays(loads, pattern))),
			String,
		);
	}
	return sortBy(weeks.map(summarizeLoads), "peak", "squaredSum")[0];
}
