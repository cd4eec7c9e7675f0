import type { Session } from "@whittle/contract/records";
import meanBy from "lodash/meanBy";
import sortBy from "lodash/sortBy";

const SAMPLE_SIZE = 20;

/** Reports whether `session` is live, done, and has a timed or typed duration. */
export function isMeasuredSession({ deletedAt, status, durationSource }: Session): boolean {
	return (
		deletedAt === null &&
		status === "done" &&
		(durationSource === "timed" || durationSource === "typed")
	);
}

/** Returns the id of the hobby whose usual length `session` counts toward, or null. */
export function getMeasuredHobbyId(session: Session): string | null {
	return isMeasuredSession(session) ? session.hobbyId : null;
}

/** Returns the median duration of the latest 20 measured `sessions`, or null if there are none. */
export function calculateUsualLengthSec(sessions: readonly Session[]): number | null {
	const sample = sortBy(sessions.filter(isMeasuredSession), "practiceDate", "completedAt").slice(
		-SAMPLE_SIZE,
	);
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
