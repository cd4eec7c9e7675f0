import orderBy from "lodash/orderBy";
import { weakMapMemoize } from "reselect";
import { getMonth } from "@/domain/calendar/calendarDate";
import { getDisplayDate, hasNote } from "@/domain/records";
import type { StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectMonths, selectMonthSessions } from "./monthSelectors";
import { selectHobbySessions } from "./sessionSelectors";

const listNotedSessions = weakMapMemoize((sessions: readonly StoredSession[]) =>
	orderBy(sessions.filter(hasNote), [getDisplayDate, "completedAt", "id"], ["desc", "desc", "asc"]),
);

/** Returns the latest session of `hobbyId` up to today with a note, but not `excludedSessionId`. */
export function selectLatestNotedSession(
	state: UserState,
	hobbyId: string,
	excludedSessionId: string,
): StoredSession | undefined {
	const { today } = state;
	const currentMonth = getMonth(today);
	const months = selectMonths(state).filter((month) => month <= currentMonth);
	const isCandidate = (session: StoredSession): boolean =>
		session.id !== excludedSessionId && (getDisplayDate(session) ?? today) <= today;

	// For a hobby without notes, this is much faster than reading every month.
	if (
		!selectHobbySessions(state, hobbyId).some((session) => hasNote(session) && isCandidate(session))
	) {
		return undefined;
	}
	for (const month of months.reverse()) {
		const session = listNotedSessions(selectMonthSessions(state, month, hobbyId)).find(isCandidate);
		if (session) {
			return session;
		}
	}
	return undefined;
}
