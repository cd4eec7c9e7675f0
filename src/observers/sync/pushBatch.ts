import type { ErrorResponse } from "@whittle/contract/api";
import type { Collection } from "@whittle/contract/sync";
import omit from "lodash/omit";
import partition from "lodash/partition";
import zipWith from "lodash/zipWith";
import { upsertRecords } from "@/store/actions/recordChanges";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { markSynced, type StoredByCollection } from "@/store/storedRecords";
import { receiveRecords } from "./receiveRecords";
import { sendAsPhone, type SyncContext } from "./syncContext";

const LOCAL_FIELDS = [
	"isPending",
	"syncError",
	"unconfirmedNote",
	"hasInferredVersions",
	"localPath",
	"uploadState",
];

type StoredRecord = StoredByCollection[Collection];

/**
 * Sends one batch and applies its results. A record that was edited meanwhile stays queued.
 * Resolves to the versions that the server accepted and that such an edit has superseded.
 */
export async function pushBatch<C extends Collection>(
	context: SyncContext,
	collection: C,
	batch: StoredByCollection[C][],
): Promise<StoredByCollection[C][]> {
	const { store, api } = context;
	const records = batch.map((record) => omit(record, LOCAL_FIELDS));
	const { results } = await sendAsPhone(context, (token, query) =>
		api.pushRecords(token, query, collection, records),
	);

	const outcomes = zipWith(batch, results, (sent, result) => ({
		sent,
		result,
		current: selectStoredRecord(store.getState(), collection, sent.id) ?? sent,
	}));
	const [currentOutcomes, supersededOutcomes] = partition(
		outcomes,
		({ sent, current }) =>
			current.updatedAt === sent.updatedAt && current.deletedAt === sent.deletedAt,
	);
	upsertRecords(store, {
		[collection]: currentOutcomes.flatMap(({ current, result }) =>
			"error" in result ? applyRejection(current, result.error) : [],
		),
	});
	receiveRecords(store, {
		[collection]: currentOutcomes.flatMap(({ result }) =>
			"record" in result ? result.record : [],
		),
	});
	return supersededOutcomes.filter(({ result }) => "record" in result).map(({ sent }) => sent);
}

function applyRejection(record: StoredRecord, { code, message }: ErrorResponse): StoredRecord {
	if (code !== "not_found" || !("localPath" in record)) {
		return { ...record, syncError: message };
	}
	// The server lacks this media file. Only a phone that has it can send it again.
	return record.localPath === null
		? markSynced(record)
		: { ...record, remoteKey: null, uploadState: "pending" };
}
