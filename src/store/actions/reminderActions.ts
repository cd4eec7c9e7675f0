import type { Hobby } from "@whittle/contract/records";
import { selectHobbies } from "../selectors/hobbySelectors";
import type { UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/** Ignores an id of `hobbyIds` whose hobby is deleted. */
export function setReminderMode(
	store: UserStore,
	hobbyIds: readonly string[],
	reminderMode: Exclude<Hobby["reminderMode"], "custom">,
): void {
	const hobbies = selectHobbies(store.getState())
		.filter(({ id }) => hobbyIds.includes(id))
		.map((hobby) => ({ ...hobby, reminderMode }));
	commitChanges(store, { hobbies });
}
