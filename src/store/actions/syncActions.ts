import type { Hobby, Media, Session } from "@whittle/contract/records";
import { isNotDeleted } from "@/domain/records";
import { listRecords } from "@/utils/recordIndex";
import { selectPendingRecords } from "../selectors/syncSelectors";
import { markPending, markSynced, type StoredMedia } from "../storedRecords";
import { findRecord } from "../tables/shards";
import type { UserState, UserStore } from "../userStore";
import { commitChanges, upsertRecords } from "./recordChanges";

export type ServerRecords = { hobbies?: Hobby[]; sessions?: Session[]; media?: Media[] };

/** Replaces local records with the server's versions and clears their pending flags. */
export function applyServerRecords(
	store: UserStore,
	{ hobbies, sessions, media }: ServerRecords,
): void {
	upsertRecords(store, {
		hobbies: hobbies?.map(markSynced),
		sessions: sessions?.map(markSynced),
		media: media?.map((record) => toStoredMedia(store.getState(), record)),
	});
}

export function requeueRefusedRecords(store: UserStore): void {
	commitChanges(store, selectPendingRecords(store.getState()));
	store.setState(({ user }) => ({ user: user.isPending ? markPending(user) : user }));
}

/** Queues every record and local file, for a server that was restored from an older backup. */
export function requeueAllRecords(store: UserStore): void {
	const { user, hobbies, sessions, media, syncCheckpoint } = store.getState();
	commitChanges(store, {
		hobbies,
		sessions: listRecords(sessions.byShard),
		media: listRecords(media.byShard)
			.filter((record) => record.localPath !== null || !isNotDeleted(record))
			.map((record) => ({ ...record, remoteKey: null, uploadState: "pending" })),
	});
	store.setState({ user: markPending(user), syncCheckpoint: { ...syncCheckpoint, cursor: 0 } });
}

export function updateSyncCheckpoint(
	store: UserStore,
	changes: Partial<UserState["syncCheckpoint"]>,
): void {
	store.setState(({ syncCheckpoint }) => ({ syncCheckpoint: { ...syncCheckpoint, ...changes } }));
}

function toStoredMedia(state: UserState, media: Media): StoredMedia {
	const localPath = findRecord(state.media.byShard, media.id)?.localPath ?? null;
	return markSynced({ ...media, localPath, uploadState: "uploaded" });
}
