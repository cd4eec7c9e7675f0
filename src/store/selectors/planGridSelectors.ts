import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import { getWeekday, getWeekStartDate, listWeekDates } from "@/domain/calendar/calendarDate";
import { getWeekRange } from "@/domain/calendar/dateRange";
import type { WeekProgress } from "@/domain/planning/classifySessions";
import { isExcusedDate, isTimeOffDate } from "@/domain/planning/pauses";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { getDisplayDate } from "@/domain/records";
import type { UserState } from "../userStore";
import { selectHobbies } from "./hobbySelectors";
import { selectVisibleEntries } from "./planSelectors";
import { selectTimeOff, selectWeekEntries, selectWeekProgress } from "./weekSelectors";

/** "unavailable" is a date on one of the user's unavailableWeekdays. */
export type Availability = "available" | "unavailable" | "timeOff" | "paused";

export type GridCell = { date: CalendarDate; entries: PlanEntry[]; availability: Availability };

/** Practice on one date that counts for the session planned on another. */
export type Substitution = { practiceDate: CalendarDate; plannedDate: CalendarDate };

export type GridRow = {
	hobby: Hobby;
	progress: WeekProgress;
	cells: GridCell[];
	substitutions: Substitution[];
};

/** Returns a row for each hobby with a session in the week and, from this week on, each active one. */
export function selectGridRows(state: UserState, weekStartDate: CalendarDate): GridRow[] {
	const visibleEntries = selectVisibleEntries(state, getWeekRange(weekStartDate));
	const dates = listWeekDates(weekStartDate);
	const isPastWeek = weekStartDate < getWeekStartDate(state.today);

	return selectHobbies(state).flatMap((hobby) => {
		const entries = visibleEntries.filter(({ session }) => session.hobbyId === hobby.id);
		const progress = selectWeekProgress(state, hobby.id, weekStartDate);
		const isEmpty = entries.length === 0 && progress.goalCount === 0;
		if (isEmpty && (isPastWeek || hobby.archived)) {
			return [];
		}
		const cells = dates.map((date) => ({
			date,
			entries: entries.filter(({ session }) => getDisplayDate(session) === date),
			availability: selectAvailability(state, hobby, date),
		}));
		// A session can be practised in one week and count for another. Both weeks name it.
		const countedEntries = selectWeekEntries(state, weekStartDate, hobby.id);
		const substitutions = listSubstitutions(unionBy(countedEntries, entries, "session.id"));
		return [{ hobby, progress, cells, substitutions }];
	});
}

export function selectAvailability(
	state: UserState,
	hobby: Hobby,
	date: CalendarDate,
): Availability {
	const timeOff = selectTimeOff(state);
	if (isExcusedDate(hobby, timeOff, date)) {
		return isTimeOffDate(timeOff, date) ? "timeOff" : "paused";
	}
	// unavailableWeekdays has no history, so it says nothing about earlier weeks.
	const isUnavailable =
		date >= getWeekStartDate(state.today) &&
		state.user.unavailableWeekdays.includes(getWeekday(date));
	return isUnavailable ? "unavailable" : "available";
}

/** The user can plan a session on an unavailable weekday, but not in time off or a pause. */
export function isPlannable(availability: Availability): boolean {
	return availability === "available" || availability === "unavailable";
}

function listSubstitutions(entries: readonly PlanEntry[]): Substitution[] {
	const substitutions = entries
		.filter(({ state }) => state === "done" || state === "replaced")
		.flatMap(({ session, replacedBy }) => {
			const { plannedDate } = session;
			const { practiceDate } = replacedBy ?? session;
			return plannedDate && practiceDate ? [{ practiceDate, plannedDate }] : [];
		})
		.filter(({ practiceDate, plannedDate }) => practiceDate !== plannedDate);
	return sortBy(substitutions, "practiceDate", "plannedDate");
}
