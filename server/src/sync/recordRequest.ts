import { type FieldGroups, recordEdits } from "@whittle/contract/merge/mergeFields";
import { UNKNOWN_PHONE_ID, type VersionedRecord } from "@whittle/contract/merge/versionVector";
import { isEqual, pick } from "lodash";
import type { z } from "zod";
import { ApiError } from "../http/ApiError";
import { createValidationError } from "../http/validation";

/** A valid record, with the names of the fields that were sent. The others have their defaults. */
export type RecordRequest<T> = { record: T; sentFields: PropertyKey[] };

export function parseRecordRequest<T>(
	schema: z.ZodType<T>,
	body: unknown,
): RecordRequest<T> | ApiError {
	const { data, error } = schema.safeParse(body);
	return error
		? createValidationError(error)
		: { record: data, sentFields: Object.keys(body as object) };
}

/** Returns `result`, or throws it if it is an error. */
export function unwrapResult<T>(result: T | ApiError): T {
	if (result instanceof ApiError) {
		throw result;
	}
	return result;
}

export function isVersioned({ sentFields }: RecordRequest<unknown>): boolean {
	return sentFields.includes("fieldVersions");
}

/** Without fieldVersions, a later request is an edit of `stored`, and an earlier one changes nothing. */
export function getVersionedRecord<T extends VersionedRecord>(
	groups: FieldGroups<T>,
	stored: T,
	request: RecordRequest<T>,
): T {
	if (isVersioned(request)) {
		return request.record;
	}
	return request.record.updatedAt > stored.updatedAt
		? recordEdits(groups, stored, fillOmittedFields(groups, stored, request), UNKNOWN_PHONE_ID)
		: stored;
}

/** An omitted field keeps its stored value, unless the request changes the rest of its group. */
export function fillOmittedFields<T>(
	groups: FieldGroups<T>,
	stored: T,
	{ record, sentFields }: RecordRequest<T>,
): T {
	const isUnchanged = (field: keyof T): boolean =>
		!sentFields.includes(field) || isEqual(record[field], stored[field]);
	const unchangedGroups = Object.values(groups).filter(({ fields }) => fields.every(isUnchanged));
	return {
		...record,
		...pick(
			stored,
			unchangedGroups.flatMap(({ fields }) => fields),
		),
	};
}
