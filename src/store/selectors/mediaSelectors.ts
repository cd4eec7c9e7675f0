import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import { weakMapMemoize } from "reselect";
import { getDisplayDate, isNotDeleted } from "@/domain/records";
import { getGroup, type RecordIndex } from "@/utils/recordIndex";
import type { StoredMedia } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState } from "../userStore";
import { selectMonths, selectMonthSessions } from "./monthSelectors";

/** `date` is the date of the media's session. */
export type DatedMedia = { media: StoredMedia; date: CalendarDate };

type MediaFile = { id: string; localPath: string };

const sortNewestFirst = weakMapMemoize((media: readonly StoredMedia[]) =>
	media.length < 2 ? [...media] : sortBy(media, "createdAt", "id").reverse(),
);

const listDatedMedia = weakMapMemoize(
	(sessions: readonly Session[], mediaBySessionId: RecordIndex<StoredMedia>): DatedMedia[] => {
		const sessionsWithMedia = sessions.filter(({ id }) => mediaBySessionId.has(id));
		return orderBy(
			sessionsWithMedia,
			[getDisplayDate, "completedAt", "id"],
			["desc", "desc", "asc"],
		).flatMap((session) => {
			const date = getDisplayDate(session);
			return date
				? sortNewestFirst(getGroup(mediaBySessionId, session.id)).map((media) => ({ media, date }))
				: [];
		});
	},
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

/** Returns a session's media, newest first. */
export function selectSessionMedia(state: UserState, sessionId: string): StoredMedia[] {
	return sortNewestFirst(getGroup(state.media.bySessionId, sessionId));
}

/** Returns a hobby's media by session date and then by createdAt, newest first. */
export function selectDatedHobbyMedia(state: UserState, hobbyId: string): DatedMedia[] {
	return selectMonths(state)
		.reverse()
		.flatMap((month) =>
			listDatedMedia(selectMonthSessions(state, month, hobbyId), state.media.bySessionId),
		);
}

/** Like selectDatedHobbyMedia, without the dates. */
export function selectHobbyMedia(state: UserState, hobbyId: string): StoredMedia[] {
	return selectDatedHobbyMedia(state, hobbyId).map(({ media }) => media);
}
