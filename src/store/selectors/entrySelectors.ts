import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import type { DateRange } from "@/domain/calendar/dateRange";
import type { WeekProgress } from "@/domain/planning/classifySessions";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { getDisplayDate, getGoalDate } from "@/domain/records";
import type { UserState } from "../userStore";
import { selectHobby } from "./hobbySelectors";
import { selectVisibleEntries } from "./planSelectors";
import { selectWeekEntries, selectWeekProgress } from "./weekSelectors";

/** `date` is the session's display date. */
export type HobbyEntry = PlanEntry & { hobby: Hobby; date: CalendarDate };
export type SessionProgress = WeekProgress & { weekStartDate: CalendarDate };

/** Leaves out the entries whose hobby is deleted. */
export function attachHobbies(state: UserState, entries: readonly PlanEntry[]): HobbyEntry[] {
	return entries.flatMap((entry) => {
		const hobby = selectHobby(state, entry.session.hobbyId);
		const date = getDisplayDate(entry.session);
		return hobby && date ? [{ ...entry, hobby, date }] : [];
	});
}

/** Returns the visible entries in `range`, each with its hobby. */
export function selectHobbyEntries(state: UserState, range: DateRange): HobbyEntry[] {
	return attachHobbies(state, selectVisibleEntries(state, range));
}

/** Returns the planned and the missed entries in `range`. */
export function selectOpenEntries(state: UserState, range: DateRange): HobbyEntry[] {
	return selectHobbyEntries(state, range).filter(
		(entry) => entry.state === "planned" || entry.state === "missed",
	);
}

/** Returns its hobby's progress in the week that `session` counts for. */
export function selectSessionProgress(state: UserState, session: Session): SessionProgress {
	const weekStartDate = selectGoalWeek(state, session);
	return { ...selectWeekProgress(state, session.hobbyId, weekStartDate), weekStartDate };
}

/** Returns the scheduled session that the done unscheduled `session` counts for. */
export function selectReplacedSession(state: UserState, session: Session): Session | undefined {
	return selectWeekEntries(state, selectGoalWeek(state, session), session.hobbyId).find(
		({ replacedBy }) => replacedBy?.id === session.id,
	)?.session;
}

function selectGoalWeek(state: UserState, session: Session): CalendarDate {
	return getWeekStartDate(getGoalDate(session) ?? state.today);
}
