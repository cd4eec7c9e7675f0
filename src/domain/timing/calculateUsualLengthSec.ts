import type { Session } from "@whittle/contract/records";
import { hasMeasuredDuration } from "@whittle/contract/sessionContent";
import meanBy from "lodash/meanBy";
import sortBy from "lodash/sortBy";

const SAMPLE_SIZE = 20;

/** Reports whether `session` is done, has a timed or typed duration, and is not deleted. */
function isMeasuredSession(session: Session): boolean {
	return session.deletedAt === null && session.status === "done" && hasMeasuredDuration(session);
}

/** Returns the median duration of the latest 20 measured `sessions`, or null if there are none. */
export function calculateUsualLengthSec(sessions: readonly Session[]): number | null {
	const measuredSessions = sessions.filter(isMeasuredSession);
	// Sorting plain dates is much cheaper than sorting a long history's records.
	const latestDates = new Set(
		measuredSessions
			.map(({ practiceDate }) => practiceDate)
			.sort()
			.slice(-SAMPLE_SIZE),
	);
	const latestSessions = measuredSessions.filter(({ practiceDate }) =>
		latestDates.has(practiceDate),
	);
	const sample = sortBy(latestSessions, "practiceDate", "completedAt").slice(-SAMPLE_SIZE);
	if (sample.length === 0) {
		return null;
	}
	const middleIndex = (sample.length - 1) / 2;
	const middleSessions = sortBy(sample, "durationSec").slice(
		Math.floor(middleIndex),
		Math.ceil(middleIndex) + 1,
	);
	return Math.round(meanBy(middleSessions, "durationSec"));
}
