import type { Hobby } from "@whittle/contract/records";
import unionBy from "lodash/unionBy";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { rescheduleHobbies, type RescheduleInput } from "@/domain/planning/rescheduleHobbies";
import { getGroup } from "@/utils/recordIndex";
import { selectTimeOff } from "../selectors/weekSelectors";
import type { UserStore } from "../userStore";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges, type LocalChanges } from "./recordChanges";

type Options = Pick<RescheduleInput, "editedHobbyId" | "hasFreedWeekday" | "moveCondition">;

/**
 * Commits `changes` together with the schedules that rescheduleHobbies gives, and returns the hobbies
 * that it rescheduled.
 */
export function commitAndReschedule(
	store: UserStore,
	changes: LocalChanges,
	options: Options = {},
): Hobby[] {
	// A mid-week change counts the week's past sessions, so they must be stored first.
	reconcilePlan(store);
	const state = store.getState();
	const { user = state.user, hobbies = [], sessions = [] } = changes;
	const weekStartDate = getWeekStartDate(state.today);
	const rescheduledHobbies = rescheduleHobbies({
		...options,
		hobbies: unionBy(hobbies, state.hobbies, "id"),
		sessions: unionBy(
			sessions,
			getGroup(state.sessions.byWeek, weekStartDate),
			getGroup(state.sessions.movedByWeek, weekStartDate),
			"id",
		),
		timeOff: selectTimeOff(state),
		unavailableWeekdays: user.unavailableWeekdays,
		today: state.today,
	});
	commitChanges(store, { ...changes, hobbies: unionBy(rescheduledHobbies, hobbies, "id") });
	reconcilePlan(store);
	return rescheduledHobbies;
}
