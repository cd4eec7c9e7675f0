import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import takeRightWhile from "lodash/takeRightWhile";
import { weakMapMemoize } from "reselect";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { isGoalMet, type WeekProgress } from "@/domain/planning/classifySessions";
import {
	countStreakDays,
	type DayState,
	listDayStates,
	type Streak,
} from "@/domain/progress/calculateStreak";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { type History, iteratePastWeeks, selectHistory } from "./historySelectors";
import { selectWeekEntries, selectWeekProgress } from "./weekSelectors";

const listWeekDayStates = weakMapMemoize(listDayStates);

/** Returns the current streak of one hobby or of all. It reads back only to the last missed day. */
export function selectCurrentStreakDays(state: UserState, hobbyId?: string): number {
	let streakDays = 0;
	for (const dayStates of iterateDayStates(state, hobbyId)) {
		const statesSinceLastMiss = takeRightWhile(dayStates, (dayState) => dayState !== "missed");
		streakDays += statesSinceLastMiss.filter((dayState) => dayState === "completed").length;
		if (dayStates.includes("missed")) {
			break;
		}
	}
	return streakDays;
}

/** Returns the current and the longest streak of one hobby or of all. It reads the whole history. */
export function selectStreak(state: UserState, hobbyId?: string): Streak {
	return countStreakDays([...iterateDayStates(state, hobbyId)].reverse().flat());
}

/** Counts the consecutive weeks whose goal was met. The unfinished week and a goal of 0 are neutral. */
export function selectWeeksOnGoal(state: UserState, hobbyId: string): number {
	const history = selectHistory(state, hobbyId);
	let weekCount = 0;
	for (const weekStartDate of iteratePastWeeks(history, state.today)) {
		const progress =
			findCompleteProgress(history, weekStartDate) ??
			selectWeekProgress(state, hobbyId, weekStartDate);
		if (
			progress.doneCount < progress.goalCount &&
			weekStartDate < getWeekStartDate(state.openDate)
		) {
			break;
		}
		if (isGoalMet(progress)) {
			weekCount += 1;
		}
	}
	return weekCount;
}

/** Yields the days of each week for the streak, from the current week backwards. */
function* iterateDayStates(state: UserState, hobbyId?: string): Generator<DayState[]> {
	const { today } = state;
	const history = selectHistory(state, hobbyId);
	for (const weekStartDate of iteratePastWeeks(history, today)) {
		const isPastWeek = weekStartDate < getWeekStartDate(today);
		const dayCount = isPastWeek ? history.getCompletedDayCount(weekStartDate) : null;
		yield dayCount === null
			? listWeekDayStates(selectWeekEntries(state, weekStartDate, hobbyId), today)
			: Array<DayState>(dayCount).fill("completed");
	}
}

/** Returns the progress of a week in which one hobby's sessions were all done as scheduled. */
function findCompleteProgress(history: History, weekStartDate: CalendarDate): WeekProgress | null {
	const dayCount = history.getCompletedDayCount(weekStartDate);
	return dayCount !== null &&
		getGroup(history.sessionsByWeek, weekStartDate).every(isDoneAsScheduled)
		? { doneCount: dayCount, goalCount: dayCount }
		: null;
}

function isDoneAsScheduled({ status, originalDate, plannedDate }: Session): boolean {
	return status === "done" && plannedDate !== null && plannedDate === originalDate;
}
