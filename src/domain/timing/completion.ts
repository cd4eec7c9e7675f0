import { MAX_DURATION_SEC } from "@whittle/contract/limits";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { hasMeasuredDuration, NO_DURATION } from "@whittle/contract/sessionContent";
import { toCalendarDate, toOpenDate } from "../calendar/calendarDate";
import { applyUserEdit, getGoalDate } from "../records";
import { getElapsedSec } from "./getElapsedSec";
import { getTimerStatus } from "./timer";
import type { TimerState } from "./timerState";

/** A paused stopwatch with less time does not determine a scheduled session's practiceDate. */
const MIN_DATED_DURATION_SEC = 60;

type Duration = Pick<Session, keyof typeof NO_DURATION>;

type CompletionInput = {
	session: Session;
	timer: TimerState;
	usualLengthSec: number | null;
	completedAt: Date;
};

export function markSessionDone({
	session,
	timer,
	usualLengthSec,
	completedAt,
}: CompletionInput): Session {
	const date = session.practiceDate ?? session.plannedDate;
	const isDoneEarly = date === null || date > toCalendarDate(completedAt);
	return applyUserEdit(session, {
		status: "done",
		completedAt: completedAt.toISOString(),
		practiceDate: isDoneEarly ? toOpenDate(completedAt) : date,
		hasStopwatchTime: false,
		...(getMeasuredDuration(timer, completedAt) ?? getUsualDuration(usualLengthSec)),
		replacedDurationSec: getUnseenDurationSec(session, timer),
	});
}

/** Returns a duration that arrived from another phone after `timer` had started from an older one. */
function getUnseenDurationSec(
	{ durationSec }: Session,
	{ initialDurationSec = durationSec }: TimerState,
): number | null {
	return durationSec === initialDurationSec ? null : durationSec;
}

/** A measured duration and its practiceDate stay, so that completing again restores them. */
export function markSessionReopened(session: Session): Session {
	const reopened = applyUserEdit(session, {
		status: "planned",
		completedAt: null,
		...(hasMeasuredDuration(session) ? {} : NO_DURATION),
	});
	return { ...reopened, practiceDate: getPausedPracticeDate(reopened, reopened.durationSec ?? 0) };
}

/** `timer` is the stopwatch before it starts. Resuming one keeps the date of its first start. */
export function markStopwatchStarted(session: Session, timer: TimerState, now: Date): Session {
	const isResuming = timer.running || timer.accumulatedSec >= MIN_DATED_DURATION_SEC;
	const today = toCalendarDate(now);
	const startDate = getGoalDate(session) === today ? today : toOpenDate(now);
	return applyUserEdit(session, {
		status: "planned",
		hasStopwatchTime: true,
		practiceDate: isResuming ? (session.practiceDate ?? startDate) : startDate,
	});
}

/** Shows on the session record what its paused or adjusted stopwatch holds. */
export function markStopwatchChanged(session: Session, timer: TimerState): Session {
	return applyUserEdit(session, {
		hasStopwatchTime: getTimerStatus(timer) !== "ready",
		practiceDate: timer.running
			? session.practiceDate
			: getPausedPracticeDate(session, timer.accumulatedSec),
		// Zeroing the stopwatch of a reopened session also discards the duration that it started from.
		...(getTimerStatus(timer) === "ready" ? NO_DURATION : {}),
	});
}

/** An unscheduled session has no other date, so it keeps its practiceDate in any case. */
function getPausedPracticeDate(session: Session, elapsedSec: number): CalendarDate | null {
	const isDated = session.plannedDate === null || elapsedSec >= MIN_DATED_DURATION_SEC;
	return isDated ? session.practiceDate : null;
}

/** Returns the duration that `timer` shows, or null if that is 0 or more than the limit. */
export function getMeasuredDuration(timer: TimerState, now: Date): Duration | null {
	const durationSec = Math.floor(getElapsedSec(timer, now));
	return durationSec > 0 && !exceedsMaxDuration(timer, now)
		? { ...NO_DURATION, durationSec, durationSource: timer.source }
		: null;
}

export function exceedsMaxDuration(timer: TimerState, now: Date): boolean {
	return Math.floor(getElapsedSec(timer, now)) > MAX_DURATION_SEC;
}

function getUsualDuration(usualLengthSec: number | null): Duration {
	return usualLengthSec === null
		? NO_DURATION
		: { ...NO_DURATION, durationSec: usualLengthSec, durationSource: "usual" };
}
