import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import range from "lodash/range";
import { addMonths, type CalendarMonth, getMonth } from "../calendar/calendarDate";
import { calculateStreaks, type Streaks } from "./calculateStreak";
import { type DoneSession, isDoneSession, sumDurationSec } from "./practice";

const CALENDAR_MONTH_COUNT = 12;

export type ProgressSummary = {
	hasHistory: boolean;
	streaks: Streaks;
	totalSec: number | null;
	totalSecByHobbyId: ReadonlyMap<string, number | null>;
	/** The last twelve months, newest first. */
	months: CalendarMonth[];
	/** The done sessions of those months. */
	recentSessions: DoneSession[];
};

type Input = { sessions: readonly Session[]; today: CalendarDate };

/** Returns every figure of the Progress tab. */
export function summarizeProgress({ sessions, today }: Input): ProgressSummary {
	const firstMonth = addMonths(getMonth(today), 1 - CALENDAR_MONTH_COUNT);
	// A mutable total takes one lookup for each session, where a number would take two.
	const totals = new Map<string, { durationSec: number }>();
	const recentSessions: DoneSession[] = [];
	for (const session of sessions.filter(isDoneSession)) {
		const total = totals.get(session.hobbyId);
		if (total) {
			total.durationSec += session.durationSec ?? 0;
		} else {
			totals.set(session.hobbyId, { durationSec: session.durationSec ?? 0 });
		}
		if (session.practiceDate >= firstMonth) {
			recentSessions.push(session);
		}
	}

	return {
		hasHistory: totals.size > 0,
		streaks: calculateStreaks({ sessions, today }),
		totalSec: sumDurationSec([...totals.values()]),
		totalSecByHobbyId: new Map(
			[...totals].map(([hobbyId, total]) => [hobbyId, total.durationSec || null]),
		),
		months: range(CALENDAR_MONTH_COUNT).map((index) => addMonths(getMonth(today), -index)),
		recentSessions,
	};
}
