import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { createUnscheduledSession } from "@/domain/planning/createSession";
import { applyUserEdit, createTombstone, getNextTimestamp, updateRecord } from "@/domain/records";
import { selectSessionMedia } from "../selectors/mediaSelectors";
import { selectMoveDates } from "../selectors/planSelectors";
import { selectSession } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { cascadeDeletions } from "./cascadeDeletions";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";

// The plan actions take records, not ids: a session of a later week is not stored until edited.

/** Stores a computed session of a later week, so that it can be addressed by id. */
export function storeComputedSession(store: UserStore, session: Session): void {
	if (!selectSession(store.getState(), session.id)) {
		commitChanges(store, { sessions: [updateRecord(session, {}, store.getNow())] });
	}
}

/** A `plannedDate` that is taken or outside the move range changes nothing. */
export function moveSession(store: UserStore, session: Session, plannedDate: CalendarDate): void {
	const latestSession = getLatestVersion(store, session);
	if (!selectMoveDates(store.getState(), latestSession).includes(plannedDate)) {
		return;
	}
	commitChanges(store, {
		sessions: [applyUserEdit(latestSession, { plannedDate }, store.getNow())],
	});
	// The date that the session left may be one of its hobby's current weekdays.
	reconcilePlan(store);
}

/** Skips those of `sessions` that are planned. */
export function skipSessions(store: UserStore, sessions: readonly Session[]): void {
	changeStatus(store, sessions, "planned", "skipped");
}

/** Plans again those of `sessions` that are skipped. */
export function unskipSessions(store: UserStore, sessions: readonly Session[]): void {
	changeStatus(store, sessions, "skipped", "planned");
}

/** Adds a session outside the schedule, not yet done, and returns its id. */
export function addUnscheduledSession(
	store: UserStore,
	hobbyId: string,
	date: CalendarDate,
): string {
	const id = store.createId();
	const updatedAt = store.getNow().toISOString();
	commitChanges(store, { sessions: [createUnscheduledSession({ id, hobbyId, date, updatedAt })] });
	return id;
}

export function setSessionNote(store: UserStore, sessionId: string, note: string): void {
	const session = selectSession(store.getState(), sessionId);
	if (!session || session.note === note) {
		return;
	}
	const now = store.getNow();
	const noteUpdatedAt = getNextTimestamp(session.noteUpdatedAt, now);
	commitChanges(store, { sessions: [applyUserEdit(session, { note, noteUpdatedAt }, now)] });
}

/** Deletes a session with its media and its timer. The planner does not recreate it. */
export function deleteSession(store: UserStore, sessionId: string): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (!session) {
		return;
	}
	const now = store.getNow();
	commitChanges(store, {
		sessions: [createTombstone({ ...session, isUserEdited: true }, now)],
		media: selectSessionMedia(state, sessionId).map((media) => createTombstone(media, now)),
	});
	cascadeDeletions(store);
}

function getLatestVersion(store: UserStore, session: Session): Session {
	return selectSession(store.getState(), session.id) ?? session;
}

function changeStatus(
	store: UserStore,
	sessions: readonly Session[],
	previousStatus: Session["status"],
	status: Session["status"],
): void {
	commitChanges(store, {
		sessions: sessions
			.map((session) => getLatestVersion(store, session))
			.filter((session) => session.status === previousStatus)
			.map((session) => applyUserEdit(session, { status }, store.getNow())),
	});
}
