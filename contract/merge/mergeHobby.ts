import type { Hobby } from "../records";
import { type FieldGroups, mergeFields, preferHigherRank } from "./mergeFields";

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
		// Only the user's edits advance scheduleUpdatedAt, so one beats any automatic spread.
		resolveConflict: preferHigherRank(({ scheduleUpdatedAt }) => scheduleUpdatedAt),
	},
	pauses: { fields: ["archived", "pauses"] },
};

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
