import { MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import { eraseDeletedMedia, mergeMedia } from "@whittle/contract/merge/mergeMedia";
import type { Media } from "@whittle/contract/records";
import { ApiError } from "../http/ApiError";
import { mediaRepository } from "../media/repository";
import type { MediaStorage } from "../media/storage";
import { sessionRepository } from "../sessions/repository";
import type { UserWrite } from "../users/userWrite";
import {
	type Batch,
	findStoredRecords,
	listBatchRecords,
	mergeBatch,
	type SaveResult,
} from "./mergeBatch";

/** Only an upload creates a record that is not a tombstone, so that each has its file. */
export async function saveMedia(
	write: UserWrite,
	batch: Batch<Media>,
	storage: MediaStorage,
): Promise<SaveResult<Media>> {
	const storedRecords = await findStoredRecords(write, mediaRepository, batch);
	const sessionIds = listBatchRecords(batch).map(({ sessionId }) => sessionId);
	const sessions = await sessionRepository.findRecords(write.transaction, write.userId, sessionIds);

	const { results, changedRecords } = await mergeBatch(write, batch, {
		repository: mediaRepository,
		maxRecordCount: MAX_RECORD_COUNTS.media,
		storedRecords,
		mergeRecord(stored, { record }) {
			if (!stored && !sessions.has(record.sessionId)) {
				return new ApiError(
					"parent_not_found",
					`body.sessionId: no session has the id ${record.sessionId}`,
				);
			}
			const media = stored ? mergeMedia(stored, record) : eraseDeletedMedia(record);
			const lacksFile =
				media.deletedAt === null && !(stored?.remoteKey && storage.hasFile(stored.remoteKey));
			return lacksFile
				? new ApiError("not_found", `body.id: no file has the id ${media.id}`)
				: media;
		},
	});
	const tombstones = changedRecords.filter(({ deletedAt }) => deletedAt !== null);
	return {
		results,
		unreferencedKeys: tombstones.flatMap(({ id }) => storedRecords.get(id)?.remoteKey ?? []),
	};
}
