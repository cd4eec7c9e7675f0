import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, HobbyDraft } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import { getNextTimestamp } from "../records";
import { listPauses } from "./pauses";
import { listScheduleEntries } from "./schedule";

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
		scheduleStartDate: today,
		scheduleUpdatedAt: createdAt,
		scheduleHistory: [],
		archived: false,
		pauses: [],
		fieldVersions: {},
		createdAt,
		updatedAt: createdAt,
		deletedAt: null,
	};
}

export function changesSchedule(hobby: Hobby, draft: HobbyDraft): boolean {
	const { perWeek, weekdays } = normalizeDraft(draft);
	return perWeek !== hobby.perWeek || (perWeek === null && !isEqual(weekdays, hobby.weekdays));
}

/** If the schedule changes, the result has no entry for it yet, and a count hobby no weekdays. */
export function applyHobbyDraft(hobby: Hobby, draft: HobbyDraft, now: Date): Hobby {
	const editedHobby = { ...hobby, ...normalizeDraft(draft) };
	if (!changesSchedule(hobby, draft)) {
		return { ...editedHobby, weekdays: hobby.weekdays };
	}
	return {
		...editedHobby,
		scheduleHistory: listScheduleEntries(hobby),
		pauses: listPauses(hobby),
		scheduleUpdatedAt: getNextTimestamp(hobby.scheduleUpdatedAt, now),
	};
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
