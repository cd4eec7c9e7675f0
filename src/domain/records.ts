import type { CalendarDate, Instant } from "@whittle/contract/primitives";
import type { Hobby, Session, SyncedRecord } from "@whittle/contract/records";
import isEmpty from "lodash/isEmpty";

export function isNotDeleted(record: SyncedRecord): boolean {
	return record.deletedAt === null;
}

export function isActiveHobby(hobby: Hobby): boolean {
	return isNotDeleted(hobby) && !hobby.archived;
}

/** Returns the date that screens show a session on: a done one is where it was practised. */
export function getDisplayDate(session: Session): CalendarDate | null {
	return session.status === "done" ? session.practiceDate : getGoalDate(session);
}

/** Returns the date whose week a session counts for. An unscheduled one has no plannedDate. */
export function getGoalDate(session: Session): CalendarDate | null {
	return session.plannedDate ?? session.practiceDate;
}

/** Reports whether a session holds a note, media or time. */
export function hasContent({ note, mediaIds, durationSec, hasStopwatchTime }: Session): boolean {
	return note !== "" || durationSec !== null || hasStopwatchTime || !isEmpty(mediaIds);
}

/** Reports whether a session's note has more than white space. */
export function hasNote({ note }: Session): boolean {
	return note.trim() !== "";
}

/** Returns max(now, previous + 1 ms), so an edit supersedes its base version under any clock. */
export function getNextTimestamp(previous: Instant | undefined, now: Date): Instant {
	const minimumMs = previous === undefined ? -Infinity : Date.parse(previous) + 1;
	return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}

export function createTombstone<T extends SyncedRecord>(record: T, now: Date): T {
	return { ...record, deletedAt: now.toISOString() };
}

export function applyUserEdit(session: Session, changes: Partial<Session>): Session {
	return { ...session, ...changes, isUserEdited: true };
}
