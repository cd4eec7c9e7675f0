import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import { isActiveHobby, isNotDeleted } from "@/domain/records";
import type { StoredHobby } from "../storedRecords";
import type { UserState } from "../userStore";

/** Returns the active and paused hobbies, in order of creation. */
export function selectHobbies(state: UserState): StoredHobby[] {
	return state.hobbies.filter(isNotDeleted);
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
