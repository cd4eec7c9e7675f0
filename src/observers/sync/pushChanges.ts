import chunk from "lodash/chunk";
import omit from "lodash/omit";
import { isNonRetryableError } from "@/services/api/ApiError";
import type { Collection, RecordsByCollection } from "@/services/sync";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { upsertRecords } from "@/store/actions/recordChanges";
import { applyServerRecords, type ServerRecords } from "@/store/actions/syncActions";
import {
	isQueued,
	selectQueuedRecords,
	type StoredByCollection,
} from "@/store/selectors/syncSelectors";
import { markSynced } from "@/store/storedRecords";
import { findRecord } from "@/store/tables/shards";
import type { UserState } from "@/store/userStore";
import { discardLocalStaleSessions } from "./staleSessions";
import type { SyncContext } from "./syncContext";

const CONCURRENT_REQUEST_COUNT = 6;
const LOCAL_FIELDS = ["isPending", "syncError", "localPath", "uploadState"];

type StoredRecord = StoredByCollection[Collection];

/** Sends the queued records, parents first. Rejects at the first retryable failure. */
export async function pushChanges(context: SyncContext): Promise<void> {
	await pushUser(context);
	await pushCollection(context, "hobbies");
	// A merged hobby can carry another phone's schedule.
	reconcilePlan(context.store);
	await pushCollection(context, "sessions");
	await pushCollection(context, "media");
}

async function pushUser({ store, api, sendAuthorized }: SyncContext): Promise<void> {
	const { user } = store.getState();
	if (!isQueued(user)) {
		return;
	}
	const { dailyReminderTime, updatedAt } = user;
	const nextUser = await sendAuthorized((token) =>
		api.updateAccount(token, { dailyReminderTime, updatedAt }),
	).then(markSynced, (error) => ({ ...user, syncError: getRefusalMessage(error) }));
	if (store.getState().user.updatedAt === updatedAt) {
		store.setState({ user: nextUser });
	}
}

async function pushCollection(context: SyncContext, collection: Collection): Promise<void> {
	const queuedRecords = selectQueuedRecords(context.store.getState());
	const queuedParentIds = new Set(
		[...queuedRecords.hobbies, ...queuedRecords.sessions].map(({ id }) => id),
	);
	// A parent that was queued during this push may be unknown to the server until the next one.
	const records = queuedRecords[collection].filter(
		(record) => !queuedParentIds.has(getParentId(record)),
	);

	for (const batch of chunk(records, CONCURRENT_REQUEST_COUNT)) {
		const requests = batch.map((record) => pushRecord(context, collection, record));
		// No response may arrive during the next pull, where it could replace a newer version.
		await Promise.allSettled(requests);
		await Promise.all(requests);
	}
}

async function pushRecord(
	{ store, api, sendAuthorized }: SyncContext,
	collection: Collection,
	record: StoredRecord,
): Promise<void> {
	const isUnchanged = (): boolean =>
		findStoredRecord(store.getState(), collection, record.id)?.updatedAt === record.updatedAt;
	try {
		const body = omit(record, LOCAL_FIELDS) as RecordsByCollection[Collection];
		const merged: ServerRecords = {
			[collection]: [await sendAuthorized((token) => api.pushRecord(token, collection, body))],
		};
		await discardLocalStaleSessions(store, merged.hobbies ?? []);
		if (isUnchanged()) {
			applyServerRecords(store, merged);
		}
	} catch (error) {
		const syncError = getRefusalMessage(error);
		if (isUnchanged()) {
			upsertRecords(store, { [collection]: [{ ...record, syncError }] });
		}
	}
}

/** Returns the server's reason for a refusal, and rethrows any other `error`. */
function getRefusalMessage(error: unknown): string {
	if (!isNonRetryableError(error)) {
		throw error;
	}
	return error.message;
}

function getParentId(record: StoredRecord): string {
	if ("sessionId" in record) {
		return record.sessionId;
	}
	return "hobbyId" in record ? record.hobbyId : record.userId;
}

function findStoredRecord(
	state: UserState,
	collection: Collection,
	id: string,
): StoredRecord | undefined {
	return collection === "hobbies"
		? state.hobbies.find((hobby) => hobby.id === id)
		: findRecord<StoredRecord>(state[collection].byShard, id);
}
