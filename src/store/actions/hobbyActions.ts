import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import type { Hobby, HobbyDraft, Session } from "@whittle/contract/records";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { applyHobbyChange, type HobbyChange } from "@/domain/planning/applyHobbyChange";
import { applyHobbyDraft, createHobby } from "@/domain/planning/applyHobbyDraft";
import { applyUserEdit, createTombstone, updateRecord } from "@/domain/records";
import { selectHasHobbyCapacity, selectHobby } from "../selectors/hobbySelectors";
import { selectHobbySessions } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { cascadeDeletions } from "./cascadeDeletions";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";

/** Returns what `saveHobby` would store, and stores nothing. */
export function previewHobby(store: UserStore, hobbyId: string, draft: HobbyDraft): HobbyChange {
	return calculateChange(store, buildHobby(store, hobbyId, draft));
}

/** Creates the hobby `hobbyId`, or updates it if it exists. */
export function saveHobby(store: UserStore, hobbyId: string, draft: HobbyDraft): HobbyChange {
	if (!selectHobby(store.getState(), hobbyId)) {
		assertHobbyCapacity(store);
	}
	return commitHobby(store, buildHobby(store, hobbyId, draft));
}

/** The planner removes the unedited sessions from today on; the user-edited ones are skipped. */
export function pauseHobby(store: UserStore, hobbyId: string): HobbyChange {
	const now = store.getNow();
	const today = toCalendarDate(now);
	const skippedSessions = selectHobbySessions(store.getState(), hobbyId)
		.filter(({ isUserEdited, status }) => isUserEdited && status === "planned")
		.filter(({ plannedDate }) => plannedDate !== null && plannedDate >= today)
		.map((session) => applyUserEdit(session, { status: "skipped" }, now));
	const hobby = updateRecord(getHobby(store, hobbyId), { archived: true }, now);
	return commitHobby(store, hobby, skippedSessions);
}

export function resumeHobby(store: UserStore, hobbyId: string): HobbyChange {
	assertHobbyCapacity(store);
	return commitHobby(
		store,
		updateRecord(getHobby(store, hobbyId), { archived: false }, store.getNow()),
	);
}

export function deleteHobby(store: UserStore, hobbyId: string): HobbyChange {
	const change = commitHobby(store, createTombstone(getHobby(store, hobbyId), store.getNow()));
	cascadeDeletions(store);
	return change;
}

function assertHobbyCapacity(store: UserStore): void {
	if (!selectHasHobbyCapacity(store.getState())) {
		throw new RangeError(`the active hobby count must not exceed ${MAX_ACTIVE_HOBBY_COUNT}`);
	}
}

/** Finds a tombstone too, so that editing a hobby that another phone deleted does not restore it. */
function findHobby(store: UserStore, hobbyId: string): Hobby | undefined {
	return store.getState().hobbies.find(({ id }) => id === hobbyId);
}

function getHobby(store: UserStore, hobbyId: string): Hobby {
	const hobby = findHobby(store, hobbyId);
	if (!hobby) {
		throw new RangeError(`hobbyId must identify a stored hobby, received ${hobbyId}`);
	}
	return hobby;
}

function buildHobby(store: UserStore, hobbyId: string, draft: HobbyDraft): Hobby {
	const now = store.getNow();
	const hobby = findHobby(store, hobbyId);
	if (hobby) {
		return applyHobbyDraft(hobby, draft, now);
	}
	const userId = store.getState().user.id;
	return createHobby({ id: hobbyId, userId, draft, today: toCalendarDate(now), now });
}

function calculateChange(store: UserStore, changedHobby: Hobby): HobbyChange {
	const now = store.getNow();
	const { hobbies } = store.getState();
	return applyHobbyChange({ hobbies, changedHobby, today: toCalendarDate(now), now });
}

function commitHobby(store: UserStore, changedHobby: Hobby, sessions: Session[] = []): HobbyChange {
	// A hobby that moves keeps its current week, so that week must be stored before the move.
	reconcilePlan(store);
	const change = calculateChange(store, changedHobby);
	commitChanges(store, { hobbies: [change.hobby, ...change.movedHobbies], sessions });
	reconcilePlan(store);
	return change;
}
