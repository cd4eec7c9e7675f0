import { MAX_UNAVAILABLE_WEEKDAY_COUNT } from "@whittle/contract/limits";
import type { TimeOfDay, Weekday } from "@whittle/contract/primitives";
import difference from "lodash/difference";
import union from "lodash/union";
import { addDays, WEEKDAYS } from "@/domain/calendar/calendarDate";
import { selectWeekdayMoves } from "../selectors/replanSelectors";
import type { Notices, UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";
import { applyMove } from "./replanActions";
import { spreadPlan } from "./spreadPlan";

export function setDailyReminderTime(store: UserStore, dailyReminderTime: TimeOfDay | null): void {
	commitChanges(store, { user: { ...store.getState().user, dailyReminderTime } });
}

/** Stores the weekdays that count hobbies avoid, and spreads the hobbies again. */
export function setUnavailableWeekdays(store: UserStore, weekdays: readonly Weekday[]): void {
	const unavailableWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
	if (unavailableWeekdays.length > MAX_UNAVAILABLE_WEEKDAY_COUNT) {
		throw new RangeError(
			`weekdays must have at most ${MAX_UNAVAILABLE_WEEKDAY_COUNT} values, received ${unavailableWeekdays.length}`,
		);
	}
	const { user } = store.getState();
	const addedWeekdays = difference(unavailableWeekdays, user.unavailableWeekdays);
	const hasFreedWeekday = difference(user.unavailableWeekdays, unavailableWeekdays).length > 0;
	if (addedWeekdays.length > 0 || hasFreedWeekday) {
		spreadPlan(store, { user: { ...user, unavailableWeekdays } }, { hasFreedWeekday });
		commitChanges(store, {
			sessions: selectWeekdayMoves(store.getState(), addedWeekdays).map(applyMove),
		});
	}
}

export function acknowledgeCorruptData(store: UserStore): void {
	store.setState({ hasCorruptData: false });
}

function updateNotices(store: UserStore, changes: Partial<Notices>): void {
	store.setState(({ notices }) => ({ notices: { ...notices, ...changes } }));
}

/** Answers "Were you away?" with no. */
export function dismissAbsence(store: UserStore): void {
	updateNotices(store, { dismissedAbsenceDate: addDays(store.getState().openDate, -1) });
}

export function addReplacedDurationNotice(store: UserStore, sessionId: string): void {
	const sessionIds = store.getState().notices.replacedDurationSessionIds;
	updateNotices(store, { replacedDurationSessionIds: union(sessionIds, [sessionId]) });
}

export function acknowledgeReplacedDuration(store: UserStore, sessionId: string): void {
	const sessionIds = store.getState().notices.replacedDurationSessionIds;
	updateNotices(store, { replacedDurationSessionIds: sessionIds.filter((id) => id !== sessionId) });
}
