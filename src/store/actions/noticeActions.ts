import union from "lodash/union";
import { addDays } from "@/domain/calendar/calendarDate";
import type { Notices, UserStore } from "../userStore";

export function acknowledgeCorruptData(store: UserStore): void {
	store.setState({ hasCorruptData: false });
}

function updateNotices(store: UserStore, changes: Partial<Notices>): void {
	store.setState(({ notices }) => ({ notices: { ...notices, ...changes } }));
}

/** Answers "Were you away?" with no. */
export function dismissAbsence(store: UserStore): void {
	updateNotices(store, { dismissedAbsenceDate: addDays(store.getState().openDate, -1) });
}

export function addReplacedDurationNotice(store: UserStore, sessionId: string): void {
	const sessionIds = store.getState().notices.replacedDurationSessionIds;
	updateNotices(store, { replacedDurationSessionIds: union(sessionIds, [sessionId]) });
}

export function acknowledgeReplacedDuration(store: UserStore, sessionId: string): void {
	const sessionIds = store.getState().notices.replacedDurationSessionIds;
	updateNotices(store, { replacedDurationSessionIds: sessionIds.filter((id) => id !== sessionId) });
}
