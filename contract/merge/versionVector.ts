import max from "lodash/max";
import mergeWith from "lodash/mergeWith";
import type { Instant } from "../primitives";
import type { FieldVersions, VersionVector } from "../records";

/** The author of format version 1's edits, and of requests without fieldVersions. */
export const UNKNOWN_PHONE_ID = "00000000-0000-0000-0000-000000000000";

/** The updatedAt of a record that the server created. Any edit is later. */
export const UNEDITED_AT: Instant = "1970-01-01T00:00:00.000Z";

export type VersionedRecord = { fieldVersions: FieldVersions; updatedAt: Instant };

/** Reports whether `record` has seen every edit of the group `groupName` that `other` has. */
export function includesEdits(
	record: VersionedRecord,
	other: VersionedRecord,
	groupName: string,
): boolean {
	const vector = record.fieldVersions[groupName] ?? {};
	return Object.entries(other.fieldVersions[groupName] ?? {}).every(([phoneId, editedAt]) => {
		const seenAt = vector[phoneId];
		return seenAt !== undefined && seenAt >= editedAt;
	});
}

/** A group that was never edited has the time of its record. */
export function getLastEditTime(record: VersionedRecord, groupName: string): Instant {
	return max(Object.values(record.fieldVersions[groupName] ?? {})) ?? record.updatedAt;
}

/** Returns the version that includes every edit of `left` and of `right`. */
export function mergeVersions(left: VersionedRecord, right: VersionedRecord): VersionedRecord {
	return {
		fieldVersions: mergeWith({ ...left.fieldVersions }, right.fieldVersions, mergeVectors),
		updatedAt: left.updatedAt > right.updatedAt ? left.updatedAt : right.updatedAt,
	};
}

function mergeVectors(left: VersionVector | undefined, right: VersionVector): VersionVector {
	return mergeWith({ ...left }, right, (leftTime, rightTime) => max([leftTime, rightTime]));
}
