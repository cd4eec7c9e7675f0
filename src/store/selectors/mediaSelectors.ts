import sortBy from "lodash/sortBy";
import { weakMapMemoize } from "reselect";
import { isNotDeleted } from "@/domain/records";
import { getGroup, listRecords } from "@/utils/recordIndex";
import type { StoredMedia } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState } from "../userStore";

export type MediaFile = { id: string; localPath: string };

/** Sorts one session's media, newest first. */
export const sortSessionMedia = weakMapMemoize((media: readonly StoredMedia[]) =>
	media.length < 2 ? [...media] : sortBy(media, "createdAt", "id").reverse(),
);

const listDeletedFiles = weakMapMemoize((shard: readonly StoredMedia[]): MediaFile[] =>
	shard.flatMap(({ id, localPath, deletedAt }) =>
		deletedAt !== null && localPath !== null ? { id, localPath } : [],
	),
);

/** Returns the media record `mediaId`, unless it is deleted. */
export function selectMedia(state: UserState, mediaId: string): StoredMedia | undefined {
	const media = findRecord(state.media.byShard, mediaId);
	return media && isNotDeleted(media) ? media : undefined;
}

/** Returns the files of deleted media that are still on this phone. */
export function selectDeletedMediaFiles(state: UserState): MediaFile[] {
	return [...state.media.byShard.values()].flatMap((shard) => listDeletedFiles(shard));
}

/** Returns the path of each file that a media record or its tombstone refers to. */
export function selectLocalPaths(state: UserState): string[] {
	return listRecords(state.media.byShard).flatMap(({ localPath }) => localPath ?? []);
}

/** Returns a session's media, newest first. */
export function selectSessionMedia(state: UserState, sessionId: string): StoredMedia[] {
	return sortSessionMedia(getGroup(state.media.bySessionId, sessionId));
}
