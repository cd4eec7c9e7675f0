import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { listWeekDates } from "../calendar/calendarDate";
import { getWeekRange, isInRange } from "../calendar/dateRange";
import { isDoneSession, sumDurationSec } from "./practice";

export type ChartDay = { date: CalendarDate; totalSec: number | null; sessions: Session[] };

type Input = { sessions: readonly Session[]; weekStartDate: CalendarDate };

/** Returns the done sessions of each day from Monday to Sunday, by practiceDate. */
export function buildWeekChart({ sessions, weekStartDate }: Input): ChartDay[] {
	const range = getWeekRange(weekStartDate);
	const weekSessions = sortBy(
		sessions.filter((session) => isInRange(session.practiceDate, range) && isDoneSession(session)),
		"completedAt",
	);
	return listWeekDates(weekStartDate).map((date) => {
		const daySessions = weekSessions.filter((session) => session.practiceDate === date);
		return { date, totalSec: sumDurationSec(daySessions), sessions: daySessions };
	});
}
