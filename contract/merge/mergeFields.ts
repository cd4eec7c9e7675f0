import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import {
	getLastEditTime,
	includesEdits,
	mergeVersions,
	type VersionedRecord,
} from "./versionVector";

/** Fields that merge as one value. */
type FieldGroup<T> = {
	fields: (keyof T)[];
	/** Returns the record whose `fields` win when edits are concurrent. The default is `latest`. */
	resolveConflict?: (latest: T, earliest: T) => T;
};

/** By the name under which fieldVersions holds the group's version vector. */
export type FieldGroups<T> = Record<string, FieldGroup<T>>;

/** Returns a resolveConflict under which the higher rank wins, and the latest edit wins a tie. */
export function preferHigherRank<T>(
	getRank: (record: T) => number | boolean,
): (latest: T, earliest: T) => T {
	return (latest, earliest) => (getRank(earliest) > getRank(latest) ? earliest : latest);
}

/** Returns `edited` with an edit by `authorId` in the vector of each group that differs from `previous`. */
export function recordEdits<T extends VersionedRecord, Edited extends T>(
	groups: FieldGroups<T>,
	previous: T,
	edited: Edited,
	authorId: string,
): Edited {
	const changedGroups = pickBy(groups, (group) => !hasEqualFields(group, previous, edited));
	const changedVersions = mapValues(changedGroups, (_group, groupName) => ({
		...previous.fieldVersions[groupName],
		[authorId]: edited.updatedAt,
	}));
	return { ...edited, fieldVersions: { ...previous.fieldVersions, ...changedVersions } };
}

/** Merges two versions of a record, group by group. Merging `incoming` again changes nothing. */
export function mergeFields<T extends VersionedRecord>(
	groups: FieldGroups<T>,
	stored: T,
	incoming: T,
): T {
	const mergedGroups = Object.entries(groups).map(([groupName, group]) =>
		pick(mergeGroup(groupName, group, stored, incoming), group.fields),
	);
	return Object.assign({ ...stored }, ...mergedGroups, mergeVersions(stored, incoming));
}

function mergeGroup<T extends VersionedRecord>(
	groupName: string,
	group: FieldGroup<T>,
	stored: T,
	incoming: T,
): T {
	if (hasEqualFields(group, stored, incoming)) {
		return stored;
	}
	const isStoredCurrent = includesEdits(stored, incoming, groupName);
	const isIncomingCurrent = includesEdits(incoming, stored, groupName);
	if (isStoredCurrent !== isIncomingCurrent) {
		return isStoredCurrent ? stored : incoming;
	}
	const isIncomingLatest =
		getLastEditTime(incoming, groupName) > getLastEditTime(stored, groupName);
	const [latest, earliest] = isIncomingLatest ? [incoming, stored] : [stored, incoming];
	return group.resolveConflict?.(latest, earliest) ?? latest;
}

function hasEqualFields<T>({ fields }: FieldGroup<T>, left: T, right: T): boolean {
	return fields.every((field) => isEqual(left[field], right[field]));
}
