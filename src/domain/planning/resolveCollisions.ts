import type { CalendarDate, Weekday } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { buildIndex } from "@/utils/recordIndex";
import { countDaysBetween } from "../calendar/calendarDate";
import type { DateRange } from "../calendar/dateRange";
import { hasContent } from "../records";
import { isAvailableDate } from "./pauses";

type Input = {
	/** One week's sessions, without tombstones. */
	sessions: readonly Session[];
	/** The dates of that week from today on. */
	dates: CalendarDate[];
	today: CalendarDate;
	timeOff: readonly DateRange[];
	unavailableWeekdays: readonly Weekday[];
};

/**
 * Returns the moved sessions that leave each hobby at most one planned session a day. The one with
 * content stays, or else the one with the earlier originalDate. Another one returns to its own
 * date, or takes the nearest vacant one.
 */
export function resolveCollisions(input: Input): Session[] {
	const sessionsByHobbyId = buildIndex(input.sessions, ({ hobbyId }) => hobbyId);
	return [...sessionsByHobbyId.values()].flatMap((sessions) =>
		resolveHobbyCollisions({ ...input, sessions }),
	);
}

function resolveHobbyCollisions({
	sessions,
	dates,
	today,
	timeOff,
	unavailableWeekdays,
}: Input): Session[] {
	const vacantDates = new Set(
		dates.filter((date) => !sessions.some(({ plannedDate }) => plannedDate === date)),
	);

	function findNewDate(originalDate: CalendarDate, date: CalendarDate): CalendarDate {
		// The pass over another week resolves any collision there.
		if (originalDate >= today && !dates.includes(originalDate)) {
			return originalDate;
		}
		const [vacantDate] = sortBy(
			[...vacantDates],
			(other) => other !== originalDate,
			(other) => !isAvailableDate(timeOff, unavailableWeekdays, other),
			(other) => Math.abs(countDaysBetween(date, other)),
		);
		return vacantDate ?? originalDate;
	}

	const movedSessions: Session[] = [];
	for (const date of dates) {
		for (const session of listDisplacedSessions(sessions, date, vacantDates.size > 0)) {
			const plannedDate = findNewDate(session.originalDate ?? date, date);
			if (plannedDate !== date) {
				vacantDates.delete(plannedDate);
				movedSessions.push({ ...session, plannedDate });
			}
		}
	}
	return movedSessions;
}

function listDisplacedSessions(
	sessions: readonly Session[],
	date: CalendarDate,
	hasVacantDate: boolean,
): Session[] {
	const daySessions = sessions.filter(({ plannedDate }) => plannedDate === date);
	if (daySessions.length < 2) {
		return [];
	}
	const isPlanned = ({ status }: Session): boolean => status === "planned";
	const [, ...otherSessions] = sortBy(
		daySessions,
		isPlanned,
		(session) => !hasContent(session),
		// In a full week, only a session that came from another date has somewhere to go.
		({ originalDate }) => !hasVacantDate && originalDate !== date,
		"originalDate",
	);
	return otherSessions.filter(isPlanned);
}
