import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import { DAYS_PER_WEEK, listWeekDates } from "../calendar/calendarDate";
import type { DateRange } from "../calendar/dateRange";
import { isExcusedDate } from "../planning/pauses";
import { listScheduledDates } from "../planning/schedule";
import { isNotDeleted } from "../records";

type StoredWeek = {
	hobbies: readonly Hobby[];
	timeOff: readonly DateRange[];
	weekStartDate: CalendarDate;
	/** The stored sessions of `hobbies` that count for the week. */
	sessions: readonly Session[];
};

/**
 * Counts the completed days of a past week without planning it, which is several times faster.
 * Returns null if the stored sessions leave open whether another day is missed or replaced.
 */
export function countCompletedDays(week: StoredWeek): number | null {
	const sessions = week.sessions.filter(isNotDeleted);
	const doneSessions = sessions.filter(({ status }) => status === "done");
	const completedDates = new Set(
		doneSessions.filter(isScheduled).map(({ plannedDate }) => plannedDate),
	);
	if (completedDates.size === DAYS_PER_WEEK) {
		return DAYS_PER_WEEK;
	}
	// A done unscheduled session can replace a skipped one.
	const isNeutral = ({ status }: Session): boolean =>
		status === "skipped" && doneSessions.every(isScheduled);
	const otherSessions = sessions.filter(
		(session) => isScheduled(session) && !completedDates.has(session.plannedDate),
	);
	const areOtherDaysNeutral =
		otherSessions.every(isNeutral) &&
		week.hobbies.every((hobby) => isScheduleStored(hobby, sessions, week));
	return areOtherDaysNeutral ? completedDates.size : null;
}

function isScheduled({ plannedDate }: Session): boolean {
	return plannedDate !== null;
}

/** Reports whether the planner would generate no session of `hobby` in addition to `sessions`. */
function isScheduleStored(hobby: Hobby, sessions: Session[], week: StoredWeek): boolean {
	const isStored = (date: CalendarDate): boolean =>
		sessions.some(({ originalDate, hobbyId }) => originalDate === date && hobbyId === hobby.id);
	return listScheduledDates(hobby, listWeekDates(week.weekStartDate)).every(
		(date) => isStored(date) || isExcusedDate(hobby, week.timeOff, date),
	);
}
