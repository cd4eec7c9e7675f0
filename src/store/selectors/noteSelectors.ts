import orderBy from "lodash/orderBy";
import { weakMapMemoize } from "reselect";
import { getMonth } from "@/domain/calendar/calendarDate";
import { getDisplayDate } from "@/domain/records";
import type { StoredSession } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectMonths, selectMonthSessions } from "./monthSelectors";

/** Bounds the search for a hobby that has no notes. */
const MAX_SEARCHED_MONTH_COUNT = 24;

const listNotedSessions = weakMapMemoize((sessions: readonly StoredSession[]) =>
	orderBy(
		sessions.filter(({ note }) => note.trim() !== ""),
		[getDisplayDate, "completedAt", "id"],
		["desc", "desc", "asc"],
	),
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

	for (const month of months.slice(-MAX_SEARCHED_MONTH_COUNT).reverse()) {
		const session = listNotedSessions(selectMonthSessions(state, month, hobbyId)).find(isCandidate);
		if (session) {
			return session;
		}
	}
	return undefined;
}
