import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session, TimeOff } from "@whittle/contract/records";
import min from "lodash/min";
import { weakMapMemoize } from "reselect";
import { addWeeks, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { getHistoryStartDate } from "@/domain/planning/schedule";
import { countCompletedDays } from "@/domain/progress/countCompletedDays";
import { memoizeByKey } from "@/utils/memoizeByKey";
import { buildIndex, getGroup, type RecordIndex } from "@/utils/recordIndex";
import { getWeekKey } from "../tables/sessionTable";
import type { UserState } from "../userStore";
import { selectMatchingHobbies } from "./hobbySelectors";
import { selectHobbySessions } from "./sessionSelectors";
import { selectTimeOff } from "./weekSelectors";

/** The stored weeks of one hobby or of all. */
export type History = {
	hobbies: readonly Hobby[];
	sessionsByWeek: RecordIndex<Session>;
	/** Returns the result of countCompletedDays for a past week. */
	getCompletedDayCount: (weekStartDate: CalendarDate) => number | null;
};

const getPreviousWeek = memoizeByKey((weekStartDate) => addWeeks(weekStartDate, -1));

const indexByWeek = weakMapMemoize((sessions: readonly Session[]) =>
	buildIndex(sessions, getWeekKey),
);

const createDayCounter = weakMapMemoize((hobbies: readonly Hobby[], timeOff: readonly TimeOff[]) =>
	weakMapMemoize((sessions: readonly Session[], weekStartDate: CalendarDate) =>
		countCompletedDays({ hobbies, timeOff, weekStartDate, sessions }),
	),
);

export function selectHistory(state: UserState, hobbyId?: string): History {
	const hobbies = selectMatchingHobbies(state, hobbyId);
	const countDays = createDayCounter(hobbies, selectTimeOff(state));
	const sessionsByWeek =
		hobbyId === undefined
			? state.sessions.byWeek
			: indexByWeek(selectHobbySessions(state, hobbyId));
	return {
		hobbies,
		sessionsByWeek,
		getCompletedDayCount: (week) => countDays(getGroup(sessionsByWeek, week), week),
	};
}

/** Yields the Monday of each week that can hold a session, from the week of `today` backwards. */
export function* iteratePastWeeks(
	{ hobbies, sessionsByWeek }: History,
	today: CalendarDate,
): Generator<CalendarDate> {
	const firstScheduledWeek = getWeekStartDate(
		min([...hobbies.map(getHistoryStartDate), today]) ?? today,
	);
	for (
		let week = getWeekStartDate(today);
		week >= firstScheduledWeek;
		week = getPreviousWeek(week)
	) {
		yield week;
	}
	const earlierWeeks = [...sessionsByWeek.keys()].filter((week) => week < firstScheduledWeek);
	yield* earlierWeeks.sort().reverse();
}
