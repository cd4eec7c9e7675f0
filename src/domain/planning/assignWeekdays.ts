import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { DAYS_PER_WEEK, getWeekday } from "../calendar/calendarDate";
import { isActiveHobby } from "../records";
import { countDaysUntil, listEvenPatterns } from "./listEvenPatterns";
import { type Candidate, compareLoads, searchAssignment } from "./searchAssignment";

type Input = { hobbies: readonly Hobby[]; today: CalendarDate };

/**
 * Returns the weekdays of every active hobby, by id. Count hobbies get evenly spaced days with, in
 * order of priority, the lowest load, the fewest moved days and the earliest first session.
 */
export function assignWeekdays({ hobbies, today }: Input): Record<string, Weekday[]> {
	const candidatesByHobby = sortBy(hobbies.filter(isActiveHobby), getSearchRank, "id").map(
		(hobby) => listCandidates(hobby, getWeekday(today)),
	);
	const stable = searchAssignment(candidatesByHobby.map(excludeMoves));
	const unconstrained = searchAssignment(candidatesByHobby);
	const { candidates } = compareLoads(unconstrained, stable) < 0 ? unconstrained : stable;
	return Object.fromEntries(candidates.map(({ hobbyId, weekdays }) => [hobbyId, weekdays]));
}

/**
 * Pinned hobbies come first, so the search sees their load. Counts of 1 and 6 come last, because
 * they can level any single day.
 */
function getSearchRank({ scheduleMode, perWeek }: Hobby): number {
	return scheduleMode === "count" && perWeek !== null ? Math.abs(perWeek - DAYS_PER_WEEK / 2) : 0;
}

function listCandidates(hobby: Hobby, currentWeekday: Weekday): Candidate[] {
	const unchanged = {
		hobbyId: hobby.id,
		weekdays: hobby.weekdays,
		movedDayCount: 0,
		startDelayDays: 0,
	};
	if (hobby.scheduleMode === "weekdays") {
		return [unchanged];
	}

	const patterns = listEvenPatterns(hobby.perWeek);
	const countMovedDays = (weekdays: Weekday[]): number =>
		difference(weekdays, hobby.weekdays).length;
	const isAssigned =
		hobby.weekdays.length === hobby.perWeek &&
		patterns.some((weekdays) => countMovedDays(weekdays) === 0);
	if (isAssigned) {
		return patterns.map((weekdays) => ({
			...unchanged,
			weekdays,
			movedDayCount: countMovedDays(weekdays),
		}));
	}
	return patterns.map((weekdays) => ({
		...unchanged,
		weekdays,
		startDelayDays: Math.min(...weekdays.map((weekday) => countDaysUntil(currentWeekday, weekday))),
	}));
}

function excludeMoves(candidates: Candidate[]): Candidate[] {
	return candidates.filter((candidate) => candidate.movedDayCount === 0);
}
