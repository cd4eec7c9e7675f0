import type { Weekday } from "@whittle/contract/primitives";
import uniqBy from "lodash/uniqBy";

const BEAM_WIDTH = 64;

/** One set of weekdays that a hobby could take, with its tie-breaking costs. */
export type Candidate = {
	hobbyId: string;
	weekdays: Weekday[];
	movedDayCount: number;
	startDelayDays: number;
};

export type Assignment = {
	candidates: Candidate[];
	/** The session count of each weekday, Monday first. */
	dailyLoads: number[];
	peakLoad: number;
	squaredLoadSum: number;
	movedDayCount: number;
	startDelayDays: number;
};

const EMPTY_ASSIGNMENT: Assignment = {
	candidates: [],
	dailyLoads: [0, 0, 0, 0, 0, 0, 0],
	peakLoad: 0,
	squaredLoadSum: 0,
	movedDayCount: 0,
	startDelayDays: 0,
};

export function compareLoads(left: Assignment, right: Assignment): number {
	return left.peakLoad - right.peakLoad || left.squaredLoadSum - right.squaredLoadSum;
}

function compareAssignments(left: Assignment, right: Assignment): number {
	return (
		compareLoads(left, right) ||
		left.movedDayCount - right.movedDayCount ||
		left.startDelayDays - right.startDelayDays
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
		movedDayCount: assignment.movedDayCount + candidate.movedDayCount,
		startDelayDays: assignment.startDelayDays + candidate.startDelayDays,
	};
}

/**
 * Selects one candidate for each hobby by beam search. Partial assignments with equal daily loads
 * have the same continuations, so only the best of them stays in the beam.
 */
export function searchAssignment(candidatesByHobby: Candidate[][]): Assignment {
	let beam = [EMPTY_ASSIGNMENT];
	for (const candidates of candidatesByHobby) {
		const extensions = beam
			.flatMap((assignment) =>
				candidates.map((candidate) => extendAssignment(assignment, candidate)),
			)
			.sort(compareAssignments);
		beam = uniqBy(extensions, ({ dailyLoads }) => dailyLoads.join()).slice(0, BEAM_WIDTH);
	}
	return beam[0] ?? EMPTY_ASSIGNMENT;
}
