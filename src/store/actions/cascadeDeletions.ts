import { eraseDeletedMedia } from "@whittle/contract/merge/mergeMedia";
import { eraseDeletedSession } from "@whittle/contract/merge/mergeSession";
import type { SyncedRecord } from "@whittle/contract/records";
import { weakMapMemoize } from "reselect";
import { getGroup } from "@/utils/recordIndex";
import { selectHobbySessions } from "../selectors/sessionSelectors";
import { markSynced, type StoredMedia, type StoredSession } from "../storedRecords";
import type { UserState, UserStore } from "../userStore";
import { upsertRecords } from "./recordChanges";
import { removeObsoleteTimers } from "./removeObsoleteTimers";

const filterTombstones = weakMapMemoize((sessions: readonly StoredSession[]) =>
	sessions.filter(({ deletedAt }) => deletedAt !== null),
);

/**
 * Deletes what belongs to a deleted hobby or session. It is idempotent. The server cascades too, so
 * these tombstones are not queued for sync.
 */
export function cascadeDeletions(store: UserStore): void {
	const sessions = selectOrphanedSessions(store.getState()).map((session) =>
		eraseDeletedSession({
			...createLocalTombstone(session),
			baseNote: undefined,
			unconfirmedNote: undefined,
		}),
	);
	upsertRecords(store, { sessions });
	const media = selectOrphanedMedia(store.getState())
		.map(createLocalTombstone)
		.map(eraseDeletedMedia);
	upsertRecords(store, { media });
	removeObsoleteTimers(store);
}

function createLocalTombstone<T extends SyncedRecord>(record: T): T {
	return markSynced({ ...record, deletedAt: record.updatedAt });
}

function getDeletedHobbyIds(state: UserState): Set<string> {
	return new Set(state.hobbies.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id));
}

function selectOrphanedSessions(state: UserState): StoredSession[] {
	return [...getDeletedHobbyIds(state)].flatMap((hobbyId) => selectHobbySessions(state, hobbyId));
}

function selectOrphanedMedia(state: UserState): StoredMedia[] {
	return [...state.sessions.byShard.values()]
		.flatMap((sessions) => filterTombstones(sessions))
		.flatMap((session) =>
			getGroup(state.media.bySessionId, session.id).filter(({ id }) =>
				isDeletedWithSession(state, session, id),
			),
		);
}

/** A session's tombstone deletes only the media that it lists: the deleting phone had seen no other. */
export function isDeletedWithSession(
	state: UserState,
	{ deletedAt, hobbyId, isUserEdited, mediaIds }: StoredSession,
	mediaId: string,
): boolean {
	return (
		deletedAt !== null &&
		(getDeletedHobbyIds(state).has(hobbyId) || (isUserEdited && mediaIds.includes(mediaId)))
	);
}
