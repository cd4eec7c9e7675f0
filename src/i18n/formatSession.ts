import type { Session } from "@whittle/contract/records";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import type { SessionState } from "@/domain/planning/planEntry";
import { formatTime } from "./formatDate";
import { formatDuration } from "./formatDuration";
import { getText } from "./getText";

/** Returns the duration of `session`, marked with "~" when it is the usual length. */
export function formatSessionDuration({ durationSec, durationSource }: Session): string {
	const duration = formatDuration(durationSec);
	return durationSource === "usual" ? getText("duration.approximate", { duration }) : duration;
}

export function formatSessionState(state: SessionState): string {
	return getText(`session.status.${state}`);
}

/** Returns the time of completion, or null if `session` was marked done on another day. */
export function formatCompletionTime({ completedAt, practiceDate }: Session): string | null {
	if (completedAt === null) {
		return null;
	}
	const instant = new Date(completedAt);
	return toCalendarDate(instant) === practiceDate ? formatTime(instant) : null;
}

export function formatUsualLength(usualLengthSec: number | null): string | null {
	return usualLengthSec === null
		? null
		: getText("session.usually", { duration: formatDuration(usualLengthSec) });
}
