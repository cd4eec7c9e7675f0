import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { listWeekDates } from "@/domain/calendar/calendarDate";
import { getWeekRange } from "@/domain/calendar/dateRange";
import type { UserState } from "../userStore";
import { type HobbyEntry, selectHobbyEntries, selectOpenEntries } from "./entrySelectors";
import { type Availability, selectAvailability } from "./planGridSelectors";
import { selectMoveDates } from "./planSelectors";

export type MoveOption = {
	date: CalendarDate;
	/** The hobby of each planned or done session on `date`. */
	hobbies: Hobby[];
	availability: Availability;
	isAllowed: boolean;
};

/** Returns the seven dates of a week as destinations for the session of `entry`. */
export function selectMoveOptions(
	state: UserState,
	{ session, hobby }: HobbyEntry,
	weekStartDate: CalendarDate,
): MoveOption[] {
	const moveDates = selectMoveDates(state, session);
	const loadEntries = selectHobbyEntries(state, getWeekRange(weekStartDate)).filter(
		(entry) => entry.state === "planned" || entry.state === "done",
	);
	return listWeekDates(weekStartDate).map((date) => ({
		date,
		hobbies: loadEntries.filter((entry) => entry.date === date).map((entry) => entry.hobby),
		availability: selectAvailability(state, hobby, date),
		isAllowed: moveDates.includes(date),
	}));
}

/** Returns a hobby's planned and missed sessions in the week of `date` that can move to `date`. */
export function selectMovableEntries(
	state: UserState,
	hobbyId: string,
	date: CalendarDate,
): HobbyEntry[] {
	return selectOpenEntries(state, getWeekRange(date)).filter(
		({ session }) => session.hobbyId === hobbyId && selectMoveDates(state, session).includes(date),
	);
}
