import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { weakMapMemoize } from "reselect";
import { addDays, listDates, toCalendarDate } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange } from "@/domain/calendar/dateRange";
import { isTimeOffDate } from "@/domain/planning/pauses";
import type { PlanEntry } from "@/domain/planning/planEntry";
import { getUpcomingRange } from "@/domain/planning/planWindow";
import { hasContent } from "@/domain/records";
import { getTimerStatus } from "@/domain/timing/timer";
import type { TimerState } from "@/domain/timing/timerState";
import type { StoredMedia } from "../storedRecords";
import type { UserState } from "../userStore";
import {
	attachHobbies,
	type HobbyEntry,
	selectSessionProgress,
	type SessionProgress,
} from "./entrySelectors";
import { selectActiveHobbies } from "./hobbySelectors";
import { selectSessionMedia } from "./mediaSelectors";
import { selectUpcomingEntries, selectVisibleEntries } from "./planSelectors";
import { selectSession, selectTimer } from "./sessionSelectors";
import { selectTimeOffRange } from "./timeOffSelectors";
import { selectSessionState, selectTimeOff } from "./weekSelectors";

export type AgendaEntry = HobbyEntry & {
	timer: TimerState;
	progress: SessionProgress;
	/** The newest photo or video. */
	coverMedia: StoredMedia | undefined;
};

export type AgendaDay = { date: CalendarDate; entries: AgendaEntry[]; isTimeOff: boolean };

/** The sessions on Home. Each is in exactly one of the lists. */
export type Agenda = {
	/** Yesterday's sessions, while that day is not over. */
	tonightEntries: AgendaEntry[];
	todayEntries: AgendaEntry[];
	/** The unfinished sessions whose dates Home does not list. */
	unfinishedEntries: AgendaEntry[];
	/** The next six days, without the empty ones of `currentTimeOff`. */
	laterDays: AgendaDay[];
	runningEntry: AgendaEntry | undefined;
	currentTimeOff: DateRange | undefined;
	hasActiveHobby: boolean;
};

const filterUndoneUnscheduled = weakMapMemoize((sessions: readonly Session[]) =>
	sessions.filter(({ plannedDate, status }) => plannedDate === null && status === "planned"),
);

export function selectAgenda(state: UserState): Agenda {
	const { today, openDate } = state;
	const { endDate } = getUpcomingRange(today);
	const currentTimeOff = selectTimeOffRange(state, today);
	const entries = selectAgendaEntries(state);
	const listEntries = (date: CalendarDate): AgendaEntry[] =>
		entries.filter((entry) => entry.date === date);
	const laterDays = listDates(addDays(today, 1), endDate).map((date) => ({
		date,
		entries: listEntries(date),
		isTimeOff: isTimeOffDate(selectTimeOff(state), date),
	}));

	return {
		tonightEntries: openDate < today ? listEntries(openDate) : [],
		todayEntries: listEntries(today),
		unfinishedEntries: entries.filter(({ date }) => date < openDate || date > endDate),
		laterDays: laterDays.filter(
			(day) => day.entries.length > 0 || !currentTimeOff || !isInRange(day.date, currentTimeOff),
		),
		runningEntry: entries.find(({ timer }) => timer.running),
		currentTimeOff,
		hasActiveHobby: selectActiveHobbies(state).length > 0,
	};
}

function selectAgendaEntries(state: UserState): AgendaEntry[] {
	const planEntries = uniqBy(
		[
			...selectUpcomingEntries(state),
			...selectLateCompletions(state),
			...selectUnfinishedEntries(state),
		],
		({ session }) => session.id,
	);
	const entries = attachHobbies(state, planEntries).map((entry) => ({
		...entry,
		timer: selectTimer(state, entry.session),
		progress: selectSessionProgress(state, entry.session),
		coverMedia: selectSessionMedia(state, entry.session.id).find(({ kind }) => kind !== "audio"),
	}));
	return sortBy(entries, "date", "hobby.createdAt", "hobby.id", "session.id");
}

/** Returns the sessions of openDate that were completed today, so that a completed card stays. */
function selectLateCompletions(state: UserState): PlanEntry[] {
	const { today, openDate } = state;
	return selectVisibleEntries(state, { startDate: openDate, endDate: openDate }).filter(
		({ session }) => session.completedAt && toCalendarDate(new Date(session.completedAt)) === today,
	);
}

/** Returns the sessions with stopwatch time and the due unscheduled ones, unless they are skipped. */
function selectUnfinishedEntries(state: UserState): PlanEntry[] {
	const timedSessions = Object.values(state.timers)
		.filter((timer) => getTimerStatus(timer) !== "ready")
		.flatMap(({ sessionId }) => selectSession(state, sessionId) ?? [])
		.filter(({ status }) => status === "planned");
	const dueSessions = [...state.sessions.undoneByHobbyId.values()]
		.flatMap((sessions) => filterUndoneUnscheduled(sessions))
		.filter(({ practiceDate }) => practiceDate !== null && practiceDate <= state.today);
	return [...timedSessions, ...dueSessions]
		.map((session) => ({ session, state: selectSessionState(state, session) }))
		.filter((entry) => entry.state !== "excused" || hasContent(entry.session));
}
