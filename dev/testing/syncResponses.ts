import type { ChangesResponse } from "@whittle/contract/sync";
import { TEST_USER } from "./builders";

export function buildChangesPage(overrides: Partial<ChangesResponse> = {}): ChangesResponse {
	const records = { user: TEST_USER, hobbies: [], timeOff: [], sessions: [], media: [] };
	return { ...records, cursor: 0, hasMore: false, revision: 0, ...overrides };
}

/** Makes the mocked `api` answer like a server that has no changes and accepts every record. */
export function acceptSyncRequests(api) {
	api.getChanges.mockResolvedValue(buildChangesPage());
	api.updateAccount.mockImplementation(async (_token, _query, request) => ({
		...TEST_USER,
		...request,
		revision: 0,
	}));
	api.pushRecords.mockImplementation(async (_token, _query, _collection, records) => ({
		results: records.map((record) => ({ record })),
		revision: 0,
	}));
}
