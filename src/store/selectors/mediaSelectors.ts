import sortBy from "lodash/sortBy";
import { weakMapMemoize } from "reselect";
import { isNotDeleted } from "@/domain/records";
import { getGroup, listRecords } from "@/utils/recordIndex";
import type { StoredMedia } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState } from "../userStore";
import { selectHobbySessions } from "./sessionSelectors";

const sortNewestFirst = weakMapMemoize((media: readonly StoredMedia[]) =>
	sortBy(media, "createdAt", "id").reverse(),
);

/** Returns the live media record `mediaId`. */
export function selectMedia(state: UserState, mediaId: string): StoredMedia | undefined {
	const media = findRecord(state.media.byShard, mediaId);
	return media && isNotDeleted(media) ? media : undefined;
}

export function selectDeletedMediaFiles(state: UserState): { id: string; localPath: string }[] {
	return listRecords(state.media.byShard).flatMap(({ id, localPath, deletedAt }) =>
		deletedAt !== null && localPath !== null ? { id, localPath } : [],
	);
}

/** Returns a session's live media, newest first. */
export function selectSessionMedia(state: UserState, sessionId: string): StoredMedia[] {
	return sortNewestFirst(getGroup(state.media.bySessionId, sessionId));
}

/** Returns the live media of `sessions`, newest first. */
export function selectMediaOfSessions(
	state: UserState,
	sessions: readonly { id: string }[],
): StoredMedia[] {
	return sortNewestFirst(sessions.flatMap(({ id }) => getGroup(state.media.bySessionId, id)));
}

/** Returns a hobby's live media, newest first. It scans the whole history. */
export function selectHobbyMedia(state: UserState, hobbyId: string): StoredMedia[] {
	return selectMediaOfSessions(state, selectHobbySessions(state, hobbyId));
}
