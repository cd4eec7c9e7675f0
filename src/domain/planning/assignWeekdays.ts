import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { DAYS_PER_WEEK, getWeekday } from "../calendar/calendarDate";
import { isActiveHobby } from "../records";
import { countDaysUntil, listEvenPatterns, listWeekdayGaps } from "./listEvenPatterns";
import {
	type Candidate,
	compareLoads,
	compareLoadsAndSpacing,
	getWeekdaysByHobbyId,
	NO_COSTS,
	searchAssignment,
} from "./searchAssignment";

export type AssignInput = {
	hobbies: readonly Hobby[];
	today: CalendarDate;
	unavailableWeekdays?: readonly Weekday[];
	/** What must improve for a hobby that already has valid weekdays to move. */
	moveCondition?: "load" | "loadOrSpacing";
};

/**
 * Returns the weekdays of every active hobby, by id. Count hobbies get even patterns with, in order
 * of priority, the lowest load, the best spacing, the fewest moved days and the earliest start.
 */
export function assignWeekdays({
	hobbies,
	today,
	unavailableWeekdays = [],
	moveCondition = "loadOrSpacing",
}: AssignInput): Record<string, Weekday[]> {
	const availableDayCount = DAYS_PER_WEEK - unavailableWeekdays.length;
	const candidatesByHobby = sortBy(
		hobbies.filter(isActiveHobby),
		(hobby) => getSearchRank(hobby, availableDayCount),
		"id",
	).map((hobby) => listCandidates(hobby, unavailableWeekdays, getWeekday(today)));

	const stable = searchAssignment(candidatesByHobby.map(excludeMoves));
	const unconstrained = searchAssignment(candidatesByHobby);
	const compare = moveCondition === "load" ? compareLoads : compareLoadsAndSpacing;
	return getWeekdaysByHobbyId(compare(unconstrained, stable) < 0 ? unconstrained : stable);
}

/**
 * Hobbies with little choice come first, so the search sees their load. Counts near 1 or near
 * `availableDayCount` come last, because they can level any single day.
 */
function getSearchRank({ perWeek }: Hobby, availableDayCount: number): number {
	return perWeek === null || perWeek >= availableDayCount
		? -1
		: Math.abs(perWeek - availableDayCount / 2);
}

function listCandidates(
	hobby: Hobby,
	unavailableWeekdays: readonly Weekday[],
	currentWeekday: Weekday,
): Candidate[] {
	if (hobby.scheduleMode === "weekdays") {
		return [{ ...NO_COSTS, hobbyId: hobby.id, weekdays: hobby.weekdays }];
	}
	const patterns = listEvenPatterns(hobby.perWeek, unavailableWeekdays);
	const isAssigned = patterns.some((weekdays) => isEqual(weekdays, hobby.weekdays));
	return patterns.map((weekdays) => {
		const gaps = listWeekdayGaps(weekdays);
		const delays = weekdays.map((weekday) => countDaysUntil(currentWeekday, weekday));
		return {
			hobbyId: hobby.id,
			weekdays,
			consecutiveDayCount: gaps.filter((gap) => gap === 1).length,
			squaredGapSum: sumBy(gaps, (gap) => gap ** 2),
			movedDayCount: difference(hobby.weekdays, weekdays).length,
			delayDays: isAssigned ? 0 : Math.min(...delays),
		};
	});
}

/** A hobby whose weekdays are no longer a candidate has to move. */
function excludeMoves(candidates: Candidate[]): Candidate[] {
	const unmovedCandidates = candidates.filter(({ movedDayCount }) => movedDayCount === 0);
	return unmovedCandidates.length > 0 ? unmovedCandidates : candidates;
}
