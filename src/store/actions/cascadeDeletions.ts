import type { SyncedRecord } from "@whittle/contract/records";
import { isLive } from "@/domain/records";
import { listRecords } from "@/utils/recordIndex";
import { markSynced } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState, UserStore } from "../userStore";
import { upsertRecords } from "./recordChanges";
import { removeObsoleteTimers } from "./timerActions";

/**
 * Deletes what belongs to a deleted hobby or session. It is idempotent. The server cascades too, so
 * these tombstones are not queued for sync.
 */
export function cascadeDeletions(store: UserStore): void {
	store.setState((state) => deleteOrphanedMedia(deleteOrphanedSessions(state)));
	removeObsoleteTimers(store);
}

function createLocalTombstone<T extends SyncedRecord>(record: T): T {
	return markSynced({ ...record, deletedAt: record.updatedAt });
}

function getDeletedHobbyIds(state: UserState): Set<string> {
	return new Set(state.hobbies.filter((hobby) => !isLive(hobby)).map((hobby) => hobby.id));
}

function deleteOrphanedSessions(state: UserState): UserState {
	const deletedHobbyIds = getDeletedHobbyIds(state);
	if (deletedHobbyIds.size === 0) {
		return state;
	}
	const sessions = listRecords(state.sessions.byShard)
		.filter((session) => deletedHobbyIds.has(session.hobbyId) && isLive(session))
		.map(createLocalTombstone);
	return { ...state, ...upsertRecords(state, { sessions }) };
}

function deleteOrphanedMedia(state: UserState): UserState {
	const deletedHobbyIds = getDeletedHobbyIds(state);
	const media = listRecords(state.media.liveBySessionId)
		.filter(({ sessionId, remoteKey }) => {
			const session = findRecord(state.sessions.byShard, sessionId);
			if (!session || session.deletedAt === null) {
				return false;
			}
			// Another phone's edit can restore a session, so the server decides about uploaded media.
			return deletedHobbyIds.has(session.hobbyId) || (session.isUserEdited && remoteKey === null);
		})
		.map(createLocalTombstone);
	return { ...state, ...upsertRecords(state, { media }) };
}
