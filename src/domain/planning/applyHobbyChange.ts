import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import { addWeeks, getWeekStartDate } from "../calendar/calendarDate";
import { getNextTimestamp, updateRecord } from "../records";
import { assignWeekdays } from "./assignWeekdays";

const PLANNING_FIELDS = ["scheduleMode", "weekdays", "perWeek", "archived", "deletedAt"] as const;

/**
 * Makes an automatic move supersede only the version that it was made on. Any edit that the user
 * made on another phone since then is newer, and wins.
 */
const AUTOMATIC_EDIT_TIME = new Date(0);

type Input = { hobbies: readonly Hobby[]; changedHobby: Hobby; today: CalendarDate; now: Date };

export type HobbyChange = { hobby: Hobby; movedHobbies: Hobby[] };

/**
 * Returns the records to store for a new, edited, paused, resumed or deleted hobby: the hobby with
 * its assigned weekdays, and the other count hobbies that move to keep the load lowest.
 */
export function applyHobbyChange({ hobbies, changedHobby, today, now }: Input): HobbyChange {
	const previousHobby = hobbies.find(({ id }) => id === changedHobby.id);
	if (PLANNING_FIELDS.every((field) => isEqual(previousHobby?.[field], changedHobby[field]))) {
		return { hobby: changedHobby, movedHobbies: [] };
	}

	const otherHobbies = hobbies.filter((hobby) => hobby !== previousHobby);
	const weekdaysByHobbyId = assignWeekdays({ hobbies: [...otherHobbies, changedHobby], today });
	const getWeekdays = (hobby: Hobby): Hobby["weekdays"] =>
		weekdaysByHobbyId[hobby.id] ?? hobby.weekdays;

	function startSchedule(hobby: Hobby, scheduleStartDate: CalendarDate, editTime: Date): Hobby {
		const scheduleUpdatedAt = getNextTimestamp(hobby.scheduleUpdatedAt, editTime);
		return updateRecord(
			hobby,
			{ weekdays: getWeekdays(hobby), scheduleStartDate, scheduleUpdatedAt },
			editTime,
		);
	}

	// A moved hobby keeps its current week, unless its own schedule only started today.
	const nextMonday = getWeekStartDate(addWeeks(today, 1));
	return {
		hobby: startSchedule(changedHobby, today, now),
		movedHobbies: otherHobbies
			.filter((hobby) => !isEqual(getWeekdays(hobby), hobby.weekdays))
			.map((hobby) =>
				startSchedule(
					hobby,
					hobby.scheduleStartDate === today ? today : nextMonday,
					AUTOMATIC_EDIT_TIME,
				),
			),
	};
}
