import type { SyncedRecord } from "@whittle/contract/records";
import pickBy from "lodash/pickBy";
import size from "lodash/size";
import { isLive } from "@/domain/records";
import { selectSession } from "../selectors/sessionSelectors";
import { markSynced } from "../storedRecords";
import { listRecords } from "../tables/recordIndex";
import { findRecord } from "../tables/shards";
import type { UserState, UserStore } from "../userStore";
import { upsertRecords } from "./recordChanges";

/**
 * Deletes the sessions of deleted hobbies, the media of deleted sessions, and the timers of done
 * or deleted sessions. It is idempotent. The server cascades too, so nothing is queued for sync.
 */
export function cascadeDeletions(store: UserStore): void {
	store.setState((state) => removeStaleTimers(deleteOrphanedMedia(deleteOrphanedSessions(state))));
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
		.filter(({ sessionId, createdAt }) => {
			const session = findRecord(state.sessions.byShard, sessionId);
			if (!session || session.deletedAt === null) {
				return false;
			}
			// Media attached after the deletion restores the session when both have synced.
			return (
				deletedHobbyIds.has(session.hobbyId) ||
				(session.isUserEdited && session.deletedAt >= createdAt)
			);
		})
		.map(createLocalTombstone);
	return { ...state, ...upsertRecords(state, { media }) };
}

function removeStaleTimers(state: UserState): UserState {
	const timers = pickBy(state.timers, ({ sessionId }) => {
		const session = selectSession(state, sessionId);
		return session !== undefined && session.status !== "done";
	});
	return size(timers) === size(state.timers) ? state : { ...state, timers };
}
