import { getTimerStatus } from "@/domain/timing/timer";
import { formatDate } from "@/i18n/formatDate";
import { formatClock } from "@/i18n/formatDuration";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { joinLabel } from "./formatLabel";

/** Returns "Guitar, Monday 1 March", which identifies a session to a screen reader. */
export function formatEntryName({ hobby, date }: AgendaEntry): string {
	return joinLabel(hobby.name, formatDate(date, "longDate"));
}

/** Returns "Guitar, Monday 1 March, Planned". */
export function formatEntryLabel(entry: AgendaEntry): string {
	return joinLabel(formatEntryName(entry), formatSessionState(entry.state));
}

/** Returns "Running" or "Paused at 12:40" for an unfinished session with stopwatch time. */
export function formatStopwatchStatus({ session, timer }: AgendaEntry): string | null {
	if (session.status !== "planned" || getTimerStatus(timer) === "ready") {
		return null;
	}
	return timer.running
		? getText("timer.status.running")
		: getText("home.pausedAt", { time: formatClock(timer.accumulatedSec) });
}
