import type { Session } from "./records";

export const NO_DURATION = {
	durationSec: null,
	durationSource: null,
	replacedDurationSec: null,
} satisfies Partial<Session>;

/** The fields of a session in which the user has recorded nothing. */
export const NO_CONTENT = {
	...NO_DURATION,
	status: "planned",
	completedAt: null,
	hasStopwatchTime: false,
	note: "",
} satisfies Partial<Session>;

export function hasMeasuredDuration({ durationSource }: Session): boolean {
	return durationSource === "timed" || durationSource === "typed";
}

/** Returns `session` as it was before its first edit. */
export function getUneditedSession(session: Session): Session {
	return {
		...session,
		...NO_CONTENT,
		plannedDate: session.originalDate,
		practiceDate: null,
		mediaIds: [],
		isUserEdited: false,
		deletedAt: null,
	};
}
