import { UNEDITED_AT } from "@whittle/contract/merge/versionVector";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { NO_CONTENT } from "@whittle/contract/sessionContent";
import { v5 as createUuidV5 } from "uuid";

const SESSION_DEFAULTS: Omit<Session, "id" | "hobbyId"> = {
	...NO_CONTENT,
	originalDate: null,
	plannedDate: null,
	practiceDate: null,
	isUserEdited: false,
	mediaIds: [],
	fieldVersions: {},
	updatedAt: UNEDITED_AT,
	deletedAt: null,
};

type Input = { hobbyId: string; date: CalendarDate };

/** The id derives from `hobbyId` and `date`, so every phone generates the same record. */
export function createGeneratedSession({ hobbyId, date }: Input): Session {
	const id = createUuidV5(date, hobbyId);
	return { id, hobbyId, ...SESSION_DEFAULTS, originalDate: date, plannedDate: date };
}

export function createUnscheduledSession({ id, hobbyId, date }: Input & { id: string }): Session {
	return { id, hobbyId, ...SESSION_DEFAULTS, practiceDate: date, isUserEdited: true };
}
