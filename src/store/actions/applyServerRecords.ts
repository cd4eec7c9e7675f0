import { overrideDeletion } from "@whittle/contract/merge/mergeSession";
import type { Media, Session, User } from "@whittle/contract/records";
import { hasMeasuredDuration } from "@whittle/contract/sessionContent";
import type { Collection, RecordsByCollection } from "@whittle/contract/sync";
import { getTimerStatus } from "@/domain/timing/timer";
import { getGroup } from "@/utils/recordIndex";
import { selectHobby } from "../selectors/hobbySelectors";
import { selectStoredRecord } from "../selectors/recordSelectors";
import { selectSession } from "../selectors/sessionSelectors";
import { markPending, markSynced, type StoredMedia, type StoredSession } from "../storedRecords";
import type { UserState, UserStore } from "../userStore";
import { addReplacedDurationNotice } from "./noticeActions";
import { upsertRecords } from "./recordChanges";

export type ServerRecords = { user?: User } & { [C in Collection]?: RecordsByCollection[C][] };

/** Replaces local records with the server's versions, and takes them out of the sync queue. */
export function applyServerRecords(store: UserStore, records: ServerRecords): void {
	const { user, hobbies = [], timeOff = [], sessions = [], media = [] } = records;
	// Whether a deleted session is kept depends on its hobby and its media, so those come first.
	upsertRecords(store, {
		user: user && markSynced(user),
		hobbies: hobbies.map(markSynced),
		timeOff: timeOff.map(markSynced),
		media: media.map((record) => toStoredMedia(store.getState(), record)),
	});

	const state = store.getState();
	for (const { id } of sessions.filter((session) => replacesDuration(state, session))) {
		addReplacedDurationNotice(store, id);
	}
	upsertRecords(store, { sessions: sessions.map((session) => toStoredSession(state, session)) });
}

function toStoredMedia(state: UserState, media: Media): StoredMedia {
	const localPath = selectStoredRecord(state, "media", media.id)?.localPath ?? null;
	return markSynced({ ...media, localPath, uploadState: "uploaded" });
}

function toStoredSession(state: UserState, session: Session): StoredSession {
	const deletedSession = session.deletedAt !== null && selectSession(state, session.id);
	return deletedSession && hasLocalContent(state, session)
		? markPending(overrideDeletion(deletedSession, session))
		: markSynced(session);
}

/** No other phone can have seen this one's stopwatch, or media that `tombstone` does not list. */
function hasLocalContent(state: UserState, tombstone: Session): boolean {
	const timer = state.timers[tombstone.id];
	const hasStopwatchTime = timer !== undefined && getTimerStatus(timer) !== "ready";
	const hasUnlistedMedia = getGroup(state.media.bySessionId, tombstone.id).some(
		({ id }) => !tombstone.mediaIds.includes(id),
	);
	return (
		(hasStopwatchTime || hasUnlistedMedia) && selectHobby(state, tombstone.hobbyId) !== undefined
	);
}

function replacesDuration(state: UserState, { id, replacedDurationSec }: Session): boolean {
	const localSession = replacedDurationSec === null ? undefined : selectSession(state, id);
	return (
		localSession !== undefined &&
		hasMeasuredDuration(localSession) &&
		localSession.durationSec === replacedDurationSec
	);
}
