import { MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import { eraseDeletedHobby, HOBBY_GROUPS, mergeHobby } from "@whittle/contract/merge/mergeHobby";
import type { Hobby } from "@whittle/contract/records";
import { hobbyRepository } from "../hobbies/repository";
import { deleteSessionMedia } from "../media/repository";
import { deleteHobbySessions } from "../sessions/repository";
import type { UserWrite } from "../users/userWrite";
import { type Batch, findStoredRecords, mergeBatch, type SaveResult } from "./mergeBatch";
import { getVersionedRecord } from "./recordRequest";

export async function saveHobbies(
	write: UserWrite,
	batch: Batch<Hobby>,
): Promise<SaveResult<Hobby>> {
	const { results, changedRecords } = await mergeBatch(write, batch, {
		repository: hobbyRepository,
		maxRecordCount: MAX_RECORD_COUNTS.hobbies,
		storedRecords: await findStoredRecords(write, hobbyRepository, batch),
		mergeRecord: (stored, request) =>
			stored
				? mergeHobby(stored, getVersionedRecord(HOBBY_GROUPS, stored, request))
				: eraseDeletedHobby({ ...request.record, userId: write.userId }),
	});

	const keyLists: string[][] = [];
	for (const { id, deletedAt } of changedRecords) {
		if (deletedAt !== null) {
			const sessionIds = await deleteHobbySessions(write, id, deletedAt);
			keyLists.push(await deleteSessionMedia(write, sessionIds));
		}
	}
	return { results, unreferencedKeys: keyLists.flat() };
}
