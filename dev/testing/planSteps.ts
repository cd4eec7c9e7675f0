import fc from "fast-check";
import { addDays } from "@/domain/calendar/calendarDate";
import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { replanWeek } from "@/store/actions/replanActions";
import {
	deleteSession,
	moveSession,
	setSessionNote,
	skipSessions,
	unskipSessions,
} from "@/store/actions/sessionActions";
import { addTimeOff, removeTimeOff } from "@/store/actions/timeOffActions";
import { startStopwatch } from "@/store/actions/timerActions";
import { setUnavailableWeekdays } from "@/store/actions/userActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectMoveDates, selectSessionsInRange } from "@/store/selectors/planSelectors";
import { scheduleArbitrary, unavailableWeekdaysArbitrary } from "./arbitraries";
import { logExtraSession, saveNamedHobby } from "./openTestStore";

/** The random values of one step. `resolveStep` turns them into a hobby, a session and dates. */
export const STEP_ARBITRARIES = {
	index: fc.nat(1000),
	schedule: scheduleArbitrary,
	unavailableWeekdays: unavailableWeekdaysArbitrary,
	dayOffset: fc.integer({ min: -4, max: 9 }),
};

export const HOBBY_STEPS = {
	saveHobby: (store, { index, schedule }) =>
		saveNamedHobby(store, `Hobby ${index % 3}`, {
			...schedule,
			reminderMode: "custom",
			reminderTime: "23:59",
		}),
	togglePause: (store, { hobby }) => (hobby.archived ? resumeHobby : pauseHobby)(store, hobby.id),
	setUnavailableWeekdays: (store, { unavailableWeekdays }) =>
		setUnavailableWeekdays(store, unavailableWeekdays),
	addTimeOff: (store, { range, index }) =>
		addTimeOff(store, range, { shouldMoveSessions: index % 2 === 0 }),
	removeTimeOff: (store, { range }) => removeTimeOff(store, range),
	replanWeek: (store) => replanWeek(store),
};

export const PLACEMENT_STEPS = {
	skip: (store, { session }) => session && skipSessions(store, [session]),
	unskip: (store, { session }) => session && unskipSessions(store, [session]),
	move(store, { session, index }) {
		const date = session && pickItem(selectMoveDates(store.getState(), session), index);
		return date && moveSession(store, session, date);
	},
};

export const CONTENT_STEPS = {
	complete: (store, { session }) => session && completeSession(store, session.id),
	reopen: (store, { session }) => session && reopenSession(store, session.id),
	writeNote: (store, { session }) => session && setSessionNote(store, session.id, "Scales"),
	startStopwatch: (store, { session }) => session && startStopwatch(store, session.id),
	deleteSession: (store, { session }) => session && deleteSession(store, session.id),
	logExtra: (store, { hobby, index }) =>
		logExtraSession(store, addDays(store.getState().openDate, -(index % 3)), hobby.name),
};

export function pickItem(items, index) {
	return items[index % items.length];
}

/** The session is one of those from two days ago to `dayCount` days ahead. */
export function resolveStep(state, step, dayCount) {
	const { today } = state;
	const startDate = addDays(today, step.dayOffset);
	const sessions = selectSessionsInRange(state, {
		startDate: addDays(today, -2),
		endDate: addDays(today, dayCount),
	});
	return {
		...step,
		hobby: pickItem(selectHobbies(state), step.index),
		session: pickItem(sessions, step.index),
		range: { startDate, endDate: addDays(startDate, step.index % 5) },
	};
}
