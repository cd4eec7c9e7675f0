import { hasErrorCode } from "@/services/api/ApiError";
import {
	requeueAllRecords,
	resumePhoneAuthorId,
	setSeenRevision,
	updateSyncCheckpoint,
} from "@/store/actions/syncActions";
import type { UserStore } from "@/store/userStore";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import type { SyncContext } from "./syncContext";

/** Pulls, reconciles the plan and pushes. Rejects if it has to be retried. */
export async function synchronizeRecords(context: SyncContext): Promise<void> {
	try {
		await exchangeChanges(context);
	} catch (error) {
		if (!hasErrorCode(error, "cursor_ahead") || !(await prepareFullSync(context.store))) {
			throw error;
		}
		await exchangeChanges(context);
	}
}

async function exchangeChanges(context: SyncContext): Promise<void> {
	const { store } = context;
	await pullChanges(context);
	updateSyncCheckpoint(store, { isAwaitingDownload: false, isAwaitingRepair: false });
	await pushChanges(context);
	resumePhoneAuthorId(store);
	updateSyncCheckpoint(store, { lastSyncedAt: store.getNow().toISOString() });
}

/** Prepares to exchange every record with a restored database. Resolves to false if a write fails. */
async function prepareFullSync(store: UserStore): Promise<boolean> {
	requeueAllRecords(store);
	updateSyncCheckpoint(store, { cursor: 0 });
	// The old seenRevision is the only evidence of the restore, so it stays until the queue is stored.
	const isQueueStored = await store.flushWrites();
	if (isQueueStored) {
		setSeenRevision(store, 0);
	}
	return isQueueStored;
}
