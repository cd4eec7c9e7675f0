import type {
	BatchResponse,
	ChangesQuery,
	ChangesResponse,
	Collection,
	PhoneQuery,
	RecordsByCollection,
	UpdateAccountRequest,
	UpdateAccountResponse,
} from "@whittle/contract/sync";

export type SyncApi = {
	updateAccount: (
		token: string,
		query: PhoneQuery,
		request: UpdateAccountRequest,
	) => Promise<UpdateAccountResponse>;
	getChanges: (token: string, query: ChangesQuery) => Promise<ChangesResponse>;
	/** Sends one batch of records and tombstones. Each result is the merged record or an error. */
	pushRecords: <C extends Collection>(
		token: string,
		query: PhoneQuery,
		collection: C,
		records: object[],
	) => Promise<BatchResponse<RecordsByCollection[C]>>;
};
