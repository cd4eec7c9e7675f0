import { MAX_TIME_OFF_DAY_COUNT } from "@whittle/contract/limits";
import type { CalendarDate } from "@whittle/contract/primitives";
import max from "lodash/max";
import uniq from "lodash/uniq";
import { addDays } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange } from "@/domain/calendar/dateRange";
import { getMissedRange } from "@/domain/planning/planWindow";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { selectVisibleEntries } from "./planSelectors";

const MIN_MISSED_DAY_COUNT = 3;

/**
 * Returns the range that "Were you away?" offers as time off: from the first missed day since the
 * last practice to yesterday. Practice today does not end it, so the question stays all day.
 */
export function selectAbsence(state: UserState): DateRange | null {
	const endDate = addDays(state.openDate, -1);
	const lastPresentDate = max([
		addDays(endDate, -MAX_TIME_OFF_DAY_COUNT),
		selectLastPracticeDate(state, endDate),
		state.notices.dismissedAbsenceDate,
	]);
	if (!lastPresentDate || lastPresentDate >= endDate) {
		return null;
	}
	const missedDates = uniq(
		selectVisibleEntries(state, { startDate: addDays(lastPresentDate, 1), endDate })
			.filter((entry) => entry.state === "missed")
			.map(({ session }) => session.plannedDate),
	);
	const [startDate] = missedDates;
	const isRecent = missedDates.some((date) => isInRange(date, getMissedRange(state.today)));
	return startDate && isRecent && missedDates.length >= MIN_MISSED_DAY_COUNT
		? { startDate, endDate }
		: null;
}

/** Returns the latest practiceDate of a done session, up to `endDate`. */
export function selectLastPracticeDate(
	{ sessions }: UserState,
	endDate: CalendarDate,
): CalendarDate | undefined {
	for (const month of [...sessions.byMonth.keys()].sort().reverse()) {
		const practiceDates = getGroup(sessions.byMonth, month).flatMap(({ status, practiceDate }) =>
			status === "done" && practiceDate !== null && practiceDate <= endDate ? practiceDate : [],
		);
		if (practiceDates.length > 0) {
			return max(practiceDates);
		}
	}
	return undefined;
}
