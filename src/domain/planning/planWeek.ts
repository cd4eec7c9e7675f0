import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import takeRight from "lodash/takeRight";
import { getWeekday, listWeekDates } from "../calendar/calendarDate";
import { getNextTimestamp, isNotDeleted } from "../records";
import { createGeneratedSession } from "./createSession";

export type PlanWeekInput = {
	hobbies: readonly Hobby[];
	/** At least the sessions generated for or planned in the week, tombstones included. */
	sessions: readonly Session[];
	weekStartDate: CalendarDate;
	today: CalendarDate;
	now: Date;
};

export type PlanChanges = { createdSessions: Session[]; deletedSessionIds: string[] };

/**
 * Returns the changes that make one week match the hobbies' schedules. It is idempotent, and it
 * changes no user-edited session and no date before `today` or a hobby's scheduleStartDate.
 */
export function planWeek({
	hobbies,
	sessions,
	weekStartDate,
	today,
	now,
}: PlanWeekInput): PlanChanges {
	const weekDates = listWeekDates(weekStartDate);
	const sessionsByHobbyId = groupBy(sessions, "hobbyId");
	const changes: PlanChanges = { createdSessions: [], deletedSessionIds: [] };

	for (const hobby of hobbies.filter(isNotDeleted)) {
		const hobbySessions = sessionsByHobbyId[hobby.id] ?? [];
		const expectedDates = listExpectedDates(hobby, hobbySessions, weekDates);
		const mutableDates = weekDates.filter(
			(date) => date >= today && date >= hobby.scheduleStartDate,
		);

		for (const date of mutableDates) {
			const session = hobbySessions.find(({ originalDate }) => originalDate === date);
			const isPresent = session !== undefined && isNotDeleted(session);
			const isExpected = expectedDates.includes(date);
			if (isExpected && !isPresent) {
				const updatedAt = getNextTimestamp(session?.updatedAt ?? null, now);
				changes.createdSessions.push(
					createGeneratedSession({ hobbyId: hobby.id, date, updatedAt }),
				);
			} else if (!isExpected && isPresent && !session.isUserEdited) {
				changes.deletedSessionIds.push(session.id);
			}
		}
	}
	return changes;
}

/** Lists the dates of the week that should hold an unedited session of `hobby`. */
function listExpectedDates(
	hobby: Hobby,
	sessions: Session[],
	weekDates: CalendarDate[],
): CalendarDate[] {
	if (hobby.archived) {
		return [];
	}
	const editedSessions = sessions.filter((session) => session.isUserEdited);
	const originalDates = editedSessions.map((session) => session.originalDate);
	const plannedDates = editedSessions.map((session) => session.plannedDate);
	const availableDates = weekDates
		.filter((date) => hobby.weekdays.includes(getWeekday(date)))
		.filter((date) => !originalDates.includes(date) && !plannedDates.includes(date));
	if (hobby.scheduleMode === "weekdays" || hobby.perWeek === null) {
		return availableDates;
	}
	const editedCount = weekDates.filter((date) => originalDates.includes(date)).length;
	return takeRight(availableDates, hobby.perWeek - editedCount);
}
