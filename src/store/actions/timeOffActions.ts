import { MAX_TIME_OFF_DAY_COUNT } from "@whittle/contract/limits";
import { getLastEditTime } from "@whittle/contract/merge/versionVector";
import type { Session, TimeOff } from "@whittle/contract/records";
import { addDays, countDaysBetween } from "@/domain/calendar/calendarDate";
import {
	type DateRange,
	isInRange,
	listWeekStartDates,
	overlapsRange,
} from "@/domain/calendar/dateRange";
import { isUpcomingMove } from "@/domain/planning/rescheduleHobbies";
import { createTombstone } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import { selectTimeOffMoves } from "../selectors/replanSelectors";
import { selectTimeOff } from "../selectors/weekSelectors";
import type { UserState, UserStore } from "../userStore";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";
import { applyMove } from "./replanActions";

/** With `shouldMoveSessions`, the range's count sessions move to free dates of their weeks. */
export function addTimeOff(
	store: UserStore,
	range: DateRange,
	{ shouldMoveSessions = false } = {},
): void {
	const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
	const isValidLength = dayCount >= 1 && dayCount <= MAX_TIME_OFF_DAY_COUNT;
	if (!isValidLength) {
		throw new RangeError(
			`range must have 1 to ${MAX_TIME_OFF_DAY_COUNT} days, received ${range.startDate} to ${range.endDate}`,
		);
	}
	reconcilePlan(store);
	commitChanges(store, {
		timeOff: [createTimeOff(store, range)],
		sessions: shouldMoveSessions ? selectTimeOffMoves(store.getState(), range).map(applyMove) : [],
	});
	reconcilePlan(store);
}

/**
 * Removes the dates of `range` from all time off, which shortens, splits or deletes its records.
 * The sessions that were moved out of those dates return.
 */
export function removeTimeOff(store: UserStore, range: DateRange): void {
	reconcilePlan(store);
	const state = store.getState();
	const timeOff = selectTimeOff(state)
		.filter((record) => overlapsRange(record, range))
		.flatMap((record) => {
			const [firstPart, secondPart] = subtractRange(record, range);
			return [
				firstPart ? { ...record, ...firstPart } : createTombstone(record, store.getNow()),
				...(secondPart ? [createTimeOff(store, secondPart)] : []),
			];
		});
	commitChanges(store, { timeOff, sessions: selectReturningSessions(state, range) });
	reconcilePlan(store);
}

function createTimeOff(store: UserStore, { startDate, endDate }: DateRange): TimeOff {
	const updatedAt = store.getNow().toISOString();
	return {
		id: store.createId(),
		startDate,
		endDate,
		fieldVersions: {},
		updatedAt,
		deletedAt: null,
	};
}

/** Returns the parts of `range` before and after `removedRange`, which overlaps it. */
function subtractRange(range: DateRange, removedRange: DateRange): DateRange[] {
	return [
		{ startDate: range.startDate, endDate: addDays(removedRange.startDate, -1) },
		{ startDate: addDays(removedRange.endDate, 1), endDate: range.endDate },
	].filter(({ startDate, endDate }) => startDate <= endDate);
}

/** A session that was moved before the time off was added, or within it, is the user's own move. */
function selectReturningSessions(state: UserState, range: DateRange): Session[] {
	const wasMovedOut = (session: Session): boolean =>
		selectTimeOff(state).some(
			(timeOff) =>
				isInRange(session.originalDate, timeOff) &&
				!isInRange(session.plannedDate, timeOff) &&
				getLastEditTime(session, "plannedDate") >= timeOff.updatedAt,
		);
	return (
		listWeekStartDates(range)
			.flatMap((weekStartDate) => getGroup(state.sessions.byWeek, weekStartDate))
			.filter((session) => isInRange(session.originalDate, range) && wasMovedOut(session))
			.filter((session) => isUpcomingMove(session, state.today))
			// A session that holds time has been started on its new date.
			.filter(({ hasStopwatchTime, durationSec }) => !hasStopwatchTime && durationSec === null)
			.map((session) => ({ ...session, plannedDate: session.originalDate }))
	);
}
