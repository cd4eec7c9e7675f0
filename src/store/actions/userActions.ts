import { MAX_UNAVAILABLE_WEEKDAY_COUNT } from "@whittle/contract/limits";
import type { TimeOfDay, Weekday } from "@whittle/contract/primitives";
import difference from "lodash/difference";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { selectWeekdayMoves } from "../selectors/replanSelectors";
import type { UserStore } from "../userStore";
import { commitAndReschedule } from "./commitAndReschedule";
import { commitChanges } from "./recordChanges";
import { applyMove } from "./replanActions";

export function setDailyReminderTime(store: UserStore, dailyReminderTime: TimeOfDay | null): void {
	commitChanges(store, { user: { ...store.getState().user, dailyReminderTime } });
}

/** Stores the weekdays that count hobbies avoid, and reschedules the hobbies. */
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
		commitAndReschedule(store, { user: { ...user, unavailableWeekdays } }, { hasFreedWeekday });
		commitChanges(store, {
			sessions: selectWeekdayMoves(store.getState(), addedWeekdays).map(applyMove),
		});
	}
}
