import type { CalendarDate } from "@whittle/contract/primitives";
import omit from "lodash/omit";
import {
	applyCompletionEdit,
	markSessionDone,
	markSessionReopened,
} from "@/domain/timing/completion";
import { selectSession, selectTimer, selectUsualLengthSec } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { commitChanges } from "./recordChanges";

/**
 * Marks a session done with its stopwatch time, or else its hobby's usual length, and removes its
 * timer. A done, deleted or unknown `sessionId` changes nothing.
 */
export function completeSession(
	store: UserStore,
	sessionId: string,
	completedAt: Date = store.getNow(),
): void {
	const state = store.getState();
	const session = selectSession(state, sessionId);
	if (!session || session.status === "done") {
		return;
	}
	const doneSession = markSessionDone({
		session,
		timer: selectTimer(state, session),
		usualLengthSec: selectUsualLengthSec(state, session.hobbyId),
		completedAt,
		now: store.getNow(),
	});
	commitChanges(store, { sessions: [doneSession], timers: omit(state.timers, sessionId) });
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
			sessions: [applyCompletionEdit(session, { practiceDate }, store.getNow())],
		});
	}
}

export function reopenSession(store: UserStore, sessionId: string): void {
	const session = selectSession(store.getState(), sessionId);
	if (session?.status === "done") {
		commitChanges(store, { sessions: [markSessionReopened(session, store.getNow())] });
	}
}
