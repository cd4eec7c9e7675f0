import type { Hobby } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import type { DateRange } from "@/domain/planning/planWindow";
import type { Move } from "@/domain/planning/proposeMoves";
import type { UserState } from "../userStore";
import { selectAbsence } from "./absenceSelectors";
import { attachHobbies, type HobbyEntry } from "./entrySelectors";
import { selectHobby } from "./hobbySelectors";
import { selectMissedSessions } from "./planSelectors";
import { selectReplanMoves } from "./replanSelectors";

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

export function selectMissedEntries(state: UserState): HobbyEntry[] {
	return attachHobbies(
		state,
		selectMissedSessions(state).map((session) => ({ session, state: "missed" })),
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
