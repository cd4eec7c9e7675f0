import { TIME_OFF_GROUPS, USER_GROUPS } from "@whittle/contract/merge/fieldGroups";
import type { FieldGroups } from "@whittle/contract/merge/mergeFields";
import { HOBBY_GROUPS } from "@whittle/contract/merge/mergeHobby";
import { SESSION_GROUPS } from "@whittle/contract/merge/mergeSession";
import { includesEdits } from "@whittle/contract/merge/versionVector";
import type { Session, SyncedRecord } from "@whittle/contract/records";
import { getUneditedSession } from "@whittle/contract/sessionContent";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import pick from "lodash/pick";
import { createTombstone, hasContent, isNotDeleted } from "@/domain/records";
import { subtractIndex } from "@/utils/recordIndex";
import { selectStoredRecord } from "../selectors/recordSelectors";
import type { UserState, UserStore } from "../userStore";
import { cascadeDeletions } from "./cascadeDeletions";
import { reconcilePlan } from "./reconcilePlan";
import { commitChanges } from "./recordChanges";

/** A completion's fields depend on each other, so Undo restores all of them or none. */
const SESSION_UNDO_GROUPS: FieldGroups<Session> = {
	...pick(SESSION_GROUPS, "plannedDate", "note", "media", "deletion"),
	completion: {
		fields: [
			"status",
			"completedAt",
			"practiceDate",
			"durationSec",
			"durationSource",
			"replacedDurationSec",
			"hasStopwatchTime",
		],
	},
};

/** A value before an action, after it, and at the time of Undo. */
type Versions<T> = { before: T; after: T; current: T };

/**
 * Runs a plan action, and returns a function that undoes it. Only the fields that the action changed
 * are restored, and only if nothing has changed them since. Deleting a hobby or media is final.
 */
export function runWithUndo(store: UserStore, action: () => void): () => void {
	const before = store.getState();
	action();
	const after = store.getState();
	return () => {
		const current = store.getState();
		const states = { before, after, current };
		const users = { before: before.user, after: after.user, current: current.user };
		commitChanges(store, {
			user: before.user === after.user ? undefined : revertFields(USER_GROUPS, users),
			hobbies: revertRecords(HOBBY_GROUPS, states, ({ hobbies }) => hobbies, store.getNow()),
			timeOff: revertRecords(TIME_OFF_GROUPS, states, ({ timeOff }) => timeOff, store.getNow()),
			sessions: subtractIndex(after.sessions.byShard, before.sessions.byShard).map((session) =>
				revertSession(session, states, store.getNow()),
			),
			timers: before.timers === after.timers ? undefined : revertTimers(states),
		});
		cascadeDeletions(store);
		reconcilePlan(store);
	};
}

function revertFields<T>(groups: FieldGroups<T>, { before, after, current }: Versions<T>): T {
	const revertibleFields = Object.values(groups)
		.filter(({ fields }) => isEqual(pick(current, fields), pick(after, fields)))
		.flatMap(({ fields }) => fields);
	return { ...current, ...pick(before, revertibleFields) };
}

function revertRecords<T extends SyncedRecord>(
	groups: FieldGroups<T>,
	states: Versions<UserState>,
	selectRecords: (state: UserState) => readonly T[],
	now: Date,
): T[] {
	return difference(selectRecords(states.after), selectRecords(states.before)).map((after) => {
		const before = selectRecords(states.before).find(({ id }) => id === after.id);
		const current = selectRecords(states.current).find(({ id }) => id === after.id) ?? after;
		return before
			? revertFields(groups, { before, after, current })
			: createTombstone(current, now);
	});
}

function revertSession(after: Session, states: Versions<UserState>, now: Date): Session {
	const before = selectStoredRecord(states.before, "sessions", after.id);
	const current = selectStoredRecord(states.current, "sessions", after.id) ?? after;
	// A later status edit stays, even another phone's that has the same value.
	if (!includesEdits(after, current, "status")) {
		return current;
	}
	if (before && isNotDeleted(before)) {
		return revertFields(SESSION_UNDO_GROUPS, { before, after, current });
	}
	// The action created the session. If it is a generated one, the planner decides whether it stays.
	const emptySession = revertFields(SESSION_UNDO_GROUPS, {
		before: getUneditedSession(after),
		after,
		current,
	});
	if (after.originalDate !== null) {
		return emptySession;
	}
	const session = { ...emptySession, practiceDate: current.practiceDate };
	return hasContent(session) || session.status === "done" ? session : createTombstone(session, now);
}

function revertTimers({ before, after, current }: Versions<UserState>): UserState["timers"] {
	const sessionIds = Object.keys({ ...before.timers, ...after.timers }).filter(
		(sessionId) => current.timers[sessionId] === after.timers[sessionId],
	);
	return { ...omit(current.timers, sessionIds), ...pick(before.timers, sessionIds) };
}
