import {
	BATCH_RESPONSE_SCHEMAS,
	changesResponseSchema,
	COLLECTION_PATHS,
	updateAccountResponseSchema,
} from "@whittle/contract/sync";
import type { SyncApi } from "../sync";
import type { SendRequest } from "./createRequestSender";

export function createSyncApi(sendRequest: SendRequest): SyncApi {
	return {
		updateAccount: (token, params, data) =>
			sendRequest(
				updateAccountResponseSchema,
				{ method: "PUT", url: "/account", params, data },
				token,
			),
		getChanges: (token, params) =>
			sendRequest(changesResponseSchema, { url: "/changes", params }, token),
		pushRecords: (token, params, collection, records) =>
			sendRequest(
				BATCH_RESPONSE_SCHEMAS[collection],
				{ method: "PUT", url: COLLECTION_PATHS[collection], params, data: { records } },
				token,
			),
	};
}
