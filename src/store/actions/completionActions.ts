import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import { NO_DURATION } from "@whittle/contract/sessionContent";
import omit from "lodash/omit";
import { applyUserEdit, isNotDeleted } from "@/domain/records";
import { markSessionDone, markSessionReopened } from "@/domain/timing/completion";
import { selectHobby } from "../selectors/hobbySelectors";
import { selectStoredRecord } from "../selectors/recordSelectors";
import { selectSession, selectTimer, selectUsualLengthSec } from "../selectors/sessionSelectors";
import type { UserState, UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/**
 * Marks a session done with its stopwatch time, or else its hobby's usual length, and removes its
 * timer. A `sessionId` that is done, unknown or deleted by the user changes nothing.
 */
export function completeSession(
	store: UserStore,
	sessionId: string,
	completedAt: Date = store.getNow(),
): void {
	const state = store.getState();
	const session = selectCompletableSession(state, sessionId);
	if (!session || session.status === "done") {
		return;
	}
	const doneSession = markSessionDone({
		session,
		timer: selectTimer(state, session),
		usualLengthSec: selectUsualLengthSec(state, session.hobbyId),
		completedAt,
	});
	commitChanges(store, { sessions: [doneSession], timers: omit(state.timers, sessionId) });
}

/** A stale widget can complete a session that the planner has deleted since, which restores it. */
function selectCompletableSession(state: UserState, sessionId: string): Session | undefined {
	const session = selectStoredRecord(state, "sessions", sessionId);
	if (!session || isNotDeleted(session)) {
		return session;
	}
	return !session.isUserEdited && selectHobby(state, session.hobbyId)
		? { ...session, deletedAt: null }
		: undefined;
}

/** Corrects the date of a done session. A `practiceDate` after today changes nothing. */
export function setPracticeDate(
	store: UserStore,
	sessionId: string,
	practiceDate: CalendarDate,
): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (session?.status === "done" && practiceDate <= state.today) {
		commitChanges(store, {
			sessions: [applyUserEdit(session, { practiceDate })],
		});
	}
}

/** Makes a done session untimed. */
export function clearDuration(store: UserStore, sessionId: string): void {
	const session = selectSession(store.getState(), sessionId);
	if (session?.status === "done") {
		commitChanges(store, { sessions: [applyUserEdit(session, NO_DURATION)] });
	}
}

export function reopenSession(store: UserStore, sessionId: string): void {
	const session = selectSession(store.getState(), sessionId);
	if (session?.status === "done") {
		commitChanges(store, { sessions: [markSessionReopened(session)] });
	}
}
