import type { Session } from "@whittle/contract/records";
import { hasMeasuredDuration } from "@whittle/contract/sessionContent";
import omit from "lodash/omit";
import { applyUserEdit } from "@/domain/records";
import { getMeasuredDuration } from "@/domain/timing/completion";
import type { TimerState } from "@/domain/timing/timerState";
import { selectSession } from "../selectors/sessionSelectors";
import type { UserStore } from "../userStore";
import { addReplacedDurationNotice } from "./noticeActions";
import { commitChanges } from "./recordChanges";

/** Removes the timers of deleted sessions, and of those that another phone completed. */
export function removeObsoleteTimers(store: UserStore): void {
	for (const timer of Object.values(store.getState().timers)) {
		const session = selectSession(store.getState(), timer.sessionId);
		if (session?.status === "done") {
			saveStopwatchTime(store, session, timer);
		}
		if (!session || session.status === "done") {
			commitChanges(store, { timers: omit(store.getState().timers, timer.sessionId) });
		}
	}
}

/** The time becomes the duration of an untimed `session`. Any that does not gets a notice. */
function saveStopwatchTime(store: UserStore, session: Session, timer: TimerState): void {
	const now = store.getNow();
	const stoppedDuration = getMeasuredDuration(timer, getStopTime(timer, session, now));
	const savedSession = applyUserEdit(session, {
		...(hasMeasuredDuration(session) ? null : stoppedDuration),
		hasStopwatchTime: false,
	});
	const elapsedSec = getMeasuredDuration(timer, now)?.durationSec;
	if (elapsedSec === undefined || elapsedSec === savedSession.durationSec) {
		commitChanges(store, { sessions: [savedSession] });
	} else {
		commitChanges(store, { sessions: [{ ...savedSession, replacedDurationSec: elapsedSec }] });
		addReplacedDurationNotice(store, session.id);
	}
}

/** A stopwatch that was running when its session was completed ends at that completion. */
function getStopTime({ startedAt }: TimerState, { completedAt }: Session, now: Date): Date {
	return startedAt && completedAt && completedAt > startedAt ? new Date(completedAt) : now;
}
