import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import memoize from "lodash/memoize";
import { weakMapMemoize } from "reselect";
import { calculateStreaks } from "@/domain/progress/calculateStreak";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";

const getMonthStreakCalculator = weakMapMemoize((sessions: readonly Session[]) =>
	memoize((today: CalendarDate) => calculateStreaks({ sessions, today }).overall),
);

/**
 * Returns the overall streak. It adds up cached months back to the last missed day, so a change to
 * one session recalculates one month.
 */
export function selectCurrentStreakDays({ sessions, today }: UserState): number {
	let streakDays = 0;
	for (const month of [...sessions.byMonth.keys()].sort().reverse()) {
		const monthStreak = getMonthStreakCalculator(getGroup(sessions.byMonth, month))(today);
		streakDays += monthStreak.currentStreakDays;
		if (monthStreak.hasMissedDay) {
			break;
		}
	}
	return streakDays;
}
