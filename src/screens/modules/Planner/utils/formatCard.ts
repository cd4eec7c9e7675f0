import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { getTimerStatus } from "@/domain/timing/timer";
import { formatRelativeDate } from "@/i18n/formatDate";
import { formatDuration } from "@/i18n/formatDuration";
import { joinCaption } from "@/i18n/formatList";
import { formatCompletionTime, formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { formatStopwatchStatus } from "./formatEntry";
import { formatSessionProgress } from "./formatProgress";

/** Returns "at 18:42", or "Not timed · 18:42" to explain the dash of a session without a duration. */
export function formatDurationSuffix(session: Session): string | null {
	const time = formatCompletionTime(session);
	if (session.durationSec === null) {
		return joinCaption(getText("record.source.none"), time);
	}
	return time === null ? null : getText("home.doneAt", { time });
}

/** Beside a date, "Paused at 19:58" reads as a time of day, so this writes "20 min so far". */
export function formatDatedCaption(entry: AgendaEntry, today: CalendarDate): string {
	const { date, session, timer } = entry;
	const isPaused = session.status === "planned" && getTimerStatus(timer) === "paused";
	const status = isPaused
		? getText("home.elapsed", { duration: formatDuration(Math.floor(timer.accumulatedSec)) })
		: formatStopwatchStatus(entry);
	return joinCaption(formatRelativeDate(date, today), status);
}

export function formatCaption(entry: AgendaEntry, today: CalendarDate): string {
	return formatStopwatchStatus(entry) ?? formatPlanStatus(entry, today);
}

function formatPlanStatus({ session, state, progress }: AgendaEntry, today: CalendarDate): string {
	if (state === "planned" && session.plannedDate === null) {
		return getText("plan.extraSession");
	}
	const hasProgress = state === "planned" || state === "done";
	return hasProgress ? formatSessionProgress(progress, today) : formatSessionState(state);
}
