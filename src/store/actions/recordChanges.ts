import { TIME_OFF_GROUPS, USER_GROUPS } from "@whittle/contract/merge/fieldGroups";
import { type FieldGroups, recordEdits } from "@whittle/contract/merge/mergeFields";
import { eraseDeletedHobby, HOBBY_GROUPS } from "@whittle/contract/merge/mergeHobby";
import { eraseDeletedMedia, MEDIA_GROUPS } from "@whittle/contract/merge/mergeMedia";
import { recordSessionEdits } from "@whittle/contract/merge/mergeSession";
import type { VersionedRecord } from "@whittle/contract/merge/versionVector";
import type { Hobby, Session, TimeOff, User } from "@whittle/contract/records";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";
import { getNextTimestamp, isNotDeleted } from "@/domain/records";
import { selectStoredRecord } from "../selectors/recordSelectors";
import {
	type LocalMedia,
	markPending,
	type StoredHobby,
	type StoredMedia,
	type StoredSession,
	type StoredTimeOff,
	type StoredUser,
	type SyncFlags,
} from "../storedRecords";
import { upsertMedia } from "../tables/mediaTable";
import { upsertSessions } from "../tables/sessionTable";
import type { UserData, UserStore } from "../userStore";

type StoredChanges = {
	user?: StoredUser;
	hobbies?: readonly StoredHobby[];
	timeOff?: readonly StoredTimeOff[];
	sessions?: readonly StoredSession[];
	media?: readonly StoredMedia[];
	timers?: UserData["timers"];
};

export type LocalChanges = {
	user?: User;
	hobbies?: readonly Hobby[];
	timeOff?: readonly TimeOff[];
	sessions?: readonly Session[];
	media?: readonly LocalMedia[];
	/** Replaces all timers. */
	timers?: UserData["timers"];
};

/**
 * Inserts or replaces records by id, with their versions and sync flags as given. Empty `changes`
 * notify no subscriber.
 */
export function upsertRecords(store: UserStore, changes: StoredChanges): void {
	const { user, hobbies = [], timeOff = [], sessions = [], media = [], timers } = changes;
	if (!user && !timers && hobbies.length + timeOff.length + sessions.length + media.length === 0) {
		return;
	}
	store.setState((state) => ({
		user: user ?? state.user,
		hobbies: upsertSorted(state.hobbies, hobbies, "createdAt"),
		timeOff: upsertSorted(state.timeOff, timeOff, "startDate"),
		sessions: upsertSessions(state.sessions, sessions),
		media: upsertMedia(state.media, media),
		timers: timers ?? state.timers,
	}));
}

function upsertSorted<T>(
	records: readonly T[],
	changedRecords: readonly T[],
	sortField: keyof T,
): readonly T[] {
	return changedRecords.length === 0
		? records
		: sortBy(unionBy(changedRecords, records, "id"), sortField, "id");
}

/**
 * Applies changes made on this phone in one state update. Each record gets a new updatedAt, the
 * versions of its changed fields advance, and it joins the sync queue.
 */
export function commitChanges(store: UserStore, changes: LocalChanges): void {
	const state = store.getState();
	const now = store.getNow();

	function prepareRecord<T extends VersionedRecord, Edited extends T>(
		groups: FieldGroups<T>,
		previous: T | undefined,
		edited: Edited,
	): Edited & SyncFlags {
		const record = { ...edited, updatedAt: getNextTimestamp(previous?.updatedAt, now) };
		return markPending(recordEdits(groups, previous ?? record, record, state.authorId));
	}

	function prepareSession(edited: Session): StoredSession {
		const previous = selectStoredRecord(state, "sessions", edited.id);
		const session = { ...edited, updatedAt: getNextTimestamp(previous?.updatedAt, now) };
		const replacedNote = previous?.note === edited.note ? undefined : previous?.note;
		return markPending({
			...recordSessionEdits(previous, session, state.authorId),
			baseNote: isNotDeleted(edited) ? (previous?.baseNote ?? replacedNote) : undefined,
			unconfirmedNote: isNotDeleted(edited) ? previous?.unconfirmedNote : undefined,
		});
	}

	upsertRecords(store, {
		user: changes.user && prepareRecord(USER_GROUPS, state.user, changes.user),
		hobbies: changes.hobbies?.map((hobby) =>
			prepareRecord(
				HOBBY_GROUPS,
				selectStoredRecord(state, "hobbies", hobby.id),
				eraseDeletedHobby(hobby),
			),
		),
		timeOff: changes.timeOff?.map((timeOff) =>
			prepareRecord(TIME_OFF_GROUPS, selectStoredRecord(state, "timeOff", timeOff.id), timeOff),
		),
		sessions: changes.sessions?.map(prepareSession),
		media: changes.media?.map((media) =>
			prepareRecord(
				MEDIA_GROUPS,
				selectStoredRecord(state, "media", media.id),
				eraseDeletedMedia(media),
			),
		),
		timers: changes.timers,
	});
}
