import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { buildIndex } from "@/utils/recordIndex";
import { getWeekStartDate, listWeekDates } from "../calendar/calendarDate";
import { type DateRange, getWeekRange, isInRange } from "../calendar/dateRange";
import { getGoalDate, isNotDeleted } from "../records";
import { listEarlierSurpluses } from "./listEarlierSurpluses";
import { isExcusedDate } from "./pauses";
import { findScheduleEntry, listScheduledDates } from "./schedule";

export type SessionState = "done" | "planned" | "missed" | "skipped" | "excused" | "replaced";

export type PlanEntry = {
	session: Session;
	state: SessionState;
	/** The unscheduled session that counts for this one, if `state` is "replaced". */
	replacedBy?: Session;
};

export type WeekProgress = { doneCount: number; goalCount: number };

export type ClassifyInput = {
	sessions: readonly Session[];
	today: CalendarDate;
	/** The earliest date that is not over. Defaults to `today`. */
	openDate?: CalendarDate;
	hobbies?: readonly Hobby[];
	timeOff?: readonly DateRange[];
	runningSessionId?: string;
};

type HobbyWeek = {
	entries: PlanEntry[];
	hobby: Hobby;
	week: DateRange;
	vacatedDates: CalendarDate[];
};

type Replacement = { entry: PlanEntry; replacedBy: Session };

/** Returns the state of each session that is not deleted. States depend on a hobby's whole week. */
export function classifySessions(input: ClassifyInput): PlanEntry[] {
	const sessionsByHobbyWeek = buildIndex(input.sessions.filter(isNotDeleted), getHobbyWeekKey);
	return [...sessionsByHobbyWeek.values()].flatMap((sessions) => {
		const hobby = input.hobbies?.find(({ id }) => id === sessions[0]?.hobbyId);
		const entries = sessions.map((session) => ({
			session,
			state: getOwnState(session, hobby, input),
		}));
		return applyReplacements(excuseSurplusMisses(entries, hobby, input), hobby);
	});
}

/** `entries` are one week's. */
export function countWeekProgress(entries: readonly PlanEntry[]): WeekProgress {
	return {
		doneCount: entries.filter(({ state }) => state === "done").length,
		goalCount: entries.filter((entry) => isScheduled(entry) && entry.state !== "excused").length,
	};
}

export function isGoalMet({ doneCount, goalCount }: WeekProgress): boolean {
	return goalCount > 0 && doneCount >= goalCount;
}

export function isEmptyWeek({ doneCount, goalCount }: WeekProgress): boolean {
	return doneCount === 0 && goalCount === 0;
}

function getHobbyWeekKey(session: Session): string | null {
	const date = getGoalDate(session);
	return date && `${session.hobbyId}/${getWeekStartDate(date)}`;
}

function isScheduled({ session }: PlanEntry): boolean {
	return session.plannedDate !== null;
}

function getOwnState(
	session: Session,
	hobby: Hobby | undefined,
	input: ClassifyInput,
): SessionState {
	const { status, plannedDate } = session;
	if (status === "done" || session.id === input.runningSessionId) {
		return status;
	}
	const { today, openDate = today, timeOff = [] } = input;
	const date = getGoalDate(session);
	if (hobby && date && isExcusedDate(hobby, timeOff, date)) {
		return "excused";
	}
	return status === "planned" && plannedDate !== null && plannedDate < openDate ? "missed" : status;
}

/** Lists the scheduled entries in `state`, oldest first. */
function listInState(entries: PlanEntry[], state: SessionState): PlanEntry[] {
	const matches = entries.filter((entry) => entry.state === state && isScheduled(entry));
	return sortBy(
		matches,
		({ session }) => session.plannedDate,
		({ session }) => session.id,
	);
}

/**
 * A count that was lowered in mid-week can leave more sessions than it asks for. As many of the
 * oldest misses are excused, and a schedule change on a later day leaves them so.
 */
function excuseSurplusMisses(
	entries: PlanEntry[],
	hobby: Hobby | undefined,
	{ timeOff = [] }: ClassifyInput,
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

/** Each done unscheduled session replaces one undone session: first one of its own date. */
function applyReplacements(entries: PlanEntry[], hobby: Hobby | undefined): PlanEntry[] {
	const extraSessions = entries
		.filter((entry) => entry.state === "done" && !isScheduled(entry))
		.map(({ session }) => session);
	if (extraSessions.length === 0) {
		return entries;
	}
	const replacements = listReplacements(
		entries,
		sortBy(extraSessions, "practiceDate", "id"),
		hobby,
	);
	return entries.map((entry) => {
		const replacedBy = replacements.find((replacement) => replacement.entry === entry)?.replacedBy;
		return replacedBy ? { ...entry, state: "replaced", replacedBy } : entry;
	});
}

/** Pairs `extraSessions` with the entries of their dates, and then the rest of both in order. */
function listReplacements(
	entries: PlanEntry[],
	extraSessions: Session[],
	hobby: Hobby | undefined,
): Replacement[] {
	const lapsedEntries = [...listInState(entries, "missed"), ...listInState(entries, "skipped")];
	const plannedEntries = listInState(entries, "planned");
	const undoneEntries = [...lapsedEntries, ...plannedEntries];
	const extrasByDate = buildIndex(extraSessions, ({ practiceDate }) => practiceDate);
	const sameDatePairs = [...extrasByDate].flatMap(([date, sessions]) =>
		pairInOrder(
			undoneEntries.filter(({ session }) => session.plannedDate === date),
			sessions,
		),
	);

	// A pinned session, such as a class, still takes place after practice on another day.
	const movableEntries = hobby?.scheduleMode === "count" ? plannedEntries : [];
	const otherEntries = difference(
		[...lapsedEntries, ...movableEntries],
		sameDatePairs.map(({ entry }) => entry),
	);
	const otherSessions = difference(
		extraSessions,
		sameDatePairs.map(({ replacedBy }) => replacedBy),
	);
	return [...sameDatePairs, ...pairInOrder(otherEntries, otherSessions)];
}

/** The result has the length of the shorter list. */
function pairInOrder(entries: PlanEntry[], sessions: readonly Session[]): Replacement[] {
	return entries.flatMap((entry, index) => {
		const replacedBy = sessions[index];
		return replacedBy ? { entry, replacedBy } : [];
	});
}
