import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import min from "lodash/min";
import sortBy from "lodash/sortBy";
import { buildIndex, getGroup } from "@/utils/recordIndex";
import { countDaysBetween, listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { hasContent, isNotDeleted } from "../records";
import { createGeneratedSession } from "./createSession";
import { listEarlierSurpluses } from "./listEarlierSurpluses";
import { isExcusedDate } from "./pauses";
import { findScheduleEntry, getHistoryStartDate, listScheduledDates } from "./schedule";

export type PlanWeekInput = {
	hobbies: readonly Hobby[];
	/** At least the sessions generated for or planned in the week, tombstones included. */
	sessions: readonly Session[];
	weekStartDate: CalendarDate;
	timeOff?: readonly DateRange[];
};

export type PlanChanges = { createdSessions: Session[]; deletedSessionIds: string[] };

type Week = DateRange & { dates: readonly CalendarDate[]; timeOff: readonly DateRange[] };

/**
 * Returns the changes that make one week, past or future, match the schedule histories, the pauses
 * and `timeOff`. It is idempotent, and its result does not depend on the current date.
 */
export function planWeek({
	hobbies,
	sessions,
	weekStartDate,
	timeOff = [],
}: PlanWeekInput): PlanChanges {
	const week = { ...getWeekRange(weekStartDate), dates: listWeekDates(weekStartDate), timeOff };
	const sessionsByHobbyId = buildIndex(sessions, ({ hobbyId }) => hobbyId);
	const changes = hobbies
		.filter((hobby) => isNotDeleted(hobby) && getHistoryStartDate(hobby) <= week.endDate)
		.map((hobby) => planHobbyWeek(hobby, getGroup(sessionsByHobbyId, hobby.id), week));
	return {
		createdSessions: changes.flatMap(({ createdSessions }) => createdSessions),
		deletedSessionIds: changes.flatMap(({ deletedSessionIds }) => deletedSessionIds),
	};
}

/** Reports whether a session holds something of the user's, so that the planner leaves it as it is. */
export function isCustomized(session: Session): boolean {
	if (session.deletedAt !== null) {
		return session.isUserEdited;
	}
	return (
		session.status !== "planned" ||
		session.plannedDate !== session.originalDate ||
		hasContent(session)
	);
}

function planHobbyWeek(hobby: Hobby, sessions: readonly Session[], week: Week): PlanChanges {
	const historyRange = { startDate: getHistoryStartDate(hobby), endDate: week.endDate };
	const weekSessions = sessions.filter(({ originalDate }) => isInRange(originalDate, week));
	const retainedSessions = weekSessions.filter(
		(session) => isCustomized(session) || !isInRange(session.originalDate, historyRange),
	);
	const generatedSessions = weekSessions.filter(
		(session) => isNotDeleted(session) && !retainedSessions.includes(session),
	);
	const expectedDates = listExpectedDates(hobby, sessions, retainedSessions, week).filter(
		(date) => !isExcusedDate(hobby, week.timeOff, date),
	);
	return {
		createdSessions: expectedDates
			.filter((date) => !generatedSessions.some(({ originalDate }) => originalDate === date))
			.map((date) => createGeneratedSession({ hobbyId: hobby.id, date })),
		deletedSessionIds: generatedSessions
			.filter(({ originalDate }) => !expectedDates.some((date) => date === originalDate))
			.map(({ id }) => id),
	};
}

/** Lists the dates that need a generated session beside `retainedSessions`, unless they are excused. */
function listExpectedDates(
	hobby: Hobby,
	sessions: readonly Session[],
	retainedSessions: Session[],
	week: Week,
): CalendarDate[] {
	const scheduledDates = listScheduledDates(hobby, week.dates);
	const retainedDates = retainedSessions.flatMap(({ originalDate }) => originalDate ?? []);
	const movedSessions = sessions.filter(
		(session) => session.plannedDate !== session.originalDate && isNotDeleted(session),
	);
	const findOccupant = (date: CalendarDate): Session | undefined =>
		movedSessions.find(({ plannedDate }) => plannedDate === date);
	const isVacant = (date: CalendarDate): boolean => findOccupant(date) === undefined;
	const unfilledDates = scheduledDates.filter((date) => !retainedDates.includes(date));

	const entry = findScheduleEntry(hobby, week.endDate);
	if (!entry?.perWeek) {
		return unfilledDates.filter(isVacant);
	}
	// A move within the week leaves a vacant date, to which resolveCollisions moves the new session.
	const dates = unfilledDates.filter(
		(date) => isVacant(date) || isInRange(findOccupant(date)?.originalDate ?? null, week),
	);
	const offScheduleDates = retainedDates.filter((date) => !scheduledDates.includes(date));
	const isUnexcused = (date: CalendarDate): boolean => !isExcusedDate(hobby, week.timeOff, date);
	const fixedDates = [
		...retainedDates,
		...dates.filter((date) => date < entry.startDate && isUnexcused(date)),
	];
	// Time off or a pause must not change the date that an off-schedule session counts for.
	const entryDates = dates.filter(
		(date) => date >= entry.startDate && (offScheduleDates.length > 0 || isUnexcused(date)),
	);
	const earlierSurplusCount = Math.max(
		0,
		...listEarlierSurpluses(hobby, week, fixedDates).map(({ sessionCount }) => sessionCount),
	);
	const surplusCount = fixedDates.length - earlierSurplusCount + entryDates.length - entry.perWeek;
	if (surplusCount <= 0) {
		return dates;
	}
	// A session retained from an earlier schedule counts for the scheduled date nearest to it.
	const surplusDates = sortBy(entryDates, isVacant, (date) =>
		min(offScheduleDates.map((other) => Math.abs(countDaysBetween(date, other)))),
	).slice(0, surplusCount);
	return dates.filter((date) => !surplusDates.includes(date));
}
