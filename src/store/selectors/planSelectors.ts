import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { getMonth, listDates } from "@/domain/calendar/calendarDate";
import {
	type DateRange,
	getWeekRange,
	isInRange,
	listWeekStartDates,
} from "@/domain/calendar/dateRange";
import { isTimeOffDate } from "@/domain/planning/pauses";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { getMissedRange, getMoveRange, getUpcomingRange } from "@/domain/planning/planWindow";
import { getDisplayDate, hasContent, isNotDeleted } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { selectHobbies } from "./hobbySelectors";
import { selectTimeOff, selectWeekEntries } from "./weekSelectors";

/**
 * Returns what the user sees in `range`, by display date and then in the order of the hobbies. A
 * replaced or excused session is left out unless it has content.
 */
export function selectVisibleEntries(state: UserState, range: DateRange): PlanEntry[] {
	const undoneEntries = listWeekStartDates(range)
		.flatMap((weekStartDate) => selectWeekEntries(state, weekStartDate))
		.filter((entry) => entry.state !== "done" && isVisible(entry));
	// A done session can count for any week, so it is looked up by the date of its practice.
	const doneEntries = uniq(listDates(range.startDate, range.endDate).map(getMonth))
		.flatMap((month) => getGroup(state.sessions.byMonth, month))
		.filter((session) => session.status === "done" && isNotDeleted(session))
		.map((session): PlanEntry => ({ session, state: "done" }));
	const hobbyIds = selectHobbies(state).map(({ id }) => id);
	return sortBy(
		[...undoneEntries, ...doneEntries].filter(
			({ session }) =>
				isInRange(getDisplayDate(session), range) && hobbyIds.includes(session.hobbyId),
		),
		({ session }) => getDisplayDate(session),
		({ session }) => hobbyIds.indexOf(session.hobbyId),
		({ session }) => session.id,
	);
}

function isVisible({ session, state }: PlanEntry): boolean {
	return (state !== "replaced" && state !== "excused") || hasContent(session);
}

export function selectSessionsInRange(state: UserState, range: DateRange): Session[] {
	return selectVisibleEntries(state, range).map(({ session }) => session);
}

/** Returns any week's sessions. One outside the stored range is stored when the user acts on it. */
export function selectWeekSessions(state: UserState, weekStartDate: CalendarDate): Session[] {
	return selectSessionsInRange(state, getWeekRange(weekStartDate));
}

/** Returns the next seven days, after yesterday's planned sessions while that day is not over. */
export function selectUpcomingEntries(state: UserState): PlanEntry[] {
	const range = getUpcomingRange(state.today);
	return selectVisibleEntries(state, { ...range, startDate: state.openDate }).filter((entry) =>
		isInRange(getDisplayDate(entry.session), range)
			? entry.state !== "excused"
			: entry.state === "planned",
	);
}

export function selectUpcomingSessions(state: UserState): Session[] {
	return selectUpcomingEntries(state).map(({ session }) => session);
}

/** Returns the upcoming sessions that still need a reminder. */
export function selectRemindableSessions(state: UserState): Session[] {
	return selectUpcomingEntries(state)
		.filter((entry) => entry.state === "planned" && !state.timers[entry.session.id]?.running)
		.map(({ session }) => session);
}

/** Returns the missed sessions of the last seven days, oldest first. */
export function selectMissedSessions(state: UserState): Session[] {
	return selectVisibleEntries(state, getMissedRange(state.today))
		.filter((entry) => entry.state === "missed")
		.map(({ session }) => session);
}

/** Returns today's sessions, after yesterday's planned ones while that day is not over. */
export function selectTodaySessions(state: UserState): Session[] {
	const range = { startDate: state.openDate, endDate: state.today };
	return selectUpcomingSessions(state).filter((session) =>
		isInRange(getDisplayDate(session), range),
	);
}

/** Returns the dates in the move range of `session` without time off or a session of its hobby. */
export function selectMoveDates(state: UserState, session: Session): CalendarDate[] {
	if (session.plannedDate === null) {
		return [];
	}
	const range = getMoveRange(session.plannedDate, state.today);
	const occupiedDates = listWeekStartDates(range)
		.flatMap((weekStartDate) => selectWeekEntries(state, weekStartDate, session.hobbyId))
		.map((entry) => entry.session.plannedDate);
	return listDates(range.startDate, range.endDate).filter(
		(date) => !occupiedDates.includes(date) && !isTimeOffDate(selectTimeOff(state), date),
	);
}
