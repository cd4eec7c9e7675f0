import type { Hobby } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import { applyServerRecords, type ServerRecords } from "@/store/actions/applyServerRecords";
import { cascadeDeletions } from "@/store/actions/cascadeDeletions";
import { commitAndReschedule } from "@/store/actions/commitAndReschedule";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { selectActiveHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import type { UserState, UserStore } from "@/store/userStore";

/** Applies records from the server, and then their consequences for this phone's other records. */
export function receiveRecords(store: UserStore, records: ServerRecords): void {
	const previousState = store.getState();
	applyServerRecords(store, records);
	cascadeDeletions(store);
	reconcilePlan(store);
	if (needsRescheduling(previousState, store.getState())) {
		commitAndReschedule(store, {}, { moveCondition: "load" });
	}
}

/** Another phone's weekdays may have been assigned without this one's hobbies. If not, nothing moves. */
function needsRescheduling(previousState: UserState, state: UserState): boolean {
	const previousHobbies = selectActiveHobbies(previousState);
	const hadLocalChanges =
		previousState.user.isPending || previousHobbies.some(({ isPending }) => isPending);
	const hasNewPause = previousHobbies.some(({ id }) => selectHobby(state, id)?.archived);
	// A pause leaves the load uneven on purpose, and a first download can hold one.
	if (!hadLocalChanges && (hasNewPause || previousHobbies.length === 0)) {
		return false;
	}
	const isUnchanged = ({ id, weekdays }: Hobby): boolean =>
		previousHobbies.some((previous) => previous.id === id && isEqual(previous.weekdays, weekdays));
	return (
		!selectActiveHobbies(state).every(isUnchanged) ||
		!isEqual(previousState.user.unavailableWeekdays, state.user.unavailableWeekdays)
	);
}
