import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import type { Hobby, HobbyDraft, Session } from "@whittle/contract/records";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { applyHobbyDraft, changesSchedule, createHobby } from "@/domain/planning/applyHobbyDraft";
import { endPause, listPauses, startPause } from "@/domain/planning/pauses";
import { isRegenerableMove, startsTooLate } from "@/domain/planning/rescheduleHobbies";
import { startSchedule } from "@/domain/planning/schedule";
import { createTombstone, isActiveHobby } from "@/domain/records";
import { selectHasHobbyCapacity } from "../selectors/hobbySelectors";
import { selectStoredRecord } from "../selectors/recordSelectors";
import { selectRunningTimer, selectSession } from "../selectors/sessionSelectors";
import type { UserState, UserStore } from "../userStore";
import { cascadeDeletions } from "./cascadeDeletions";
import { commitAndReschedule } from "./commitAndReschedule";
import { previewAction } from "./previewAction";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";
import { pauseStopwatch } from "./timerActions";

/** `movedHobbies` are the other count hobbies that moved to keep the load lowest. */
export type HobbyChange = { hobby: Hobby; movedHobbies: Hobby[] };

/** Returns what `saveHobby` would store, and stores nothing. */
export function previewHobby(store: UserStore, hobbyId: string, draft: HobbyDraft): HobbyChange {
	return previewAction(store, (previewStore) => saveHobby(previewStore, hobbyId, draft)).result;
}

/** Creates the hobby `hobbyId`, or updates it if it exists. A deleted hobby stays deleted. */
export function saveHobby(store: UserStore, hobbyId: string, draft: HobbyDraft): HobbyChange {
	reconcilePlan(store);
	const state = store.getState();
	const { today } = state;
	const previousHobby = selectStoredRecord(state, "hobbies", hobbyId);
	if (!previousHobby) {
		assertHobbyCapacity(store);
		const hobby = createHobby({
			id: hobbyId,
			userId: state.user.id,
			draft,
			today,
			now: store.getNow(),
		});
		return getChange(
			store,
			hobbyId,
			commitAndReschedule(store, { hobbies: [hobby] }, { editedHobbyId: hobbyId }),
		);
	}

	const hobby = applyHobbyDraft(previousHobby, draft, store.getNow());
	if (!changesSchedule(previousHobby, draft) && !startsTooLate(hobby, today)) {
		commitChanges(store, { hobbies: [hobby] });
		return getChange(store, hobbyId, []);
	}
	const sessions = selectRevertedMoves(state, hobbyId);
	if (!isActiveHobby(hobby)) {
		// A paused count hobby gets its weekdays when it resumes.
		commitChanges(store, { hobbies: [startSchedule(hobby, today, hobby.weekdays)], sessions });
		reconcilePlan(store);
		return getChange(store, hobbyId, []);
	}
	return getChange(
		store,
		hobbyId,
		commitAndReschedule(store, { hobbies: [hobby], sessions }, { editedHobbyId: hobbyId }),
	);
}

export function pauseHobby(store: UserStore, hobbyId: string): HobbyChange {
	reconcilePlan(store);
	const state = store.getState();
	const timer = selectRunningTimer(state);
	if (timer && selectSession(state, timer.sessionId)?.hobbyId === hobbyId) {
		pauseStopwatch(store, timer.sessionId);
	}
	commitChanges(store, { hobbies: [startPause(getHobby(store, hobbyId), state.openDate)] });
	reconcilePlan(store);
	return getChange(store, hobbyId, []);
}

export function resumeHobby(store: UserStore, hobbyId: string): HobbyChange {
	assertHobbyCapacity(store);
	reconcilePlan(store);
	const { today, openDate } = store.getState();
	const pausedHobby = getHobby(store, hobbyId);
	// Before 04:00, yesterday is planned again only if the pause began that night.
	const resumeDate = listPauses(pausedHobby).at(-1)?.startDate === openDate ? openDate : today;
	const hobby = endPause(pausedHobby, resumeDate);
	const editedHobbyId = hobby.weekdays.length === 0 ? hobbyId : undefined;
	return getChange(
		store,
		hobbyId,
		commitAndReschedule(store, { hobbies: [hobby] }, { editedHobbyId, moveCondition: "load" }),
	);
}

export function deleteHobby(store: UserStore, hobbyId: string): HobbyChange {
	const hobby = getHobby(store, hobbyId);
	const movedHobbies = commitAndReschedule(store, {
		hobbies: [createTombstone(hobby, store.getNow())],
	});
	cascadeDeletions(store);
	return { hobby, movedHobbies };
}

/** Returns the moved sessions that a schedule edit regenerates, back on their original dates. */
function selectRevertedMoves({ sessions, today }: UserState, hobbyId: string): Session[] {
	return [...sessions.byWeek]
		.flatMap(([weekStartDate, weekSessions]) =>
			weekStartDate >= getWeekStartDate(today) ? weekSessions : [],
		)
		.filter((session) => session.hobbyId === hobbyId && isRegenerableMove(session, today))
		.map((session) => ({ ...session, plannedDate: session.originalDate }));
}

function assertHobbyCapacity(store: UserStore): void {
	if (!selectHasHobbyCapacity(store.getState())) {
		throw new RangeError(`the active hobby count must not exceed ${MAX_ACTIVE_HOBBY_COUNT}`);
	}
}

function getHobby(store: UserStore, hobbyId: string): Hobby {
	const hobby = selectStoredRecord(store.getState(), "hobbies", hobbyId);
	if (!hobby) {
		throw new RangeError(`hobbyId must identify a stored hobby, received ${hobbyId}`);
	}
	return hobby;
}

function getChange(store: UserStore, hobbyId: string, rescheduledHobbies: Hobby[]): HobbyChange {
	return {
		hobby: getHobby(store, hobbyId),
		movedHobbies: rescheduledHobbies.filter(({ id }) => id !== hobbyId),
	};
}
