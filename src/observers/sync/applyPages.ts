import type { Media, Session, SyncedRecord, User } from "@whittle/contract/records";
import type { ChangesResponse, Collection, RecordsByCollection } from "@whittle/contract/sync";
import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import pick from "lodash/pick";
import { isNotDeleted } from "@/domain/records";
import { upsertRecords } from "@/store/actions/recordChanges";
import { updateSyncCheckpoint } from "@/store/actions/syncActions";
import { correctInferredVersions } from "@/store/persistence/migrateRecords";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { needsUpload } from "@/store/selectors/syncSelectors";
import {
	markPending,
	type StoredMedia,
	type StoredSession,
	type SyncFlags,
} from "@/store/storedRecords";
import type { UserState, UserStore } from "@/store/userStore";
import { resolveUnconfirmedNotes } from "./noteBases";
import { receiveRecords } from "./receiveRecords";

type Page = { [C in Collection]: RecordsByCollection[C][] };

/** Applies the records of consecutive `pages`, and then advances the cursor. */
export function applyPages(store: UserStore, pages: ChangesResponse[]): void {
	const lastPage = pages.at(-1);
	if (!lastPage) {
		return;
	}
	const state = store.getState();
	function listNewRecords<C extends Collection>(collection: C): RecordsByCollection[C][] {
		const isDeletionFinal = collection === "hobbies" || collection === "media";
		const latestRecords = Object.values(
			keyBy(
				pages.flatMap((page: Page) => page[collection]),
				"id",
			),
		);
		return latestRecords.filter(
			(record) =>
				isReplaceable(selectStoredRecord(state, collection, record.id), record) ||
				(isDeletionFinal && record.deletedAt !== null),
		);
	}

	const serverSessions = pages.flatMap(({ sessions }) => sessions);
	upsertRecords(store, { sessions: listCorrectedSessions(state, serverSessions) });
	upsertRecords(store, {
		sessions: resolveUnconfirmedNotes(store.getState(), serverSessions),
		media: listAlreadyUploadedMedia(
			state,
			pages.flatMap(({ media }) => media),
		),
	});
	receiveRecords(store, {
		user: isReplaceable(state.user, lastPage.user) ? lastPage.user : undefined,
		hobbies: listNewRecords("hobbies"),
		timeOff: listNewRecords("timeOff"),
		sessions: listNewRecords("sessions"),
		media: listNewRecords("media"),
	});
	updateSyncCheckpoint(store, { cursor: lastPage.cursor });
}

/**
 * A pending record is left alone, because pushing it returns the merged version. An equal one is
 * this phone's own push.
 */
function isReplaceable(localRecord: SyncFlags | undefined, record: SyncedRecord | User): boolean {
	return (
		!localRecord ||
		(!localRecord.isPending && !isEqual(pick(localRecord, Object.keys(record)), record))
	);
}

function listCorrectedSessions(state: UserState, serverSessions: Session[]): StoredSession[] {
	return serverSessions.flatMap((serverSession) => {
		const session = selectStoredRecord(state, "sessions", serverSession.id);
		return session?.hasInferredVersions ? correctInferredVersions(session, serverSession) : [];
	});
}

/** Returns the media that awaits an upload although the server has its file, marked as uploaded. */
function listAlreadyUploadedMedia(state: UserState, serverMedia: Media[]): StoredMedia[] {
	return serverMedia.filter(isNotDeleted).flatMap(({ id, remoteKey }) => {
		const media = selectStoredRecord(state, "media", id);
		return media && needsUpload(media)
			? markPending({ ...media, remoteKey, uploadState: "uploaded" as const })
			: [];
	});
}
