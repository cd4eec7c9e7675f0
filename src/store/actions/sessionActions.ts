import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { createUnscheduledSession } from "@/domain/planning/createSession";
import { applyUserEdit, createTombstone, isNotDeleted } from "@/domain/records";
import { listRecords } from "@/utils/recordIndex";
import { selectMoveDates } from "../selectors/planSelectors";
import { selectRunningTimer, selectSession } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { cascadeDeletions } from "./cascadeDeletions";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";
import { pauseStopwatch } from "./timerActions";

// The plan actions take records, not ids: a session outside the stored range is only computed.

/** Stores a computed session, so that it can be addressed by id. */
export function storeComputedSession(store: UserStore, session: Session): void {
	if (!selectSession(store.getState(), session.id)) {
		commitChanges(store, { sessions: [session] });
	}
}

/** Keeps the planner from deleting a session that the user empties, until the result is called. */
export function markSessionOpen(store: UserStore, sessionId: string): () => void {
	store.setState(({ openSessionIds }) => ({ openSessionIds: [...openSessionIds, sessionId] }));
	return () => {
		// Two sheets can show one session, so this removes only one occurrence.
		const { openSessionIds } = store.getState();
		const closedIndex = openSessionIds.indexOf(sessionId);
		store.setState({
			openSessionIds: openSessionIds.filter((_id, index) => index !== closedIndex),
		});
	};
}

/** A `plannedDate` that is not one of the session's move dates changes nothing. */
export function moveSession(store: UserStore, session: Session, plannedDate: CalendarDate): void {
	const latestSession = getLatestVersion(store, session);
	if (selectMoveDates(store.getState(), latestSession).includes(plannedDate)) {
		commitChanges(store, { sessions: [applyUserEdit(latestSession, { plannedDate })] });
		// The date that the session left may be one of its hobby's current weekdays.
		reconcilePlan(store);
	}
}

/** Skips those of `sessions` that are planned. A running stopwatch pauses, and keeps its time. */
export function skipSessions(store: UserStore, sessions: readonly Session[]): void {
	const timer = selectRunningTimer(store.getState());
	if (timer && sessions.some(({ id }) => id === timer.sessionId)) {
		pauseStopwatch(store, timer.sessionId);
	}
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
	commitChanges(store, { sessions: [createUnscheduledSession({ id, hobbyId, date })] });
	return id;
}

export function setSessionNote(store: UserStore, sessionId: string, note: string): void {
	const session = selectSession(store.getState(), sessionId);
	if (session && session.note !== note) {
		commitChanges(store, { sessions: [applyUserEdit(session, { note })] });
	}
}

/** Deletes a session with its timer and the media that this phone has. It is not generated again. */
export function deleteSession(store: UserStore, sessionId: string): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (!session) {
		return;
	}
	const now = store.getNow();
	const media = listRecords(state.media.byShard).filter((record) => record.sessionId === sessionId);
	commitChanges(store, {
		sessions: [
			createTombstone(applyUserEdit(session, { mediaIds: media.map(({ id }) => id).sort() }), now),
		],
		media: media.filter(isNotDeleted).map((record) => createTombstone(record, now)),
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
			.map((session) => applyUserEdit(session, { status })),
	});
}
