import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import difference from "lodash/difference";
import intersection from "lodash/intersection";
import isEqual from "lodash/isEqual";
import min from "lodash/min";
import union from "lodash/union";
import { addDays, getWeekday, listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { isActiveHobby, isNotDeleted } from "../records";
import { chooseDates, type DateRequest } from "./chooseDates";
import { classifySessions } from "./classifySessions";
import { isExcusedDate, isTimeOffDate } from "./pauses";
import { isCustomized } from "./planWeek";
import { appendScheduleEntry, listScheduledDates } from "./schedule";

export type WeekContext = {
	hobbies: readonly Hobby[];
	/** The current week's sessions, tombstones included. */
	sessions: readonly Session[];
	timeOff: readonly DateRange[];
	unavailableWeekdays: readonly Weekday[];
	today: CalendarDate;
};

/**
 * For a count hobby whose schedule restarts today: plans its count, less the sessions that the week
 * retains, on the remaining days. If those differ from its weekdays, they get an entry of their own.
 */
export function fitCurrentWeek(hobby: Hobby, context: WeekContext): Hobby {
	const { sessions, today } = context;
	if (hobby.perWeek === null || hobby.archived) {
		return hobby;
	}
	const week = getWeekRange(today);
	const retainedSessions = sessions
		.filter(({ hobbyId }) => hobbyId === hobby.id)
		.filter(
			({ originalDate, plannedDate }) =>
				isInRange(originalDate, week) || isInRange(plannedDate, week),
		)
		.filter((session) => isCustomized(session) || isPast(session, today));
	const sessionCount =
		retainedSessions.length - countSurplusMisses(hobby, retainedSessions, context);
	const missingCount = Math.max(0, hobby.perWeek - sessionCount);
	const newDates = chooseNewDates(hobby, missingCount, retainedSessions, context);
	const scheduledDates = listScheduledDates(hobby, listWeekDates(week.startDate));
	const pastDates = scheduledDates.filter((date) => date < today);
	const startDate = min([today, ...newDates]) ?? today;
	const dates = union(pastDates, listSessionDates(retainedSessions, "originalDate"), newDates)
		.filter((date) => isInRange(date, { ...week, startDate }))
		.sort();
	if (isEqual(dates, difference(scheduledDates, pastDates))) {
		return hobby;
	}
	const fittedHobby = appendScheduleEntry(hobby, startDate, dates.map(getWeekday));
	return appendScheduleEntry(fittedHobby, addDays(week.endDate, 1), hobby.weekdays);
}

/** Counts the misses that are excused by a lowered count, and not by their dates. */
function countSurplusMisses(hobby: Hobby, sessions: Session[], context: WeekContext): number {
	const excusedSessions = classifySessions({ ...context, sessions })
		.filter(({ state }) => state === "excused")
		.map(({ session }) => session);
	return listSessionDates(excusedSessions, "plannedDate").filter(
		(date) => !isExcusedDate(hobby, context.timeOff, date),
	).length;
}

/** Returns the originalDates of up to `dateCount` new sessions. */
function chooseNewDates(
	hobby: Hobby,
	dateCount: number,
	retainedSessions: Session[],
	context: WeekContext,
): CalendarDate[] {
	const { timeOff, unavailableWeekdays, today } = context;
	const week = getWeekRange(today);
	const isPatternDate = (date: CalendarDate): boolean => hobby.weekdays.includes(getWeekday(date));
	// A session's id derives from its originalDate, so each date can originate only one.
	const unusedDates = difference(
		listWeekDates(week.startDate),
		listSessionDates(retainedSessions, "originalDate"),
	);
	const remainingDates = difference(unusedDates, listReplacingExtraDates(hobby, context)).filter(
		(date) =>
			date >= today && (isPatternDate(date) || !unavailableWeekdays.includes(getWeekday(date))),
	);
	const fixedDates = listSessionDates(retainedSessions.filter(isNotDeleted), "plannedDate");
	const vacantDates = difference(remainingDates, fixedDates);
	const patternDates = vacantDates.filter(isPatternDate);
	const freeDates =
		patternDates.length >= dateCount
			? patternDates
			: vacantDates.filter((date) => !isTimeOffDate(timeOff, date));
	const comingSessions = retainedSessions.filter(({ originalDate }) =>
		isInRange(originalDate, { ...week, startDate: today }),
	);

	const datesByPriority = union(
		chooseEvenDates(hobby, { dateCount, freeDates, fixedDates }, context),
		// The extra session of such a date replaces the new one.
		intersection(listSpareExtraDates(hobby, retainedSessions, context), unusedDates),
		// A session that was moved onto such a date left its own vacant, for resolveCollisions to fill.
		intersection(listSessionDates(comingSessions, "plannedDate"), remainingDates),
		// A date in time off gets its session if the time off is removed.
		vacantDates,
	);
	return datesByPriority.slice(0, dateCount);
}

/** Spaces the dates between last Sunday and next week's first session, around the other hobbies. */
function chooseEvenDates(
	hobby: Hobby,
	request: Omit<DateRequest, "hobbyId">,
	{ hobbies, today }: WeekContext,
): CalendarDate[] {
	const { startDate, endDate } = getWeekRange(today);
	const nextSessionDate = addDays(endDate, Math.min(...hobby.weekdays));
	const fixedDates = [addDays(startDate, -1), ...request.fixedDates, nextSessionDate];
	const loadDates = hobbies
		.filter((other) => other.id !== hobby.id && isActiveHobby(other))
		.flatMap((other) => listScheduledDates(other, listWeekDates(startDate)));
	return chooseDates([{ ...request, hobbyId: hobby.id, fixedDates }], loadDates)[hobby.id] ?? [];
}

/** Lists the dates of the hobby's done extra sessions that replace none of `retainedSessions`. */
function listSpareExtraDates(
	hobby: Hobby,
	retainedSessions: Session[],
	context: WeekContext,
): CalendarDate[] {
	const extraSessions = context.sessions.filter(
		({ hobbyId, plannedDate, status }) =>
			hobbyId === hobby.id && plannedDate === null && status === "done",
	);
	const usedSessions = classifySessions({
		...context,
		sessions: [...retainedSessions, ...extraSessions],
	}).flatMap(({ replacedBy }) => replacedBy ?? []);
	return listSessionDates(difference(extraSessions, usedSessions), "practiceDate");
}

/**
 * Lists the dates of the hobby's extra sessions that replace a past session. Such an extra session
 * would replace a new session of its own date instead, and the past one would be missed again.
 */
function listReplacingExtraDates(hobby: Hobby, context: WeekContext): CalendarDate[] {
	const sessions = context.sessions.filter(({ hobbyId }) => hobbyId === hobby.id);
	return classifySessions({ ...context, sessions })
		.filter(({ session }) => isPast(session, context.today))
		.flatMap(({ replacedBy }) => replacedBy?.practiceDate ?? []);
}

function isPast(session: Session, today: CalendarDate): boolean {
	return isNotDeleted(session) && session.plannedDate !== null && session.plannedDate < today;
}

function listSessionDates(
	sessions: Session[],
	field: "originalDate" | "plannedDate" | "practiceDate",
): CalendarDate[] {
	return sessions.flatMap((session) => session[field] ?? []);
}
