import union from "lodash/union";
import { getWeekStartDate, toCalendarDate } from "@/domain/calendar/calendarDate";
import { getStoredRange, listWeekStartDates } from "@/domain/planning/planWindow";
import { createTombstone } from "@/domain/records";
import { selectPlanChanges } from "../selectors/planSelectors";
import { selectSession } from "../selectors/sessionSelectors";
import { queryPlannedDatesAfter } from "../tables/sessionTable";
import type { UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/** Updates `today`, and makes this week and the next match the schedules. It is idempotent. */
export function reconcilePlan(store: UserStore): void {
	const now = store.getNow();
	const today = toCalendarDate(now);
	if (today !== store.getState().today) {
		store.setState({ today });
	}

	const state = store.getState();
	const storedRange = getStoredRange(today);
	// A later week gets no new session, but one that the user opened there can become obsolete.
	const laterWeekStartDates = queryPlannedDatesAfter(state.sessions, storedRange.endDate).map(
		getWeekStartDate,
	);
	const sessions = union(listWeekStartDates(storedRange), laterWeekStartDates).flatMap(
		(weekStartDate) => {
			const { createdSessions, deletedSessionIds } = selectPlanChanges(state, weekStartDate, now);
			const tombstones = deletedSessionIds
				.flatMap((id) => selectSession(state, id) ?? [])
				.map((session) => createTombstone(session, now));
			return weekStartDate > storedRange.endDate ? tombstones : [...createdSessions, ...tombstones];
		},
	);
	if (sessions.length > 0) {
		commitChanges(store, { sessions });
	}
}
