import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, HobbyDraft } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import { updateRecord } from "../records";

type NewHobbyInput = {
	id: string;
	userId: string;
	draft: HobbyDraft;
	today: CalendarDate;
	now: Date;
};

export function createHobby({ id, userId, draft, today, now }: NewHobbyInput): Hobby {
	const createdAt = now.toISOString();
	return {
		...normalizeDraft(draft),
		id,
		userId,
		archived: false,
		scheduleStartDate: today,
		scheduleUpdatedAt: createdAt,
		createdAt,
		updatedAt: createdAt,
		deletedAt: null,
	};
}

/** A count hobby keeps its assigned weekdays for as long as its count is unchanged. */
export function applyHobbyDraft(hobby: Hobby, draft: HobbyDraft, now: Date): Hobby {
	const changes = normalizeDraft(draft);
	const hasSameCount = changes.scheduleMode === "count" && changes.perWeek === hobby.perWeek;
	return updateRecord(
		hobby,
		hasSameCount ? { ...changes, weekdays: hobby.weekdays } : changes,
		now,
	);
}

/** Clears the fields that the draft's scheduleMode and reminderMode do not use. */
function normalizeDraft(draft: HobbyDraft): HobbyDraft {
	const { name, color, icon, scheduleMode, reminderMode } = draft;
	return {
		name,
		color,
		icon,
		scheduleMode,
		weekdays: scheduleMode === "weekdays" ? sortBy(draft.weekdays) : [],
		perWeek: scheduleMode === "count" ? draft.perWeek : null,
		reminderMode,
		reminderTime: reminderMode === "custom" ? draft.reminderTime : null,
	};
}
