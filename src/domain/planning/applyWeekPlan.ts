import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import unionBy from "lodash/unionBy";
import { listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange, overlapsRange } from "../calendar/dateRange";
import { getGoalDate, isNotDeleted } from "../records";
import { planWeek, type PlanWeekInput } from "./planWeek";
import { resolveCollisions } from "./resolveCollisions";

type Input = Required<PlanWeekInput> & {
	unavailableWeekdays: readonly Weekday[];
	today: CalendarDate;
};

export type PlannedWeek = {
	hobbies: readonly Hobby[];
	/** The time off that overlaps the week. */
	timeOff: DateRange[];
	/** The sessions of `hobbies` that count for the week, without tombstones. */
	sessions: Session[];
	/** The sessions that the planner generated or moved, and that are not stored that way. */
	changedSessions: Session[];
	deletedSessionIds: string[];
};

/** Returns a week as it is once the planner's changes are applied to its stored sessions. */
export function applyWeekPlan(input: Input): PlannedWeek {
	const { hobbies, weekStartDate, unavailableWeekdays, today } = input;
	const week = getWeekRange(weekStartDate);
	const countsForWeek = (session: Session): boolean => isInRange(getGoalDate(session), week);
	const timeOff = input.timeOff.filter((range) => overlapsRange(range, week));
	const { createdSessions, deletedSessionIds } = planWeek({ ...input, timeOff });

	const hobbyIds = new Set(hobbies.map(({ id }) => id));
	const sessions = [...input.sessions, ...createdSessions].filter(
		(session) =>
			isNotDeleted(session) &&
			countsForWeek(session) &&
			hobbyIds.has(session.hobbyId) &&
			!deletedSessionIds.includes(session.id),
	);
	const plannedWeek = {
		hobbies,
		timeOff,
		sessions,
		changedSessions: createdSessions,
		deletedSessionIds,
	};
	if (week.endDate < today) {
		return plannedWeek;
	}

	const dates = listWeekDates(weekStartDate).filter((date) => date >= today);
	const displacedSessions = resolveCollisions({
		sessions,
		dates,
		today,
		timeOff,
		unavailableWeekdays,
	});
	return {
		...plannedWeek,
		sessions: unionBy(displacedSessions, sessions, "id").filter(countsForWeek),
		changedSessions: unionBy(displacedSessions, createdSessions, "id"),
	};
}
