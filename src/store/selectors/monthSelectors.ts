import { weakMapMemoize } from "reselect";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";
import { isNotDeleted } from "@/domain/records";
import { buildIndex, getGroup } from "@/utils/recordIndex";
import type { StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";

const omitTombstones = weakMapMemoize((sessions: readonly StoredSession[]) =>
	sessions.filter(isNotDeleted),
);

const indexByHobbyId = weakMapMemoize((sessions: readonly StoredSession[]) =>
	buildIndex(sessions, ({ hobbyId }) => hobbyId),
);

/** Returns the months that can hold a stored session, oldest first. */
export function selectMonths(state: UserState): CalendarMonth[] {
	return [...state.sessions.byMonth.keys()].sort();
}

/**
 * Returns the stored sessions of `month`, unordered, for one hobby or for all. The array keeps its
 * identity until a session of that month changes, so it can be a memoization key.
 */
export function selectMonthSessions(
	state: UserState,
	month: CalendarMonth,
	hobbyId?: string,
): readonly StoredSession[] {
	const sessions = omitTombstones(getGroup(state.sessions.byMonth, month));
	return hobbyId === undefined ? sessions : getGroup(indexByHobbyId(sessions), hobbyId);
}
