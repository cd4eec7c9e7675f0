import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { addWeeks, getWeekday, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange, listWeekStartDates } from "@/domain/calendar/dateRange";
import { getMoveRange } from "@/domain/planning/planWindow";
import { type Move, proposeMoves } from "@/domain/planning/proposeMoves";
import { hasContent } from "@/domain/records";
import type { UserState } from "../userStore";
import { selectActiveHobbies } from "./hobbySelectors";
import { selectTimeOff, selectWeekEntries } from "./weekSelectors";

/** Returns where this week's missed sessions of count hobbies would go. */
export function selectReplanMoves(state: UserState): Move[] {
	const weekStartDate = getWeekStartDate(state.today);
	const sessions = selectWeekEntries(state, weekStartDate)
		.filter((entry) => entry.state === "missed" && isCountSession(state, entry.session))
		.map(({ session }) => session);
	return selectMoves(state, sessions, weekStartDate, selectTimeOff(state));
}

/** Returns where the count sessions in `range` would go, each within its week, if it were time off. */
export function selectTimeOffMoves(state: UserState, range: DateRange): Move[] {
	return listWeekStartDates(range).flatMap((weekStartDate) => {
		const sessions = selectWeekEntries(state, weekStartDate)
			.filter((entry) => entry.state === "planned" || entry.state === "missed")
			.map(({ session }) => session)
			.filter((session) => isInRange(session.plannedDate, range) && isCountSession(state, session));
		return selectMoves(state, sessions, weekStartDate, [...selectTimeOff(state), range]);
	});
}

/** Returns where the empty count sessions would go that were moved onto one of `weekdays`. */
export function selectWeekdayMoves(state: UserState, weekdays: Weekday[]): Move[] {
	const isMovedOntoWeekday = ({ originalDate, plannedDate }: Session): boolean =>
		plannedDate !== null &&
		plannedDate !== originalDate &&
		weekdays.includes(getWeekday(plannedDate));
	return [...state.sessions.byWeek.keys()]
		.filter((weekStartDate) => weekStartDate >= getWeekStartDate(state.today))
		.flatMap((weekStartDate) => {
			const sessions = selectWeekEntries(state, weekStartDate)
				.filter((entry) => entry.state === "planned" && !hasContent(entry.session))
				.map(({ session }) => session)
				.filter((session) => isMovedOntoWeekday(session) && isCountSession(state, session));
			return selectMoves(state, sessions, weekStartDate, selectTimeOff(state));
		});
}

/** Returns the best free date for `session`: in its own week, or else in the next one. */
export function selectSuggestedMoveDate(
	state: UserState,
	session: Session,
): CalendarDate | undefined {
	const { plannedDate } = session;
	if (plannedDate === null) {
		return undefined;
	}
	return listWeekStartDates(getMoveRange(plannedDate, state.today))
		.filter((weekStartDate) => weekStartDate >= getWeekStartDate(plannedDate))
		.flatMap((weekStartDate) =>
			selectMoves(state, [session], weekStartDate, selectTimeOff(state)),
		)[0]?.date;
}

function isCountSession(state: UserState, { hobbyId }: Session): boolean {
	return selectActiveHobbies(state).some(
		({ id, scheduleMode }) => id === hobbyId && scheduleMode === "count",
	);
}

function selectMoves(
	state: UserState,
	sessions: Session[],
	weekStartDate: CalendarDate,
	timeOff: readonly DateRange[],
): Move[] {
	if (sessions.length === 0) {
		return [];
	}
	return proposeMoves({
		sessions,
		entries: [-1, 0, 1].flatMap((offset) =>
			selectWeekEntries(state, addWeeks(weekStartDate, offset)),
		),
		weekStartDate,
		today: state.today,
		timeOff,
		unavailableWeekdays: state.user.unavailableWeekdays,
	});
}
