import { sortNewestFirst } from "@/domain/journal/sortNewestFirst";
import { getDisplayDate, hasNote } from "@/domain/records";
import type { StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectMonthSessions, selectNewestSections } from "./monthSelectors";
import { selectHobbySessions } from "./sessionSelectors";

/** Returns the latest session of `hobbyId` up to today with a note, but not `excludedSessionId`. */
export function selectLatestNotedSession(
	state: UserState,
	hobbyId: string,
	excludedSessionId: string,
): StoredSession | undefined {
	const { today } = state;
	const isCandidate = (session: StoredSession): boolean =>
		hasNote(session) &&
		session.hobbyId === hobbyId &&
		session.id !== excludedSessionId &&
		(getDisplayDate(session) ?? today) <= today;

	// For a hobby without notes, this is much faster than reading every month.
	if (!selectHobbySessions(state, hobbyId).some(isCandidate)) {
		return undefined;
	}
	const [latestMonth] = selectNewestSections(state, 1, (month) =>
		selectMonthSessions(state, month).filter(isCandidate),
	);
	return latestMonth && sortNewestFirst(latestMonth.data)[0];
}
