import { weakMapMemoize } from "reselect";
import { isNotDeleted } from "@/domain/records";
import { getTimerStatus } from "@/domain/timing/timer";
import type { RecordIndex } from "@/utils/recordIndex";
import type { StoredHobby, StoredMedia, StoredSession, SyncFlags } from "../storedRecords";
import type { UserState } from "../userStore";
import { selectSession } from "./sessionSelectors";

export type StoredByCollection = {
	hobbies: StoredHobby;
	sessions: StoredSession;
	media: StoredMedia;
};
export type PendingRecords = { [C in keyof StoredByCollection]: StoredByCollection[C][] };

/** What exists only on this phone. */
export type UnsyncedCounts = { changeCount: number; mediaCount: number; stopwatchCount: number };

const filterPending = weakMapMemoize((records: readonly SyncFlags[]) =>
	records.filter((record) => record.isPending),
);

function listPending<T extends SyncFlags>(shards: RecordIndex<T>): T[] {
	return [...shards.values()].flatMap((records) => filterPending(records) as T[]);
}

function hasPending<T extends SyncFlags>(
	shards: RecordIndex<T>,
	isMatch: (record: T) => boolean,
): boolean {
	return [...shards.values()].some((records) => (filterPending(records) as T[]).some(isMatch));
}

/** A refused record stays pending, but leaves the queue until it is edited or retried. */
export function isQueued({ isPending, syncError }: SyncFlags): boolean {
	return isPending && syncError === undefined;
}

export function needsUpload(media: StoredMedia): boolean {
	return isNotDeleted(media) && media.remoteKey === null;
}

/** A media record joins the queue once its file is uploaded. */
function isMediaQueued(media: StoredMedia): boolean {
	return isQueued(media) && !needsUpload(media);
}

export function selectPendingRecords(state: UserState): PendingRecords {
	return {
		hobbies: state.hobbies.filter((hobby) => hobby.isPending),
		sessions: listPending(state.sessions.byShard),
		media: listPending(state.media.byShard),
	};
}

/** Returns the records to push. */
export function selectQueuedRecords(state: UserState): PendingRecords {
	const { hobbies, sessions, media } = selectPendingRecords(state);
	return {
		hobbies: hobbies.filter(isQueued),
		sessions: sessions.filter(isQueued),
		media: media.filter(isMediaQueued),
	};
}

/** Returns the media to upload. A file waits until the server has its session. */
export function selectUploadQueue(state: UserState): StoredMedia[] {
	return listPending(state.media.byShard).filter(
		(media) =>
			isQueued(media) &&
			needsUpload(media) &&
			selectSession(state, media.sessionId)?.isPending === false,
	);
}

/** Runs after every change, so it stops at the first queued record and lists none. */
export function selectHasQueuedChanges(state: UserState): boolean {
	return (
		isQueued(state.user) ||
		state.hobbies.some(isQueued) ||
		hasPending(state.sessions.byShard, isQueued) ||
		hasPending(state.media.byShard, isMediaQueued)
	);
}

export function selectRefusedRecords(
	state: UserState,
): (UserState["user"] | StoredHobby | StoredSession | StoredMedia)[] {
	const { hobbies, sessions, media } = selectPendingRecords(state);
	return [state.user, ...hobbies, ...sessions, ...media].filter(
		({ syncError }) => syncError !== undefined,
	);
}

/** Sessions that the planner generated are not counted, because any phone can generate them. */
export function selectUnsyncedCounts(state: UserState): UnsyncedCounts {
	const { hobbies, sessions, media } = selectPendingRecords(state);
	const mediaCount = media.filter(needsUpload).length;
	const editedSessionCount = sessions.filter((session) => session.isUserEdited).length;
	return {
		changeCount:
			Number(state.user.isPending) +
			hobbies.length +
			editedSessionCount +
			media.length -
			mediaCount,
		mediaCount,
		stopwatchCount: Object.values(state.timers).filter((timer) => getTimerStatus(timer) !== "ready")
			.length,
	};
}

export function selectHasUnsyncedData(state: UserState): boolean {
	return Object.values(selectUnsyncedCounts(state)).some((count) => count > 0);
}
