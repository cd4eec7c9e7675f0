import type { Hobby, Session } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import {
	type LocalMedia,
	markPending,
	type StoredHobby,
	type StoredMedia,
	type StoredSession,
} from "../storedRecords";
import { upsertMedia } from "../tables/mediaTable";
import { upsertSessions } from "../tables/sessionTable";
import type { UserData, UserStore } from "../userStore";

type StoredChanges = {
	hobbies?: readonly StoredHobby[];
	sessions?: readonly StoredSession[];
	media?: readonly StoredMedia[];
	timers?: UserData["timers"];
};

export type LocalChanges = {
	hobbies?: readonly Hobby[];
	sessions?: readonly Session[];
	media?: readonly LocalMedia[];
	/** Replaces all timers. */
	timers?: UserData["timers"];
};

/**
 * Inserts or replaces records by id, with their sync flags as given. Empty `changes` notify no
 * subscriber.
 */
export function upsertRecords(store: UserStore, changes: StoredChanges): void {
	const { hobbies = [], sessions = [], media = [], timers } = changes;
	if (hobbies.length + sessions.length + media.length === 0 && timers === undefined) {
		return;
	}
	store.setState((state) => ({
		hobbies:
			hobbies.length === 0
				? state.hobbies
				: sortBy(unionBy(hobbies, state.hobbies, "id"), "createdAt", "id"),
		sessions: upsertSessions(state.sessions, sessions),
		media: upsertMedia(state.media, media),
		timers: timers ?? state.timers,
	}));
}

/** Applies changes made on this phone in one state update, and queues the records for sync. */
export function commitChanges(
	store: UserStore,
	{ hobbies, sessions, media, timers }: LocalChanges,
): void {
	upsertRecords(store, {
		hobbies: hobbies?.map(markPending),
		sessions: sessions?.map(markPending),
		media: media?.map(markPending),
		timers,
	});
}
