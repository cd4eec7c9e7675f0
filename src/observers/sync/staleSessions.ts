import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { createTombstone, isNotDeleted, isMissedSession } from "@/domain/records";
import { commitChanges } from "@/store/actions/recordChanges";
import { selectPendingRecords } from "@/store/selectors/syncSelectors";
import { findRecord } from "@/store/tables/shards";
import type { UserState, UserStore } from "@/store/userStore";

// A phone that has not pulled a schedule change keeps planning the old schedule. The sessions
// that it generates are stale, and once in the past they would break the streak.

/** Deletes this phone's stale sessions, for schedules that `serverHobbies` supersede. */
export async function discardLocalStaleSessions(
	store: UserStore,
	serverHobbies: readonly Hobby[],
): Promise<void> {
	const state = store.getState();
	const rescheduledHobbies = serverHobbies.filter((hobby) =>
		state.hobbies.some(
			({ id, scheduleUpdatedAt }) => id === hobby.id && scheduleUpdatedAt < hobby.scheduleUpdatedAt,
		),
	);
	if (rescheduledHobbies.length === 0) {
		return;
	}
	const sessions = filterUneditedPast(
		selectPendingRecords(state).sessions,
		rescheduledHobbies,
		state,
	);
	if (sessions.length > 0) {
		commitChanges(store, {
			sessions: sessions.map((session) => createTombstone(session, store.getNow())),
		});
		// They are recognizable only until the newer schedule is stored, so they are written first.
		await store.flushWrites();
	}
}

/** Returns tombstones for another phone's stale sessions, for schedules changed on this one. */
export function listRemoteStaleTombstones(
	state: UserState,
	serverSessions: readonly Session[],
	now: Date,
): Session[] {
	const rescheduledHobbies = state.hobbies.filter(
		({ isPending, scheduleStartDate }) => isPending && isSinceLastSync(scheduleStartDate, state),
	);
	return filterUneditedPast(serverSessions, rescheduledHobbies, state)
		.filter(({ id }) => !findRecord(state.sessions.byShard, id))
		.map((session) => createTombstone(session, now));
}

function isSinceLastSync(
	date: CalendarDate | null,
	{ syncCheckpoint: { lastSyncedAt } }: UserState,
): boolean {
	return date !== null && lastSyncedAt !== null && date >= toCalendarDate(new Date(lastSyncedAt));
}

/** Up to the last sync every phone had the same schedule, so no earlier session is stale. */
function filterUneditedPast(
	sessions: readonly Session[],
	hobbies: readonly Hobby[],
	state: UserState,
): Session[] {
	const hobbyIds = new Set(hobbies.map(({ id }) => id));
	return sessions.filter(
		(session) =>
			hobbyIds.has(session.hobbyId) &&
			isNotDeleted(session) &&
			!session.isUserEdited &&
			isMissedSession(session, state.today) &&
			isSinceLastSync(session.plannedDate, state),
	);
}
