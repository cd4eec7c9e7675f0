import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import partition from "lodash/partition";
import unionBy from "lodash/unionBy";
import { addWeeks, getWeekday, getWeekStartDate, listWeekDates } from "../calendar/calendarDate";
import { getWeekRange, isInRange } from "../calendar/dateRange";
import { hasContent, isActiveHobby, isNotDeleted } from "../records";
import { type AssignInput, assignWeekdays } from "./assignWeekdays";
import { fitCurrentWeek, type WeekContext } from "./fitCurrentWeek";
import { isExcusedDate } from "./pauses";
import { isCustomized } from "./planWeek";
import {
	appendScheduleEntry,
	getHistoryStartDate,
	listScheduledDates,
	listScheduleEntries,
	startSchedule,
} from "./schedule";

export type RescheduleInput = WeekContext &
	Pick<AssignInput, "moveCondition"> & {
		/** The hobby whose schedule the user has just saved. */
		editedHobbyId?: string;
		/** True if a weekday has just become available. */
		hasFreedWeekday?: boolean;
	};

/** Assigns the weekdays of all active hobbies, and returns those whose schedule that changes. */
export function rescheduleHobbies(input: RescheduleInput): Hobby[] {
	const weekdaysByHobbyId = assignWeekdays(input);
	const changes = input.hobbies.filter(isActiveHobby).flatMap((hobby) => {
		const weekdays = weekdaysByHobbyId[hobby.id] ?? hobby.weekdays;
		const start = getScheduleStart(hobby, weekdays, input);
		if (!start) {
			return [];
		}
		const previousHobby = start.date === input.today ? removeEmptyPastDates(hobby, input) : hobby;
		return { ...start, hobby: startSchedule(previousHobby, start.date, weekdays) };
	});
	const hobbies = unionBy(
		changes.map(({ hobby }) => hobby),
		input.hobbies,
		"id",
	);
	return changes.map(({ hobby, shouldFitWeek }) =>
		shouldFitWeek ? fitCurrentWeek(hobby, { ...input, hobbies }) : hobby,
	);
}

/** No change starts after next Monday, unless it was saved while the clock was wrong. */
export function startsTooLate({ scheduleStartDate }: Hobby, today: CalendarDate): boolean {
	return scheduleStartDate > getNextMonday(today);
}

/** Reports whether a schedule edit regenerates `session`, although the user moved it. */
export function isRegenerableMove(session: Session, today: CalendarDate): boolean {
	return isUpcomingMove(session, today) && !hasContent(session);
}

/** Reports whether `session` is planned, and was moved between two dates from `today` on. */
export function isUpcomingMove(session: Session, today: CalendarDate): boolean {
	const { originalDate, plannedDate, status } = session;
	const isAhead = [originalDate, plannedDate].every((date) => date !== null && date >= today);
	return isAhead && plannedDate !== originalDate && status === "planned" && isNotDeleted(session);
}

/** Returns null if the hobby's schedule stays as it is. */
function getScheduleStart(
	hobby: Hobby,
	weekdays: Weekday[],
	{ editedHobbyId, hasFreedWeekday, unavailableWeekdays, today }: RescheduleInput,
): { date: CalendarDate; shouldFitWeek: boolean } | null {
	// A new hobby gets only the remaining days of its pattern.
	const isNew = hobby.scheduleUpdatedAt === hobby.createdAt && getHistoryStartDate(hobby) >= today;
	const startToday = { date: today, shouldFitWeek: !isNew };
	if (hobby.id === editedHobbyId) {
		return startToday;
	}
	const usesUnavailableDay = listCurrentWeekDates(hobby, today)
		.filter((date) => date >= today)
		.map(getWeekday)
		.some((weekday) => unavailableWeekdays.includes(weekday) && !weekdays.includes(weekday));
	// A change earlier this week may have had too few days for its count.
	const wasChangedThisWeek =
		isInRange(hobby.scheduleStartDate, getWeekRange(today)) &&
		listScheduleEntries(hobby).length > 1;
	if (usesUnavailableDay || (hasFreedWeekday && wasChangedThisWeek)) {
		return { date: today, shouldFitWeek: true };
	}
	if (startsTooLate(hobby, today)) {
		return startToday;
	}
	if (isEqual(weekdays, hobby.weekdays)) {
		return null;
	}
	// A hobby that moves for another one keeps its current week, unless that was only planned today.
	return hobby.scheduleStartDate === today
		? startToday
		: { date: getNextMonday(today), shouldFitWeek: false };
}

/**
 * A scheduled date is empty while a session of an earlier schedule counts for it. planWeek applies
 * that only to a week's last entry, so after a new entry it would generate a missed session there.
 */
function removeEmptyPastDates(hobby: Hobby, { sessions, timeOff, today }: WeekContext): Hobby {
	const originalDates = sessions
		.filter(({ hobbyId }) => hobbyId === hobby.id)
		.filter((session) => isNotDeleted(session) || isCustomized(session))
		.map(({ originalDate }) => originalDate);
	const [usedDates, [firstEmptyDate]] = partition(
		listCurrentWeekDates(hobby, today).filter((date) => date < today),
		(date) => originalDates.includes(date) || isExcusedDate(hobby, timeOff, date),
	);
	return firstEmptyDate
		? appendScheduleEntry(hobby, firstEmptyDate, usedDates.map(getWeekday))
		: hobby;
}

function listCurrentWeekDates(hobby: Hobby, today: CalendarDate): CalendarDate[] {
	return listScheduledDates(hobby, listWeekDates(getWeekStartDate(today)));
}

function getNextMonday(today: CalendarDate): CalendarDate {
	return getWeekStartDate(addWeeks(today, 1));
}
