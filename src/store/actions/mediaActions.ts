import type { Media } from "@whittle/contract/records";
import union from "lodash/union";
import type { MediaIdentity } from "@/domain/media/mediaPaths";
import { applyUserEdit, createTombstone } from "@/domain/records";
import { selectMedia } from "../selectors/mediaSelectors";
import { selectStoredRecord } from "../selectors/recordSelectors";
import { selectSession } from "../selectors/sessionSelectors";
import type { StoredMedia } from "../storedRecords";
import type { UserStore } from "../userStore";
import { commitChanges, upsertRecords } from "./recordChanges";

type NewMedia = MediaIdentity & Pick<Media, "durationSec" | "filterId"> & { localPath: string };

/** Attaches a file that is already at `localPath`. Like any edit, it restores a deleted session. */
export function addMedia(store: UserStore, media: NewMedia): void {
	const session = selectStoredRecord(store.getState(), "sessions", media.sessionId);
	if (!session) {
		throw new RangeError(`sessionId must identify a stored session, received ${media.sessionId}`);
	}
	const createdAt = store.getNow().toISOString();
	const mediaIds = union(session.deletedAt === null ? session.mediaIds : [], [media.id]).sort();
	commitChanges(store, {
		sessions: [applyUserEdit(session, { deletedAt: null, mediaIds })],
		media: [
			{
				...media,
				remoteKey: null,
				uploadState: "pending",
				createdAt,
				fieldVersions: {},
				updatedAt: createdAt,
				deletedAt: null,
			},
		],
	});
}

export function deleteMedia(store: UserStore, mediaId: string): void {
	const media = selectMedia(store.getState(), mediaId);
	if (!media) {
		return;
	}
	const session = selectSession(store.getState(), media.sessionId);
	// A merge can have left the id of media that another phone deleted.
	const isRemaining = (id: string): boolean =>
		id !== mediaId && !selectStoredRecord(store.getState(), "media", id)?.deletedAt;
	commitChanges(store, {
		sessions: session && [
			applyUserEdit(session, { mediaIds: session.mediaIds.filter(isRemaining) }),
		],
		media: [createTombstone(media, store.getNow())],
	});
}

/** Records where a file is. That is not an edit: updatedAt and the pending flag stay the same. */
export function updateFileState(
	store: UserStore,
	mediaId: string,
	changes: Partial<Pick<StoredMedia, "localPath" | "remoteKey" | "uploadState" | "syncError">>,
): void {
	const media = selectStoredRecord(store.getState(), "media", mediaId);
	if (media) {
		upsertRecords(store, { media: [{ ...media, ...changes }] });
	}
}
