import type { CalendarDate, Instant } from "@whittle/contract/primitives";
import type { Hobby, Session, SyncedRecord } from "@whittle/contract/records";
import type { CalendarMonth } from "./calendar/calendarDate";

export function isNotDeleted(record: SyncedRecord): boolean {
	return record.deletedAt === null;
}

export function isActiveHobby(hobby: Hobby): boolean {
	return isNotDeleted(hobby) && !hobby.archived;
}

/** Returns the date that the plan lists a session on. An unscheduled one has no plannedDate. */
export function getDisplayDate(session: Session): CalendarDate | null {
	return session.plannedDate ?? session.practiceDate;
}

/** Runs for every session at launch, so it repeats `getMonth` to save a call. */
export function getDisplayMonth(session: Session): CalendarMonth | null {
	return getDisplayDate(session)?.slice(0, 7) ?? null;
}

export function isMissedSession(session: Session, today: CalendarDate): boolean {
	return (
		session.status === "planned" && session.plannedDate !== null && session.plannedDate < today
	);
}

/** Returns max(now, previous + 1 ms), so an edit supersedes its base version under any clock. */
export function getNextTimestamp(previous: Instant | null, now: Date): Instant {
	const minimumMs = previous === null ? -Infinity : Date.parse(previous) + 1;
	return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}

export function updateRecord<T extends { updatedAt: Instant }>(
	record: T,
	changes: Partial<NoInfer<T>>,
	now: Date,
): T {
	return { ...record, ...changes, updatedAt: getNextTimestamp(record.updatedAt, now) };
}

export function createTombstone<T extends SyncedRecord>(record: T, now: Date): T {
	const deletedAt = getNextTimestamp(record.updatedAt, now);
	return { ...record, updatedAt: deletedAt, deletedAt };
}

/** Applies a change by the user, after which the planner leaves the session alone. */
export function applyUserEdit(session: Session, changes: Partial<Session>, now: Date): Session {
	return updateRecord(session, { ...changes, isUserEdited: true }, now);
}
