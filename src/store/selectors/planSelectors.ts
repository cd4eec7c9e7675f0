import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { listDates } from "@/domain/calendar/calendarDate";
import { type PlanChanges, planWeek } from "@/domain/planning/planWeek";
import {
	getMissedRange,
	getMoveRange,
	getUpcomingRange,
	getWeekRange,
	listWeekStartDates,
} from "@/domain/planning/planWindow";
import { isMissedSession } from "@/domain/records";
import type { StoredSession } from "../storedRecords";
import { querySessions } from "../tables/sessionTable";
import type { UserState } from "../userStore";
import { selectSessionsInRange } from "./sessionSelectors";

type PlanState = Pick<UserState, "hobbies" | "sessions" | "today">;

/** A computed session gets its real updatedAt from the edit that stores it. */
const COMPUTED_SESSION_TIME = new Date(0);

export function selectUpcomingSessions(state: PlanState): StoredSession[] {
	return selectSessionsInRange(state, getUpcomingRange(state.today));
}

export function selectMissedSessions(state: PlanState): StoredSession[] {
	return selectSessionsInRange(state, getMissedRange(state.today)).filter((session) =>
		isMissedSession(session, state.today),
	);
}

export function selectTodaySessions(state: PlanState): StoredSession[] {
	return selectSessionsInRange(state, { startDate: state.today, endDate: state.today });
}

export function selectIsPlannedToday(state: PlanState, hobbyId: string): boolean {
	return selectTodaySessions(state).some(
		(session) => session.hobbyId === hobbyId && session.plannedDate !== null,
	);
}

export function selectPlanChanges(
	state: PlanState,
	weekStartDate: CalendarDate,
	now: Date,
): PlanChanges {
	const sessions = querySessions(state.sessions, getWeekRange(weekStartDate));
	return planWeek({ hobbies: state.hobbies, sessions, weekStartDate, today: state.today, now });
}

/**
 * Returns any week's sessions: the stored ones, and those that the planner will generate. The
 * computed ones are new objects on each call.
 */
export function selectWeekSessions(state: PlanState, weekStartDate: CalendarDate): Session[] {
	const { createdSessions, deletedSessionIds } = selectPlanChanges(
		state,
		weekStartDate,
		COMPUTED_SESSION_TIME,
	);
	const storedSessions = selectSessionsInRange(state, getWeekRange(weekStartDate));
	return [
		...storedSessions.filter(({ id }) => !deletedSessionIds.includes(id)),
		...createdSessions,
	];
}

/** Returns the dates in the move range of `session` that hold no session of its hobby. */
export function selectMoveDates(state: PlanState, session: Session): CalendarDate[] {
	if (session.plannedDate === null) {
		return [];
	}
	const range = getMoveRange(session.plannedDate, state.today);
	const occupiedDates = listWeekStartDates(range)
		.flatMap((weekStartDate) => selectWeekSessions(state, weekStartDate))
		.filter(({ hobbyId }) => hobbyId === session.hobbyId)
		.map(({ plannedDate }) => plannedDate);
	return listDates(range.startDate, range.endDate).filter((date) => !occupiedDates.includes(date));
}
