import { MAX_DURATION_SEC } from "@whittle/contract/limits";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { toCalendarDate } from "../calendar/calendarDate";
import { applyUserEdit, getNextTimestamp } from "../records";
import { isMeasuredSession } from "./calculateUsualLengthSec";
import { getElapsedSec } from "./getElapsedSec";
import type { TimerState } from "./timerState";

type Duration = Pick<Session, "durationSec" | "durationSource">;

const UNKNOWN_DURATION: Duration = { durationSec: null, durationSource: null };

type CompletionInput = {
	session: Session;
	timer: TimerState;
	usualLengthSec: number | null;
	/** Precedes `now` for a completion that the widget recorded while the app was closed. */
	completedAt: Date;
	now: Date;
};

/** Applies a change to the done state, completedAt, practiceDate or the duration. */
export function applyCompletionEdit(
	session: Session,
	changes: Partial<Session>,
	now: Date,
): Session {
	const completionUpdatedAt = getNextTimestamp(session.completionUpdatedAt, now);
	return applyUserEdit(session, { ...changes, completionUpdatedAt }, now);
}

export function markSessionDone({
	session,
	timer,
	usualLengthSec,
	completedAt,
	now,
}: CompletionInput): Session {
	return applyCompletionEdit(
		session,
		{
			status: "done",
			completedAt: completedAt.toISOString(),
			practiceDate: resolvePracticeDate(session, toCalendarDate(completedAt)),
			...(getMeasuredDuration(timer, completedAt) ?? getUsualDuration(usualLengthSec)),
		},
		now,
	);
}

/** A measured duration and its practiceDate stay, so that completing again restores them. */
export function markSessionReopened(session: Session, now: Date): Session {
	const reopened = applyCompletionEdit(session, { status: "planned", completedAt: null }, now);
	if (isMeasuredSession(session)) {
		return reopened;
	}
	const practiceDate = session.plannedDate === null ? session.practiceDate : null;
	return { ...reopened, ...UNKNOWN_DURATION, practiceDate };
}

function resolvePracticeDate(
	{ practiceDate, plannedDate }: Session,
	completionDate: CalendarDate,
): CalendarDate {
	const date = practiceDate ?? plannedDate ?? completionDate;
	return date < completionDate ? date : completionDate;
}

/** Returns the duration that `timer` shows, or null if that is 0 or more than the limit. */
export function getMeasuredDuration(timer: TimerState, now: Date): Duration | null {
	const durationSec = Math.floor(getElapsedSec(timer, now));
	return durationSec > 0 && !exceedsMaxDuration(timer, now)
		? { durationSec, durationSource: timer.source }
		: null;
}

export function exceedsMaxDuration(timer: TimerState, now: Date): boolean {
	return Math.floor(getElapsedSec(timer, now)) > MAX_DURATION_SEC;
}

function getUsualDuration(usualLengthSec: number | null): Duration {
	return usualLengthSec === null
		? UNKNOWN_DURATION
		: { durationSec: usualLengthSec, durationSource: "usual" };
}
