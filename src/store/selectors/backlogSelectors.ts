import type { Hobby } from "@whittle/contract/records";
import max from "lodash/max";
import sortBy from "lodash/sortBy";
import { addDays, getWeekStartDate } from "@/domain/calendar/calendarDate";
import type { DateRange } from "@/domain/calendar/dateRange";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { getMissedRange } from "@/domain/planning/planWindow";
import type { Move } from "@/domain/planning/proposeMoves";
import type { UserState } from "../userStore";
import { selectAbsence, selectLastPracticeDate } from "./absenceSelectors";
import { attachHobbies, type HobbyEntry } from "./entrySelectors";
import { selectHobby } from "./hobbySelectors";
import { selectMissedSessions, selectVisibleEntries } from "./planSelectors";
import { selectReplanMoves } from "./replanSelectors";

/** Time off is the way to clear a longer absence. */
const MAX_REVIEW_AGE_DAYS = 28;

export type HobbyMove = Move & { hobby: Hobby };

/** The recently missed sessions, and what Home proposes for them. */
export type Backlog = {
	missedCount: number;
	absence: DateRange | null;
	/** By destination date. */
	moves: HobbyMove[];
	/** True if a missed session of this week has no move. */
	isReplanPartial: boolean;
};

/** Returns the last seven days' missed sessions, after the earlier ones since the last practice. */
export function selectMissedEntries(state: UserState): HobbyEntry[] {
	const recentEntries = selectMissedSessions(state).map((session): PlanEntry => ({
		session,
		state: "missed",
	}));
	return attachHobbies(state, [...selectEarlierMisses(state), ...recentEntries]);
}

function selectEarlierMisses(state: UserState): PlanEntry[] {
	const endDate = addDays(getMissedRange(state.today).startDate, -1);
	const earliestDate = addDays(state.today, -MAX_REVIEW_AGE_DAYS);
	const startDate = max([earliestDate, selectLastPracticeDate(state, endDate)]) ?? earliestDate;
	return selectVisibleEntries(state, { startDate, endDate }).filter(
		(entry) => entry.state === "missed",
	);
}

export function selectBacklog(state: UserState): Backlog {
	const missedEntries = selectMissedEntries(state);
	const weekEntries = missedEntries.filter(({ date }) => date >= getWeekStartDate(state.today));
	const moves = selectReplanMoves(state).flatMap((move) => {
		const hobby = selectHobby(state, move.session.hobbyId);
		return hobby ? [{ ...move, hobby }] : [];
	});
	return {
		missedCount: missedEntries.length,
		absence: selectAbsence(state),
		moves: sortBy(moves, "date"),
		isReplanPartial: moves.length < weekEntries.length,
	};
}
