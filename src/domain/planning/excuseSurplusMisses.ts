import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { listEarlierSurpluses } from "./listEarlierSurpluses";
import { isExcusedDate } from "./pauses";
import { listInState, type PlanEntry } from "./planEntry";
import { findScheduleEntry, listScheduledDates } from "./schedule";

type HobbyWeek = {
	entries: PlanEntry[];
	hobby: Hobby;
	week: DateRange;
	vacatedDates: CalendarDate[];
};

/**
 * A count that was lowered in mid-week can leave more sessions than it asks for. As many of the
 * oldest misses are excused, and a schedule change on a later day leaves them so.
 */
export function excuseSurplusMisses(
	entries: PlanEntry[],
	hobby: Hobby | undefined,
	timeOff: readonly DateRange[],
): PlanEntry[] {
	const missedDate = entries.find(({ state }) => state === "missed")?.session.plannedDate;
	if (!hobby || !missedDate) {
		return entries;
	}
	const week = getWeekRange(missedDate);
	const vacatedDates = listVacatedDates(entries, hobby, week, timeOff);
	const hobbyWeek = { entries, hobby, week, vacatedDates };
	const surplusCount = Math.max(
		countSurplusSessions(hobbyWeek),
		countEarlierSurplusMisses(hobbyWeek),
	);
	if (surplusCount === 0) {
		return entries;
	}
	const surplusEntries = listInState(entries, "missed").slice(0, surplusCount);
	return entries.map((entry) =>
		surplusEntries.includes(entry) ? { ...entry, state: "excused" } : entry,
	);
}

/**
 * Lists the dates before a mid-week change whose sessions were deleted or moved to another week.
 * They count toward the new count, or moving one miss would turn an excused session into another.
 */
function listVacatedDates(
	entries: PlanEntry[],
	hobby: Hobby,
	week: DateRange,
	timeOff: readonly DateRange[],
): CalendarDate[] {
	const changeDate = findScheduleEntry(hobby, week.endDate)?.startDate;
	if (!changeDate || changeDate <= week.startDate) {
		return [];
	}
	return listScheduledDates(hobby, listWeekDates(week.startDate))
		.filter((date) => date < changeDate && !isExcusedDate(hobby, timeOff, date))
		.filter((date) => !entries.some(({ session }) => session.originalDate === date));
}

/** Counts the sessions beyond the count that `week` ends with. */
function countSurplusSessions({ entries, hobby, week, vacatedDates }: HobbyWeek): number {
	const schedule = findScheduleEntry(hobby, week.endDate);
	if (!schedule?.perWeek) {
		return 0;
	}
	const { perWeek, startDate } = schedule;
	const changedRange = { ...week, startDate };
	const sessionCount = entries
		.filter(({ session }) => isInRange(session.originalDate, week))
		// Time off or a pause after the change must not turn a surplus session into a missed one.
		.filter(
			({ session, state }) => state !== "excused" || isInRange(session.plannedDate, changedRange),
		).length;
	return Math.max(0, sessionCount + vacatedDates.length - perWeek);
}

/** Counts the misses that an earlier count of `week` had excused when it was superseded. */
function countEarlierSurplusMisses({ entries, hobby, week, vacatedDates }: HobbyWeek): number {
	const originalDates = entries
		.flatMap(({ session }) => session.originalDate ?? [])
		.filter((date) => isInRange(date, week));
	const missedDates = entries
		.filter(({ state }) => state === "missed")
		.flatMap(({ session }) => session.plannedDate ?? []);
	const missCounts = listEarlierSurpluses(hobby, week, [...originalDates, ...vacatedDates]).map(
		({ sessionCount, supersededDate }) =>
			Math.min(sessionCount, missedDates.filter((date) => date < supersededDate).length),
	);
	return Math.max(0, ...missCounts);
}
