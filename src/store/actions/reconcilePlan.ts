import union from "lodash/union";
import { toCalendarDate, toOpenDate } from "@/domain/calendar/calendarDate";
import { listWeekStartDates } from "@/domain/calendar/dateRange";
import { getMissedRange, getStoredRange } from "@/domain/planning/planWindow";
import { createTombstone } from "@/domain/records";
import { selectSession } from "../selectors/sessionSelectors";
import { selectPlannedWeek } from "../selectors/weekSelectors";
import type { UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/** Updates the current date, and stores the plan from last week to next week. It is idempotent. */
export function reconcilePlan(store: UserStore): void {
	const now = store.getNow();
	const today = toCalendarDate(now);
	const openDate = toOpenDate(now);
	if (today !== store.getState().today || openDate !== store.getState().openDate) {
		store.setState({ today, openDate });
	}

	const state = store.getState();
	const { endDate } = getStoredRange(today);
	const storedWeeks = listWeekStartDates({ startDate: getMissedRange(today).startDate, endDate });
	// A later week gets no new session, but one that is stored there can become obsolete.
	const laterWeeks = [...state.sessions.byWeek.keys()].filter(
		(weekStartDate) => weekStartDate > endDate,
	);
	const changedSessions = storedWeeks.flatMap(
		(weekStartDate) => selectPlannedWeek(state, weekStartDate).changedSessions,
	);
	const tombstones = union(storedWeeks, laterWeeks)
		.flatMap((weekStartDate) => selectPlannedWeek(state, weekStartDate).deletedSessionIds)
		.filter((sessionId) => !state.openSessionIds.includes(sessionId))
		.flatMap((sessionId) => selectSession(state, sessionId) ?? [])
		.map((session) => createTombstone({ ...session, isUserEdited: false }, now));
	commitChanges(store, { sessions: [...changedSessions, ...tombstones] });
}
