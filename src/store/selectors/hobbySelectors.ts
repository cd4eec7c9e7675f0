import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import { weakMapMemoize } from "reselect";
import { isActiveHobby, isNotDeleted } from "@/domain/records";
import type { StoredHobby } from "../storedRecords";
import type { UserState } from "../userStore";

const filterHobbies = weakMapMemoize((hobbies: readonly StoredHobby[], hobbyId?: string) =>
	hobbies.filter((hobby) => isNotDeleted(hobby) && (hobbyId === undefined || hobby.id === hobbyId)),
);

/** Returns the active and paused hobbies, in order of creation. */
export function selectHobbies(state: UserState): StoredHobby[] {
	return state.hobbies.filter(isNotDeleted);
}

/** Returns the hobby `hobbyId`, or all without it. The array can be a memoization key. */
export function selectMatchingHobbies(state: UserState, hobbyId?: string): readonly StoredHobby[] {
	return filterHobbies(state.hobbies, hobbyId);
}

export function selectActiveHobbies(state: UserState): StoredHobby[] {
	return state.hobbies.filter(isActiveHobby);
}

export function selectHobby(state: UserState, hobbyId: string): StoredHobby | undefined {
	return state.hobbies.find((hobby) => hobby.id === hobbyId && isNotDeleted(hobby));
}

export function selectHasReminders(state: UserState): boolean {
	return (
		state.user.dailyReminderTime !== null ||
		selectActiveHobbies(state).some(({ reminderMode }) => reminderMode === "custom")
	);
}

export function selectHasHobbyCapacity(state: UserState): boolean {
	return selectActiveHobbies(state).length < MAX_ACTIVE_HOBBY_COUNT;
}
