import isEqual from "lodash/isEqual";
import unionWith from "lodash/unionWith";
import { MAX_HISTORY_ENTRY_COUNT } from "../limits";
import type { Hobby } from "../records";
import { type FieldGroups, mergeFields } from "./mergeFields";

export const HOBBY_GROUPS: FieldGroups<Hobby> = {
	name: { fields: ["name"] },
	color: { fields: ["color"] },
	icon: { fields: ["icon"] },
	reminder: { fields: ["reminderMode", "reminderTime"] },
	schedule: {
		fields: [
			"scheduleMode",
			"perWeek",
			"weekdays",
			"scheduleStartDate",
			"scheduleHistory",
			"scheduleUpdatedAt",
		],
		// Only the user's edits advance scheduleUpdatedAt, so one beats any automatic assignment.
		resolveConflict: (latest, earliest) =>
			latest.scheduleUpdatedAt > earliest.scheduleUpdatedAt ? latest : earliest,
	},
	pauses: { fields: ["archived", "pauses"], resolveConflict: resolvePauseConflict },
};

/** The latest edit decides whether the hobby is paused now. A pause that has ended is never dropped. */
function resolvePauseConflict(latest: Hobby, earliest: Hobby): Hobby {
	const endedPauses = earliest.pauses.filter(({ endDate }) => endDate !== null);
	const pauses = unionWith(endedPauses, latest.pauses, isEqual);
	return { ...latest, pauses: pauses.slice(-MAX_HISTORY_ENTRY_COUNT) };
}

export function eraseDeletedHobby<T extends Hobby>(hobby: T): T {
	return hobby.deletedAt === null ? hobby : { ...hobby, name: "", scheduleHistory: [], pauses: [] };
}

/** Deletion is final. */
export function mergeHobby(stored: Hobby, incoming: Hobby): Hobby {
	if (stored.deletedAt !== null) {
		return stored;
	}
	const merged = mergeFields(HOBBY_GROUPS, stored, incoming);
	return eraseDeletedHobby({ ...merged, deletedAt: incoming.deletedAt });
}
