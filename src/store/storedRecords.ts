import type { Hobby, Media, Session, User } from "@whittle/contract/records";

/** Stored with each record, so that a change and its sync queue entry are one write. */
export type SyncFlags = {
	/** True until the server has acknowledged this version. */
	isPending: boolean;
	/** The server's reason for refusing this version. */
	syncError?: string;
};

export type LocalMedia = Media & {
	/** Relative to the documents directory. Null while the file is only on the server. */
	localPath: string | null;
	uploadState: "pending" | "uploaded" | "failed";
};

export type StoredUser = User & SyncFlags;
export type StoredHobby = Hobby & SyncFlags;
export type StoredSession = Session & SyncFlags;
export type StoredMedia = LocalMedia & SyncFlags;

export function markPending<T extends object>(record: T): T & SyncFlags {
	return { ...record, isPending: true, syncError: undefined };
}

export function markSynced<T extends object>(record: T): T & SyncFlags {
	return { ...record, isPending: false, syncError: undefined };
}
