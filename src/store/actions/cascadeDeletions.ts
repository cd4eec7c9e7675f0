import type { SyncedRecord } from "@whittle/contract/records";
import { isNotDeleted } from "@/domain/records";
import { listRecords } from "@/utils/recordIndex";
import { markSynced, type StoredMedia, type StoredSession } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState, UserStore } from "../userStore";
import { upsertRecords } from "./recordChanges";
import { removeObsoleteTimers } from "./timerActions";

/**
 * Deletes what belongs to a deleted hobby or session. It is idempotent. The server cascades too, so
 * these tombstones are not queued for sync.
 */
export function cascadeDeletions(store: UserStore): void {
	upsertRecords(store, {
		sessions: selectOrphanedSessions(store.getState()).map(createLocalTombstone),
	});
	upsertRecords(store, { media: selectOrphanedMedia(store.getState()).map(createLocalTombstone) });
	removeObsoleteTimers(store);
}

function createLocalTombstone<T extends SyncedRecord>(record: T): T {
	return markSynced({ ...record, deletedAt: record.updatedAt });
}

function getDeletedHobbyIds(state: UserState): Set<string> {
	return new Set(state.hobbies.filter((hobby) => !isNotDeleted(hobby)).map((hobby) => hobby.id));
}

function selectOrphanedSessions(state: UserState): StoredSession[] {
	const deletedHobbyIds = getDeletedHobbyIds(state);
	if (deletedHobbyIds.size === 0) {
		return [];
	}
	return listRecords(state.sessions.byShard).filter(
		(session) => deletedHobbyIds.has(session.hobbyId) && isNotDeleted(session),
	);
}

function selectOrphanedMedia(state: UserState): StoredMedia[] {
	const deletedHobbyIds = getDeletedHobbyIds(state);
	return listRecords(state.media.bySessionId).filter(({ sessionId, remoteKey }) => {
		const session = findRecord(state.sessions.byShard, sessionId);
		if (!session || session.deletedAt === null) {
			return false;
		}
		// Another phone's edit can restore a session, so the server decides about uploaded media.
		return deletedHobbyIds.has(session.hobbyId) || (session.isUserEdited && remoteKey === null);
	});
}
