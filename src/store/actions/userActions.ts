import { MAX_UNAVAILABLE_WEEKDAY_COUNT } from "@whittle/contract/limits";
import type { TimeOfDay, Weekday } from "@whittle/contract/primitives";
import isEqual from "lodash/isEqual";
import union from "lodash/union";
import { addDays, WEEKDAYS } from "@/domain/calendar/calendarDate";
import type { Notices, UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";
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
	if (!isEqual(unavailableWeekdays, user.unavailableWeekdays)) {
		spreadPlan(store, { user: { ...user, unavailableWeekdays } });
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
