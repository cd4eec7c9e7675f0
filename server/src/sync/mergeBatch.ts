import type { SyncedRecord } from "@whittle/contract/records";
import { eq } from "drizzle-orm";
import { isEqual } from "lodash";
import { ApiError } from "../http/ApiError";
import type { Repository } from "../records/createRepository";
import type { UserWrite } from "../users/userWrite";
import type { RecordRequest } from "./recordRequest";

/** A record that failed validation is its error. */
export type Batch<T> = (RecordRequest<T> | ApiError)[];

export type SaveResult<T> = {
	/** For each element of the batch, the merged record or the reason for rejecting it. */
	results: (T | ApiError)[];
	/** The keys of the files whose media records the save deleted. */
	unreferencedKeys: string[];
};

type Options<T, Request> = {
	repository: Repository<T>;
	maxRecordCount: number;
	storedRecords: Map<string, T>;
	mergeRecord: (stored: T | undefined, request: RecordRequest<Request>) => T | ApiError;
};

export function listBatchRecords<T>(batch: Batch<T>): T[] {
	return batch.flatMap((request) => (request instanceof ApiError ? [] : [request.record]));
}

export function findStoredRecords<T>(
	{ transaction, userId }: UserWrite,
	repository: Repository<T>,
	batch: Batch<SyncedRecord>,
): Promise<Map<string, T>> {
	return repository.findRecords(
		transaction,
		userId,
		listBatchRecords(batch).map(({ id }) => id),
	);
}

/** Merges the records of `batch` in order, and stores those that changed. */
export async function mergeBatch<T extends SyncedRecord, Request extends T>(
	write: UserWrite,
	batch: Batch<Request>,
	{ repository, maxRecordCount, storedRecords, mergeRecord }: Options<T, Request>,
): Promise<{ results: (T | ApiError)[]; changedRecords: T[] }> {
	const { table } = repository;
	const hasNewRecord = listBatchRecords(batch).some(({ id }) => !storedRecords.has(id));
	const storedCount = hasNewRecord
		? await write.transaction.$count(table, eq(table.userId, write.userId))
		: 0;
	const mergedRecords = new Map(storedRecords);

	function mergeRequest(request: RecordRequest<Request>): T | ApiError {
		const stored = mergedRecords.get(request.record.id);
		const addedCount = mergedRecords.size - storedRecords.size;
		if (!stored && storedCount + addedCount >= maxRecordCount) {
			return new ApiError(
				"record_limit_exceeded",
				`body: an account can have at most ${maxRecordCount} records of this type`,
			);
		}
		const result = mergeRecord(stored, request);
		if (!(result instanceof ApiError)) {
			mergedRecords.set(result.id, result);
		}
		return result;
	}

	const results = batch.map((request) =>
		request instanceof ApiError ? request : mergeRequest(request),
	);
	const changedRecords = [...mergedRecords.values()].filter(
		(record) => !isEqual(record, storedRecords.get(record.id)),
	);
	await repository.upsertRecords(write, changedRecords);
	return { results, changedRecords };
}
