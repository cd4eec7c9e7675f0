import type { Hobby, Media, Session, User } from "@whittle/contract/records";
import type { ChangesResponse, UpdateAccountRequest } from "@whittle/contract/sync";

export type RecordsByCollection = { hobbies: Hobby; sessions: Session; media: Media };
export type Collection = keyof RecordsByCollection;

export type SyncApi = {
	updateAccount: (token: string, request: UpdateAccountRequest) => Promise<User>;
	getChanges: (token: string, cursor: number) => Promise<ChangesResponse>;
	/** Sends a record or a tombstone, and resolves to the version that the server merged. */
	pushRecord: <C extends Collection>(
		token: string,
		collection: C,
		record: RecordsByCollection[C],
	) => Promise<RecordsByCollection[C]>;
};
