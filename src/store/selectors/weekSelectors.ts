import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session, TimeOff } from "@whittle/contract/records";
import unionBy from "lodash/unionBy";
import { weakMapMemoize } from "reselect";
import { getWeekStartDate, listWeekDates } from "@/domain/calendar/calendarDate";
import {
	type ClassifyInput,
	classifySessions,
	countWeekProgress,
	type PlanEntry,
	type SessionState,
	type WeekProgress,
} from "@/domain/planning/classifySessions";
import { planWeek } from "@/domain/planning/planWeek";
import { getWeekRange, isInRange } from "@/domain/planning/planWindow";
import { resolveCollisions } from "@/domain/planning/resolveCollisions";
import { getGoalDate, isNotDeleted } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { selectRunningTimer } from "./sessionSelectors";

// A week is always read with the planner's changes applied, whether or not they are stored. Each
// result is memoized by its inputs, so a change to one session recalculates one week.

export type PlannedWeek = {
	/** The sessions that count for the week, without tombstones. */
	sessions: Session[];
	/** The sessions that the planner generated or moved, and that are not stored that way. */
	changedSessions: Session[];
	deletedSessionIds: string[];
};

const filterTimeOff = weakMapMemoize((timeOff: readonly TimeOff[]) => timeOff.filter(isNotDeleted));

const buildPlannedWeek = weakMapMemoize(
	(
		storedSessions: readonly Session[],
		movedSessions: readonly Session[],
		hobbies: readonly Hobby[],
		timeOff: readonly TimeOff[],
		unavailableWeekdays: readonly Weekday[],
		weekStartDate: CalendarDate,
		today: CalendarDate,
	): PlannedWeek => {
		const { createdSessions, deletedSessionIds } = planWeek({
			hobbies,
			sessions: [...storedSessions, ...movedSessions],
			weekStartDate,
			timeOff,
		});
		const hobbyIds = new Set(hobbies.filter(isNotDeleted).map(({ id }) => id));
		const sessions = [...storedSessions, ...createdSessions].filter(
			(session) =>
				isNotDeleted(session) &&
				hobbyIds.has(session.hobbyId) &&
				!deletedSessionIds.includes(session.id),
		);
		if (weekStartDate < getWeekStartDate(today)) {
			return { sessions, changedSessions: createdSessions, deletedSessionIds };
		}
		const dates = listWeekDates(weekStartDate).filter((date) => date >= today);
		const displacedSessions = resolveCollisions({ sessions, dates, timeOff, unavailableWeekdays });
		const week = getWeekRange(weekStartDate);
		return {
			sessions: unionBy(displacedSessions, sessions, "id").filter((session) =>
				isInRange(getGoalDate(session), week),
			),
			changedSessions: unionBy(displacedSessions, createdSessions, "id"),
			deletedSessionIds,
		};
	},
);

const buildClassifyInput = weakMapMemoize(
	(
		sessions: readonly Session[],
		hobbies: readonly Hobby[],
		timeOff: readonly TimeOff[],
		today: CalendarDate,
		openDate: CalendarDate,
		runningSessionId: string | undefined,
		hobbyId: string | undefined,
	): ClassifyInput => ({
		sessions:
			hobbyId === undefined ? sessions : sessions.filter((session) => session.hobbyId === hobbyId),
		hobbies,
		timeOff,
		today,
		openDate,
		runningSessionId,
	}),
);

const classifyWeek = weakMapMemoize(classifySessions);

/** Returns the ranges of time off, by startDate. They can overlap. */
export function selectTimeOff(state: UserState): TimeOff[] {
	return filterTimeOff(state.timeOff);
}

export function selectPlannedWeek(state: UserState, weekStartDate: CalendarDate): PlannedWeek {
	return buildPlannedWeek(
		getGroup(state.sessions.byWeek, weekStartDate),
		getGroup(state.sessions.movedByWeek, weekStartDate),
		state.hobbies,
		selectTimeOff(state),
		state.user.unavailableWeekdays,
		weekStartDate,
		state.today,
	);
}

export function selectClassifyInput(
	state: UserState,
	weekStartDate: CalendarDate,
	hobbyId?: string,
): ClassifyInput {
	const { sessions } = selectPlannedWeek(state, weekStartDate);
	const timer = selectRunningTimer(state);
	const runningSession = timer && sessions.find(({ id }) => id === timer.sessionId);
	const { hobbies, today, openDate } = state;
	return buildClassifyInput(
		sessions,
		hobbies,
		selectTimeOff(state),
		today,
		openDate,
		runningSession?.id,
		hobbyId,
	);
}

/** Returns every session that counts for a week, with its state, for one hobby or for all. */
export function selectWeekEntries(
	state: UserState,
	weekStartDate: CalendarDate,
	hobbyId?: string,
): PlanEntry[] {
	return classifyWeek(selectClassifyInput(state, weekStartDate, hobbyId));
}

export function selectWeekProgress(
	state: UserState,
	hobbyId: string,
	weekStartDate: CalendarDate,
): WeekProgress {
	return countWeekProgress(selectWeekEntries(state, weekStartDate, hobbyId));
}

/** A stored session that the plan no longer has is "excused". */
export function selectSessionState(state: UserState, session: Session): SessionState {
	const date = getGoalDate(session);
	if (session.status === "done" || date === null) {
		return session.status;
	}
	const entries = selectWeekEntries(state, getWeekStartDate(date), session.hobbyId);
	return entries.find((entry) => entry.session.id === session.id)?.state ?? "excused";
}
