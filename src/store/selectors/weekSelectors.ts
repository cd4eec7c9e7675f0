import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session, TimeOff } from "@whittle/contract/records";
import { weakMapMemoize } from "reselect";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { applyWeekPlan, type PlannedWeek } from "@/domain/planning/applyWeekPlan";
import {
	type ClassifyInput,
	classifySessions,
	countWeekProgress,
	type WeekProgress,
} from "@/domain/planning/classifySessions";
import type { PlanEntry, SessionState } from "@/domain/planning/planEntry";
import { getGoalDate, isNotDeleted } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { selectMatchingHobbies } from "./hobbySelectors";
import { selectRunningTimer } from "./sessionSelectors";

// A week is always read with the planner's changes applied, whether or not they are stored. Each
// result is memoized by its inputs, so a change to one session recalculates one week. The
// arguments that all weeks have in common come first, which keeps the cache's tree small.

const filterTimeOff = weakMapMemoize((timeOff: readonly TimeOff[]) => timeOff.filter(isNotDeleted));

const filterSessions = weakMapMemoize(
	(hobbyId: string | undefined, sessions: readonly Session[]) =>
		hobbyId === undefined ? sessions : sessions.filter((session) => session.hobbyId === hobbyId),
);

const buildPlannedWeek = weakMapMemoize(
	(
		hobbies: readonly Hobby[],
		timeOff: readonly TimeOff[],
		unavailableWeekdays: readonly Weekday[],
		today: CalendarDate,
		movedSessions: readonly Session[],
		storedSessions: readonly Session[],
		weekStartDate: CalendarDate,
	): PlannedWeek =>
		applyWeekPlan({
			sessions: [...storedSessions, ...movedSessions],
			hobbies,
			timeOff,
			unavailableWeekdays,
			weekStartDate,
			today,
		}),
);

const buildClassifyInput = weakMapMemoize(
	(
		{ sessions, hobbies, timeOff }: PlannedWeek,
		today: CalendarDate,
		openDate: CalendarDate,
		runningSessionId: string | undefined,
	): ClassifyInput => ({ sessions, hobbies, timeOff, today, openDate, runningSessionId }),
);

const classifyWeek = weakMapMemoize(classifySessions);

/** Returns the ranges of time off, by startDate. They can overlap. */
export function selectTimeOff(state: UserState): TimeOff[] {
	return filterTimeOff(state.timeOff);
}

export function selectPlannedWeek(
	state: UserState,
	weekStartDate: CalendarDate,
	hobbyId?: string,
): PlannedWeek {
	return buildPlannedWeek(
		selectMatchingHobbies(state, hobbyId),
		selectTimeOff(state),
		state.user.unavailableWeekdays,
		state.today,
		getGroup(state.sessions.movedByWeek, weekStartDate),
		filterSessions(hobbyId, getGroup(state.sessions.byWeek, weekStartDate)),
		weekStartDate,
	);
}

function selectClassifyInput(
	state: UserState,
	weekStartDate: CalendarDate,
	hobbyId?: string,
): ClassifyInput {
	const week = selectPlannedWeek(state, weekStartDate, hobbyId);
	const timer = selectRunningTimer(state);
	const runningSession = timer && week.sessions.find(({ id }) => id === timer.sessionId);
	return buildClassifyInput(week, state.today, state.openDate, runningSession?.id);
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
