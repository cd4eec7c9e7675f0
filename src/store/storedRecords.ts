import type { Instant } from "@whittle/contract/primitives";
import type {
	Hobby,
	Media,
	Session,
	TimeOff,
	User,
	VersionVector,
} from "@whittle/contract/records";

/** Stored with each record, so that a change and its sync queue entry are one write. */
export type SyncFlags = {
	/** True until the server has acknowledged this version. */
	isPending: boolean;
	/** The server's reason for rejecting this version. */
	syncError?: string;
};

/** Whittle 2.0.0 stored only `editedAt`, the vector's entry for `phone.id`. */
export type UnconfirmedNote = { text: string } & (
	{ vector: VersionVector } | { editedAt: Instant }
);

/** What the server needs to merge a pending note with another phone's. */
export type NoteSyncState = {
	/** The last text of this phone's that the server is known to have. */
	baseNote?: string;
	/** A text that was sent without a response. The next pull tells whether it arrived. */
	unconfirmedNote?: UnconfirmedNote;
};

export type LocalMedia = Media & {
	/** Relative to the documents directory. Null while the file is only on the server. */
	localPath: string | null;
	uploadState: "pending" | "uploaded" | "failed";
};

export type StoredUser = User & SyncFlags;
export type StoredHobby = Hobby & SyncFlags;
export type StoredTimeOff = TimeOff & SyncFlags;
export type StoredSession = Session &
	SyncFlags &
	NoteSyncState & {
		/** True until a session that was pending in format version 1 is synced. */
		hasInferredVersions?: boolean;
	};
export type StoredMedia = LocalMedia & SyncFlags;

export type StoredByCollection = {
	hobbies: StoredHobby;
	timeOff: StoredTimeOff;
	sessions: StoredSession;
	media: StoredMedia;
};

export function markPending<T extends object>(record: T): T & SyncFlags {
	return { ...record, isPending: true, syncError: undefined };
}

export function markSynced<T extends object>(record: T): T & SyncFlags {
	return { ...record, isPending: false, syncError: undefined };
}
