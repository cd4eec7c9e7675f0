import { MAX_BATCH_SIZE, MAX_JSON_BODY_BYTES } from "@whittle/contract/limits";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_LENGTH = MAX_JSON_BODY_BYTES / 3;

/** Splits `records`, in order, into batches within the server's limits of count and size. */
export function splitIntoBatches<T>(records: readonly T[]): T[][] {
	const batches: { records: T[]; jsonLength: number }[] = [];
	for (const record of records) {
		const jsonLength = JSON.stringify(record).length;
		const batch = batches.at(-1);
		if (
			batch &&
			batch.records.length < MAX_BATCH_SIZE &&
			batch.jsonLength + jsonLength <= MAX_BATCH_LENGTH
		) {
			batch.records.push(record);
			batch.jsonLength += jsonLength;
		} else {
			batches.push({ records: [record], jsonLength });
		}
	}
	return batches.map((batch) => batch.records);
}
