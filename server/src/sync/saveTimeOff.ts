import { MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import { TIME_OFF_GROUPS } from "@whittle/contract/merge/fieldGroups";
import { mergeFields } from "@whittle/contract/merge/mergeFields";
import type { TimeOff } from "@whittle/contract/records";
import { timeOffRepository } from "../timeOff/repository";
import type { UserWrite } from "../users/userWrite";
import { type Batch, findStoredRecords, mergeBatch, type SaveResult } from "./mergeBatch";
import { getVersionedRecord } from "./recordRequest";

export async function saveTimeOff(
	write: UserWrite,
	batch: Batch<TimeOff>,
): Promise<SaveResult<TimeOff>> {
	const { results } = await mergeBatch(write, batch, {
		repository: timeOffRepository,
		maxRecordCount: MAX_RECORD_COUNTS.timeOff,
		storedRecords: await findStoredRecords(write, timeOffRepository, batch),
		mergeRecord: (stored, request) =>
			stored
				? mergeFields(TIME_OFF_GROUPS, stored, getVersionedRecord(TIME_OFF_GROUPS, stored, request))
				: request.record,
	});
	return { results, unreferencedKeys: [] };
}
