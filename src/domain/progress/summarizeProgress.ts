import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import range from "lodash/range";
import { buildIndex } from "@/utils/recordIndex";
import { addMonths, type CalendarMonth, getMonth } from "../calendar/calendarDate";
import { calculateStreaks, type Streaks } from "./calculateStreak";
import { type DoneSession, isDoneSession, sumDurationSec } from "./practice";

const CALENDAR_MONTH_COUNT = 12;

export type ProgressSummary = {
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
	const doneSessions = sessions.filter(isDoneSession);
	const totals = [...buildIndex(doneSessions, (session) => session.hobbyId)].map(
		([hobbyId, hobbySessions]) => ({ hobbyId, durationSec: sumDurationSec(hobbySessions) }),
	);
	const firstMonth = addMonths(getMonth(today), 1 - CALENDAR_MONTH_COUNT);
	return {
		streaks: calculateStreaks({ sessions, today }),
		totalSec: sumDurationSec(totals),
		totalSecByHobbyId: new Map(totals.map(({ hobbyId, durationSec }) => [hobbyId, durationSec])),
		months: range(CALENDAR_MONTH_COUNT).map((index) => addMonths(getMonth(today), -index)),
		recentSessions: doneSessions.filter((session) => session.practiceDate >= firstMonth),
	};
}
