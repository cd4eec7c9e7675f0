import type { Weekday } from "@whittle/contract/primitives";
import uniqBy from "lodash/uniqBy";

const BEAM_WIDTH = 64;

/** The tie-breakers after the load, highest priority first. Each is summed over the hobbies. */
type Costs = {
	consecutiveDayCount: number;
	squaredGapSum: number;
	movedDayCount: number;
	delayDays: number;
};

/** One set of weekdays that a hobby could take. */
export type Candidate = Costs & { hobbyId: string; weekdays: Weekday[] };

export type Assignment = Costs & {
	candidates: Candidate[];
	/** The session count of each weekday, Monday first. */
	dailyLoads: number[];
	peakLoad: number;
	squaredLoadSum: number;
};

export const NO_COSTS: Costs = {
	consecutiveDayCount: 0,
	squaredGapSum: 0,
	movedDayCount: 0,
	delayDays: 0,
};

export function compareLoads(left: Assignment, right: Assignment): number {
	return left.peakLoad - right.peakLoad || left.squaredLoadSum - right.squaredLoadSum;
}

export function compareLoadsAndSpacing(left: Assignment, right: Assignment): number {
	return (
		compareLoads(left, right) ||
		left.consecutiveDayCount - right.consecutiveDayCount ||
		left.squaredGapSum - right.squaredGapSum
	);
}

function compareAssignments(left: Assignment, right: Assignment): number {
	return (
		compareLoadsAndSpacing(left, right) ||
		left.movedDayCount - right.movedDayCount ||
		left.delayDays - right.delayDays
	);
}

function extendAssignment(assignment: Assignment, candidate: Candidate): Assignment {
	const dailyLoads = assignment.dailyLoads.map((load, index) =>
		candidate.weekdays.includes((index + 1) as Weekday) ? load + 1 : load,
	);
	return {
		candidates: [...assignment.candidates, candidate],
		dailyLoads,
		peakLoad: Math.max(...dailyLoads),
		squaredLoadSum: dailyLoads.reduce((sum, load) => sum + load * load, 0),
		consecutiveDayCount: assignment.consecutiveDayCount + candidate.consecutiveDayCount,
		squaredGapSum: assignment.squaredGapSum + candidate.squaredGapSum,
		movedDayCount: assignment.movedDayCount + candidate.movedDayCount,
		delayDays: assignment.delayDays + candidate.delayDays,
	};
}

/**
 * Selects one candidate for each hobby by beam search, on top of `dailyLoads`. Partial assignments
 * with equal daily loads have the same continuations, so only the best of them stays in the beam.
 */
export function searchAssignment(
	candidatesByHobby: Candidate[][],
	dailyLoads = [0, 0, 0, 0, 0, 0, 0],
): Assignment {
	const emptyAssignment = {
		...NO_COSTS,
		candidates: [],
		dailyLoads,
		peakLoad: 0,
		squaredLoadSum: 0,
	};
	let beam: Assignment[] = [emptyAssignment];
	for (const candidates of candidatesByHobby) {
		const extensions = beam
			.flatMap((assignment) =>
				candidates.map((candidate) => extendAssignment(assignment, candidate)),
			)
			.sort(compareAssignments);
		beam = uniqBy(extensions, (extension) => extension.dailyLoads.join()).slice(0, BEAM_WIDTH);
	}
	return beam[0] ?? emptyAssignment;
}

export function getWeekdaysByHobbyId({ candidates }: Assignment): Record<string, Weekday[]> {
	return Object.fromEntries(candidates.map(({ hobbyId, weekdays }) => [hobbyId, weekdays]));
}
