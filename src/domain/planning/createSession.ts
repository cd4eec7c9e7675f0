import type { CalendarDate, Instant } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { v5 as createUuidV5 } from "uuid";

const SESSION_DEFAULTS = {
	originalDate: null,
	plannedDate: null,
	practiceDate: null,
	status: "planned",
	isUserEdited: false,
	completedAt: null,
	durationSec: null,
	durationSource: null,
	completionUpdatedAt: null,
	note: "",
	noteUpdatedAt: null,
	deletedAt: null,
} satisfies Partial<Session>;

type Input = { hobbyId: string; date: CalendarDate; updatedAt: Instant };

/** The id derives from `hobbyId` and `date`, so every phone generates the same record. */
export function createGeneratedSession({ hobbyId, date, updatedAt }: Input): Session {
	const id = createUuidV5(date, hobbyId);
	return { id, hobbyId, ...SESSION_DEFAULTS, originalDate: date, plannedDate: date, updatedAt };
}

export function createUnscheduledSession({
	id,
	hobbyId,
	date,
	updatedAt,
}: Input & { id: string }): Session {
	return { id, hobbyId, ...SESSION_DEFAULTS, practiceDate: date, isUserEdited: true, updatedAt };
}
