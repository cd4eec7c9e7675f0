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
	return includesVector(
		record.fieldVersions[groupName] ?? {},
		other.fieldVersions[groupName] ?? {},
	);
}

/** Reports whether `vector` has every edit that `other` has. */
export function includesVector(vector: VersionVector, other: VersionVector): boolean {
	return Object.entries(other).every(([authorId, editedAt]) => {
		const seenAt = vector[authorId];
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
