import { isNotDeleted } from "@/domain/records";
import { buildIndex, listRecords, type RecordIndex, updateIndex } from "@/utils/recordIndex";
import type { StoredMedia } from "../storedRecords";
import { buildReplacement, getShardKey } from "./shards";

export type MediaTable = {
	/** Every media record, tombstones included. */
	byShard: RecordIndex<StoredMedia>;
	bySessionId: RecordIndex<StoredMedia>;
};

function getSessionKey(media: StoredMedia): string | null {
	return isNotDeleted(media) ? media.sessionId : null;
}

export function createMediaTable(byShard: RecordIndex<StoredMedia>): MediaTable {
	return { byShard, bySessionId: buildIndex(listRecords(byShard), getSessionKey) };
}

export function upsertMedia(table: MediaTable, media: readonly StoredMedia[]): MediaTable {
	if (media.length === 0) {
		return table;
	}
	const replacement = buildReplacement(table.byShard, media);
	return {
		byShard: updateIndex(table.byShard, replacement, getShardKey),
		bySessionId: updateIndex(table.bySessionId, replacement, getSessionKey),
	};
}
