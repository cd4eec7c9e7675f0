import type { Collection } from "@whittle/contract/sync";
import { weakMapMemoize } from "reselect";
import { isNotDeleted } from "@/domain/records";
import { getTimerStatus } from "@/domain/timing/timer";
import type { RecordIndex } from "@/utils/recordIndex";
import type {
	StoredByCollection,
	StoredMedia,
	StoredSession,
	StoredUser,
	SyncFlags,
} from "../storedRecords";
import type { UserState } from "../userStore";
import { selectSession } from "./sessionSelectors";

export type PendingRecords = { [C in Collection]: StoredByCollection[C][] };

/** What exists only on this phone. */
export type UnsyncedCounts = { changeCount: number; mediaCount: number; stopwatchCount: number };

/** Returns a filter over a table's shards that runs again only on the shards that changed. */
function createShardFilter<T>(isMatch: (record: T) => boolean): (shards: RecordIndex<T>) => T[] {
	const filterShard = weakMapMemoize((records: readonly T[]) => records.filter(isMatch));
	return weakMapMemoize((shards: RecordIndex<T>) =>
		[...shards.values()].flatMap((records) => filterShard(records)),
	);
}

const listPendingSessions = createShardFilter<StoredSession>(({ isPending }) => isPending);
const listPendingMedia = createShardFilter<StoredMedia>(({ isPending }) => isPending);
/** A media record joins the queue once its file is uploaded. */
const listQueuedMedia = createShardFilter<StoredMedia>(
	(media) => isQueued(media) && !needsUpload(media),
);
const listQueuedUploads = createShardFilter<StoredMedia>(
	(media) => isQueued(media) && needsUpload(media),
);

/** A rejected record stays pending, but leaves the queue until it is edited or retried. */
export function isQueued({ isPending, syncError }: SyncFlags): boolean {
	return isPending && syncError === undefined;
}

export function needsUpload(media: StoredMedia): boolean {
	return isNotDeleted(media) && media.remoteKey === null;
}

export function selectPendingRecords(state: UserState): PendingRecords {
	return {
		hobbies: state.hobbies.filter(({ isPending }) => isPending),
		timeOff: state.timeOff.filter(({ isPending }) => isPending),
		sessions: listPendingSessions(state.sessions.byShard),
		media: listPendingMedia(state.media.byShard),
	};
}

/** Returns the records to push. Those of one shard are adjacent, so a batch rewrites few shards. */
export function selectQueuedRecords(state: UserState): PendingRecords {
	return {
		hobbies: state.hobbies.filter(isQueued),
		timeOff: state.timeOff.filter(isQueued),
		sessions: listPendingSessions(state.sessions.byShard).filter(isQueued),
		media: listQueuedMedia(state.media.byShard),
	};
}

/** Returns the media to upload. A file waits until the server has its session. */
export function selectUploadQueue(state: UserState): StoredMedia[] {
	// A record recovered from its file may be on the server already.
	if (state.syncCheckpoint.isAwaitingRepair) {
		return [];
	}
	return listQueuedUploads(state.media.byShard).filter(
		(media) => selectSession(state, media.sessionId)?.isPending === false,
	);
}

/** Reports whether any record but a media record is queued. */
export function selectHasQueuedEdits(state: UserState): boolean {
	return (
		[state.user, ...state.hobbies, ...state.timeOff].some(isQueued) ||
		listPendingSessions(state.sessions.byShard).some(isQueued)
	);
}

export function selectHasQueuedChanges(state: UserState): boolean {
	return selectHasQueuedEdits(state) || listQueuedMedia(state.media.byShard).length > 0;
}

export function selectRefusedRecords(
	state: UserState,
): (StoredUser | StoredByCollection[Collection])[] {
	const { hobbies, timeOff, sessions, media } = selectPendingRecords(state);
	return [state.user, ...hobbies, ...timeOff, ...sessions, ...media].filter(
		({ syncError }) => syncError !== undefined,
	);
}

/** Sessions that the planner generated are not counted, because any phone can generate them. */
export function selectUnsyncedCounts(state: UserState): UnsyncedCounts {
	const { hobbies, timeOff, sessions, media } = selectPendingRecords(state);
	const editedSessions = sessions.filter((session) => session.isUserEdited);
	const uploadedMedia = media.filter((record) => !needsUpload(record));
	const timers = Object.values(state.timers).filter((timer) => getTimerStatus(timer) !== "ready");
	return {
		changeCount:
			Number(state.user.isPending) +
			hobbies.length +
			timeOff.length +
			editedSessions.length +
			uploadedMedia.length,
		mediaCount: media.length - uploadedMedia.length,
		stopwatchCount: timers.length,
	};
}

export function selectHasUnsyncedData(state: UserState): boolean {
	return Object.values(selectUnsyncedCounts(state)).some((count) => count > 0);
}
