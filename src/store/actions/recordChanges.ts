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

type Tables = Pick<UserData, "hobbies" | "sessions" | "media">;

export type StoredRecords = {
	hobbies?: readonly StoredHobby[];
	sessions?: readonly StoredSession[];
	media?: readonly StoredMedia[];
};

export type LocalChanges = {
	hobbies?: readonly Hobby[];
	sessions?: readonly Session[];
	media?: readonly LocalMedia[];
	/** Replaces all timers. */
	timers?: UserData["timers"];
};

/** Returns the tables with `records` inserted or replaced by id, their sync flags as given. */
export function upsertRecords(tables: Tables, records: StoredRecords): Tables {
	const { hobbies = [], sessions = [], media = [] } = records;
	return {
		hobbies:
			hobbies.length === 0
				? tables.hobbies
				: sortBy(unionBy(hobbies, tables.hobbies, "id"), "createdAt", "id"),
		sessions: upsertSessions(tables.sessions, sessions),
		media: upsertMedia(tables.media, media),
	};
}

/** Applies changes made on this phone in one state update, and queues the records for sync. */
export function commitChanges(
	store: UserStore,
	{ hobbies, sessions, media, timers }: LocalChanges,
): void {
	store.setState((state) => ({
		...upsertRecords(state, {
			hobbies: hobbies?.map(markPending),
			sessions: sessions?.map(markPending),
			media: media?.map(markPending),
		}),
		timers: timers ?? state.timers,
	}));
}
