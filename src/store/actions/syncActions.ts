import { listRecords } from "@/utils/recordIndex";
import { selectPendingRecords } from "../selectors/syncSelectors";
import { markPending } from "../storedRecords";
import type { SyncCheckpoint, UserStore } from "../userStore";
import { upsertRecords } from "./recordChanges";

export function requeueRefusedRecords(store: UserStore): void {
	const state = store.getState();
	const { hobbies, timeOff, sessions, media } = selectPendingRecords(state);
	upsertRecords(store, {
		user: state.user.isPending ? markPending(state.user) : undefined,
		hobbies: hobbies.map(markPending),
		timeOff: timeOff.map(markPending),
		sessions: sessions.map(markPending),
		media: media.map(markPending),
	});
}

/** Queues every record, for a server that was restored from a backup and may lack any baseNote. */
export function requeueAllRecords(store: UserStore): void {
	const { user, hobbies, timeOff, sessions, media } = store.getState();
	upsertRecords(store, {
		user: markPending(user),
		hobbies: hobbies.map(markPending),
		timeOff: timeOff.map(markPending),
		sessions: listRecords(sessions.byShard).map((session) =>
			markPending({ ...session, baseNote: "", unconfirmedNote: undefined }),
		),
		media: listRecords(media.byShard).map(markPending),
	});
}

export function updateSyncCheckpoint(store: UserStore, changes: Partial<SyncCheckpoint>): void {
	store.setState(({ syncCheckpoint }) => ({ syncCheckpoint: { ...syncCheckpoint, ...changes } }));
}

/**
 * Call it after a sync, when only a pending record can lack an edit of an earlier launch. One key
 * for all launches keeps the vectors short, and halves the time to parse a long history.
 */
export function resumePhoneAuthorId(store: UserStore): void {
	const state = store.getState();
	const { hobbies, timeOff, sessions } = selectPendingRecords(state);
	const hasPendingEdits =
		state.user.isPending || hobbies.length + timeOff.length + sessions.length > 0;
	if (!hasPendingEdits && state.authorId !== state.phone.id) {
		store.setState({ authorId: state.phone.id });
	}
}

export function setSeenRevision(store: UserStore, seenRevision: number): void {
	const { phone } = store.getState();
	if (seenRevision !== phone.seenRevision) {
		store.setState({ phone: { ...phone, seenRevision } });
	}
}
