import type { TimeOff, User } from "../records";
import type { FieldGroups } from "./mergeFields";

// These records have no rule of their own: of two concurrent edits to a group, the latest wins.

export const USER_GROUPS: FieldGroups<User> = {
	reminder: { fields: ["dailyReminderTime"] },
	availability: { fields: ["unavailableWeekdays"] },
};

export const TIME_OFF_GROUPS: FieldGroups<TimeOff> = {
	range: { fields: ["startDate", "endDate"] },
	deletion: { fields: ["deletedAt"] },
};
