import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import min from "lodash/min";
import union from "lodash/union";
import { addDays, getWeekday, listWeekDates } from "../calendar/calendarDate";
import { isActiveHobby, isNotDeleted } from "../records";
import { chooseDates } from "./chooseDates";
import { isTimeOffDate } from "./pauses";
import { isCustomized } from "./planWeek";
import { type DateRange, getWeekRange, isInRange } from "./planWindow";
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
	const missingCount = Math.max(0, hobby.perWeek - retainedSessions.length);
	const newDates = chooseNewDates(hobby, missingCount, retainedSessions, context);

	const scheduledDates = listScheduledDates(hobby, listWeekDates(week.startDate));
	const pastDates = scheduledDates.filter((date) => date < today);
	const startDate = min([today, ...newDates]) ?? today;
	const dates = union(pastDates, listDates(retainedSessions, "originalDate"), newDates)
		.filter((date) => isInRange(date, { ...week, startDate }))
		.sort();
	if (isEqual(dates, difference(scheduledDates, pastDates))) {
		return hobby;
	}
	const fittedHobby = appendScheduleEntry(hobby, startDate, dates.map(getWeekday));
	return appendScheduleEntry(fittedHobby, addDays(week.endDate, 1), hobby.weekdays);
}

function chooseNewDates(
	hobby: Hobby,
	dateCount: number,
	retainedSessions: Session[],
	{ hobbies, sessions, timeOff, unavailableWeekdays, today }: WeekContext,
): CalendarDate[] {
	const week = getWeekRange(today);
	const weekDates = listWeekDates(week.startDate);
	const isPatternDate = (date: CalendarDate): boolean => hobby.weekdays.includes(getWeekday(date));
	const occupiedDates = listDates(retainedSessions.filter(isNotDeleted), "plannedDate");
	// A session's id derives from its originalDate, so each date can originate only one.
	const unusedDates = difference(weekDates, listDates(retainedSessions, "originalDate"));
	const remainingDates = unusedDates.filter(
		(date) =>
			date >= today && (isPatternDate(date) || !unavailableWeekdays.includes(getWeekday(date))),
	);
	const vacantDates = difference(remainingDates, occupiedDates);
	const patternDates = vacantDates.filter(isPatternDate);

	const request = {
		hobbyId: hobby.id,
		dateCount,
		freeDates:
			patternDates.length >= dateCount
				? patternDates
				: vacantDates.filter((date) => !isTimeOffDate(timeOff, date)),
		fixedDates: [
			addDays(week.startDate, -1),
			...occupiedDates,
			addDays(week.endDate, Math.min(...hobby.weekdays)),
		],
	};
	const loadDates = hobbies
		.filter((other) => other.id !== hobby.id && isActiveHobby(other))
		.flatMap((other) => listScheduledDates(other, weekDates));
	const chosenDates = chooseDates([request], loadDates)[hobby.id];

	// If too few dates are free, a date with an extra session takes one, which that extra replaces.
	const extraSessions = sessions.filter(
		({ hobbyId, plannedDate, status }) =>
			hobbyId === hobby.id && plannedDate === null && status === "done",
	);
	const extraDates = listDates(extraSessions, "practiceDate").filter((date) =>
		unusedDates.includes(date),
	);
	// A session that was moved from a coming date left that one vacant, so its own can originate another.
	const movedDates = listDates(
		retainedSessions.filter(({ originalDate }) =>
			isInRange(originalDate, { ...week, startDate: today }),
		),
		"plannedDate",
	).filter((date) => remainingDates.includes(date));
	return union(chosenDates, extraDates, movedDates, vacantDates).slice(0, dateCount);
}

function isPast(session: Session, today: CalendarDate): boolean {
	return isNotDeleted(session) && session.plannedDate !== null && session.plannedDate < today;
}

function listDates(
	sessions: Session[],
	field: "originalDate" | "plannedDate" | "practiceDate",
): CalendarDate[] {
	return sessions.flatMap((session) => session[field] ?? []);
}
