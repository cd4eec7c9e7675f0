import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import partition from "lodash/partition";
import { buildIndex, getGroup } from "@/utils/recordIndex";
import { getWeekday, listWeekDates } from "../calendar/calendarDate";
import { findScheduleEntry } from "../planning/schedule";
import { isNotDeleted } from "../records";

/**
 * Returns the planned dates of a past week if each of them holds a done session, and otherwise null.
 * The planner never changes a done session, so this needs only the week's `storedSessions`.
 */
export function findFullyCompletedDates(
	storedSessions: readonly Session[],
	hobbies: readonly Hobby[],
	weekStartDate: CalendarDate,
): CalendarDate[] | null {
	const sessionsByDate = buildIndex(storedSessions, ({ plannedDate }) => plannedDate);
	const hobbyIds = hobbies.map(({ id }) => id);

	const isDone = (session: Session): boolean =>
		session.status === "done" && isNotDeleted(session) && hobbyIds.includes(session.hobbyId);
	const canBePlanned = (date: CalendarDate): boolean =>
		sessionsByDate.has(date) ||
		hobbies.some((hobby) => findScheduleEntry(hobby, date)?.weekdays.includes(getWeekday(date)));

	const [completedDates, otherDates] = partition(listWeekDates(weekStartDate), (date) =>
		getGroup(sessionsByDate, date).some(isDone),
	);
	return otherDates.some(canBePlanned) ? null : completedDates;
}
