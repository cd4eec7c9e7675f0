import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import min from "lodash/min";
import takeRightWhile from "lodash/takeRightWhile";
import { addWeeks, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { getHistoryStartDate } from "@/domain/planning/schedule";
import { countStreakDays, type Streak } from "@/domain/progress/calculateStreak";
import { getGroup } from "@/utils/recordIndex";
import type { UserState } from "../userStore";
import { selectHobbies } from "./hobbySelectors";
import { selectDayStates, selectWeekProgress } from "./weekSelectors";

/** Yields the Monday of each week that can hold a session, from the current week backwards. */
export function* iteratePastWeeks(state: UserState, hobbyId?: string): Generator<CalendarDate> {
	const isSelected = (id: Hobby["id"]): boolean => hobbyId === undefined || id === hobbyId;
	const startDates = selectHobbies(state)
		.filter(({ id }) => isSelected(id))
		.map(getHistoryStartDate);
	const firstScheduledWeek = getWeekStartDate(min([...startDates, state.today]) ?? state.today);
	for (
		let week = getWeekStartDate(state.today);
		week >= firstScheduledWeek;
		week = addWeeks(week, -1)
	) {
		yield week;
	}
	const earlierWeeks = [...state.sessions.byWeek.keys()].filter(
		(week) => week < firstScheduledWeek,
	);
	for (const week of earlierWeeks.sort().reverse()) {
		if (getGroup(state.sessions.byWeek, week).some((session) => isSelected(session.hobbyId))) {
			yield week;
		}
	}
}

/** Returns the current streak of one hobby or of all. It reads back only to the last missed day. */
export function selectCurrentStreakDays(state: UserState, hobbyId?: string): number {
	let streakDays = 0;
	for (const weekStartDate of iteratePastWeeks(state, hobbyId)) {
		const dayStates = selectDayStates(state, weekStartDate, hobbyId);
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
	const weekStartDates = [...iteratePastWeeks(state, hobbyId)].reverse();
	return countStreakDays(weekStartDates.flatMap((week) => selectDayStates(state, week, hobbyId)));
}

/** Counts the consecutive weeks whose goal was met. The unfinished week and a goal of 0 are neutral. */
export function selectWeeksOnGoal(state: UserState, hobbyId: string): number {
	let weekCount = 0;
	for (const weekStartDate of iteratePastWeeks(state, hobbyId)) {
		const { doneCount, goalCount } = selectWeekProgress(state, hobbyId, weekStartDate);
		if (doneCount < goalCount && weekStartDate < getWeekStartDate(state.openDate)) {
			break;
		}
		if (goalCount > 0 && doneCount >= goalCount) {
			weekCount += 1;
		}
	}
	return weekCount;
}
