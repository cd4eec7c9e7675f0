import type { Hobby } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import { applyServerRecords, type ServerRecords } from "@/store/actions/applyServerRecords";
import { cascadeDeletions } from "@/store/actions/cascadeDeletions";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { spreadPlan } from "@/store/actions/spreadPlan";
import { selectActiveHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import type { UserState, UserStore } from "@/store/userStore";

/** Applies records from the server, and then their consequences for this phone's other records. */
export function receiveRecords(store: UserStore, records: ServerRecords): void {
	const previousState = store.getState();
	applyServerRecords(store, records);
	cascadeDeletions(store);
	reconcilePlan(store);
	if (needsSpread(previousState, store.getState())) {
		spreadPlan(store, {}, { moveCondition: "load" });
	}
}

/** Another phone's schedules may have been spread without this phone's. If not, nothing moves. */
function needsSpread(previousState: UserState, state: UserState): boolean {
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
