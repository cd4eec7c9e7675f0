import type { ChangesResponse } from "@whittle/contract/sync";
import { isNotDeleted } from "@/domain/records";
import { hasErrorCode } from "@/services/api/ApiError";
import { commitChanges } from "@/store/actions/recordChanges";
import {
	applyServerRecords,
	requeueAllRecords,
	updateSyncCheckpoint,
} from "@/store/actions/syncActions";
import { selectPendingRecords } from "@/store/selectors/syncSelectors";
import { markSynced } from "@/store/storedRecords";
import type { UserStore } from "@/store/userStore";
import { discardLocalStaleSessions, listRemoteStaleTombstones } from "./staleSessions";
import type { SyncContext } from "./syncContext";

/** Downloads and applies every change after the stored cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
	let page: ChangesResponse;
	do {
		page = await fetchNextPage(context);
		await discardLocalStaleSessions(context.store, page.hobbies);
		applyPage(context.store, page);
	} while (page.hasMore);
}

async function fetchNextPage({
	store,
	api,
	sendAuthorized,
}: SyncContext): Promise<ChangesResponse> {
	const fetchPage = (): Promise<ChangesResponse> =>
		sendAuthorized((token) => api.getChanges(token, store.getState().syncCheckpoint.cursor));
	try {
		return await fetchPage();
	} catch (error) {
		if (!hasErrorCode(error, "cursor_ahead")) {
			throw error;
		}
		requeueAllRecords(store);
		return fetchPage();
	}
}

/** A record with a pending edit by the user is left alone: pushing it returns the merged version. */
function applyPage(store: UserStore, page: ChangesResponse): void {
	const state = store.getState();
	const { hobbies, sessions, media } = selectPendingRecords(state);
	const editedSessions = sessions.filter((session) => session.isUserEdited);
	const editedIds = new Set([...hobbies, ...editedSessions, ...media].map(({ id }) => id));

	if (!state.user.isPending && state.user.updatedAt !== page.user.updatedAt) {
		store.setState({ user: markSynced(page.user) });
	}
	applyServerRecords(store, {
		// The deletion of a hobby or a media record is final, so it also replaces an edit.
		hobbies: page.hobbies.filter((hobby) => !editedIds.has(hobby.id) || !isNotDeleted(hobby)),
		media: page.media.filter((record) => !editedIds.has(record.id) || !isNotDeleted(record)),
		sessions: page.sessions.filter((session) => !editedIds.has(session.id)),
	});
	commitChanges(store, {
		sessions: listRemoteStaleTombstones(state, page.sessions, store.getNow()),
	});
	updateSyncCheckpoint(store, { cursor: page.cursor });
}
