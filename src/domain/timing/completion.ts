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

export function markSessionDone(input: CompletionInput): Session {
	const { session, completedAt, now } = input;
	return applyCompletionEdit(
		session,
		{
			status: "done",
			completedAt: completedAt.toISOString(),
			practiceDate: resolvePracticeDate(session, toCalendarDate(completedAt)),
			...resolveDuration(input),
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

function resolveDuration({ timer, usualLengthSec, completedAt }: CompletionInput): Duration {
	const elapsedSec = Math.floor(getElapsedSec(timer, completedAt));
	if (elapsedSec > 0 && elapsedSec <= MAX_DURATION_SEC) {
		return { durationSec: elapsedSec, durationSource: timer.source };
	}
	return usualLengthSec === null
		? UNKNOWN_DURATION
		: { durationSec: usualLengthSec, durationSource: "usual" };
}
