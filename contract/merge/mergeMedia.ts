import type { Media } from "../records";
import { type FieldGroups, mergeFields, preferHigherRank } from "./mergeFields";
import { UNEDITED_AT } from "./versionVector";

/**
 * A capture's fields are written once. A record that was created from the file alone, by an upload
 * or by a phone's recovery, lacks their values and has a later createdAt.
 */
export const MEDIA_GROUPS: FieldGroups<Media> = {
	duration: {
		fields: ["durationSec"],
		resolveConflict: preferHigherRank(({ durationSec }) => durationSec !== null),
	},
	filter: {
		fields: ["filterId"],
		resolveConflict: preferHigherRank(({ filterId }) => filterId !== null),
	},
	creation: {
		fields: ["createdAt"],
		resolveConflict: (latest, earliest) =>
			earliest.updatedAt !== UNEDITED_AT && earliest.createdAt < latest.createdAt
				? earliest
				: latest,
	},
};

/** Deletion is final. */
export function mergeMedia(stored: Media, incoming: Media): Media {
	if (stored.deletedAt !== null) {
		return stored;
	}
	const merged = mergeFields(MEDIA_GROUPS, stored, incoming);
	return eraseDeletedMedia({ ...merged, deletedAt: incoming.deletedAt });
}

export function eraseDeletedMedia<T extends Media>(media: T): T {
	return media.deletedAt === null ? media : { ...media, remoteKey: null, durationSec: null };
}
