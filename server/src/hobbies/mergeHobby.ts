import type { Hobby } from "@whittle/contract/records";
import { sortByLatest } from "../sync/timestamps";

/** The latest version wins, but the schedule has its own timestamp and deletion is final. */
export function mergeHobby(stored: Hobby, incoming: Hobby): Hobby {
	const [latest, earliest] = sortByLatest("updatedAt", stored, incoming);
	const [schedule] = sortByLatest("scheduleUpdatedAt", latest, earliest);
	return {
		...latest,
		scheduleMode: schedule.scheduleMode,
		weekdays: schedule.weekdays,
		perWeek: schedule.perWeek,
		archived: schedule.archived,
		scheduleStartDate: schedule.scheduleStartDate,
		scheduleUpdatedAt: schedule.scheduleUpdatedAt,
		deletedAt: stored.deletedAt ?? incoming.deletedAt,
	};
}
