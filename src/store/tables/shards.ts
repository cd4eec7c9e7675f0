import type { SyncedRecord } from "@whittle/contract/records";
import keyBy from "lodash/keyBy";
import { buildIndex, getGroup, type RecordIndex, type Replacement } from "@/utils/recordIndex";

/** The first two hex digits of an id select one of 256 shards, each stored under its own key. */
export function getShardKey({ id }: { id: string }): string {
	return id.slice(0, 2);
}

export function findRecord<T extends SyncedRecord>(
	shards: RecordIndex<T>,
	id: string,
): T | undefined {
	return getGroup(shards, getShardKey({ id })).find((record) => record.id === id);
}

/** Pairs `records` with the versions that they replace. Of duplicates, only the last is kept. */
export function buildReplacement<T extends SyncedRecord>(
	shards: RecordIndex<T>,
	records: readonly T[],
): Replacement<T> {
	const recordsById = keyBy(records, "id");
	const shardKeys = [...buildIndex(records, getShardKey).keys()];
	return {
		previousRecords: shardKeys.flatMap((key) =>
			getGroup(shards, key).filter(({ id }) => id in recordsById),
		),
		nextRecords: Object.values(recordsById),
	};
}
