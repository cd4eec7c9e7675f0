import orderBy from "lodash/orderBy";
import { weakMapMemoize } from "reselect";
import { getMonth } from "@/domain/calendar/calendarDate";
import { getDisplayDate, isNotDeleted } from "@/domain/records";
import { getGroup } from "@/utils/recordIndex";
import type { StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";

/** Bounds the search for a hobby that has no notes. */
const MAX_SEARCHED_MONTH_COUNT = 24;

const listNotedSessions = weakMapMemoize((sessions: readonly StoredSession[]) =>
	orderBy(
		sessions.filter((session) => isNotDeleted(session) && session.note.trim() !== ""),
		[getDisplayDate, "completedAt", "id"],
		["desc", "desc", "desc"],
	),
);

/** Returns the latest session of `hobbyId` up to today with a note, but not `excludedSessionId`. */
export function selectLatestNotedSession(
	{ sessions, today }: UserState,
	hobbyId: string,
	excludedSessionId: string,
): StoredSession | undefined {
	const currentMonth = getMonth(today);
	const months = [...sessions.byMonth.keys()].filter((month) => month <= currentMonth);
	const isCandidate = (session: StoredSession): boolean =>
		session.hobbyId === hobbyId &&
		session.id !== excludedSessionId &&
		(getDisplayDate(session) ?? today) <= today;

	for (const month of months.sort().reverse().slice(0, MAX_SEARCHED_MONTH_COUNT)) {
		const session = listNotedSessions(getGroup(sessions.byMonth, month)).find(isCandidate);
		if (session) {
			return session;
		}
	}
	return undefined;
}
