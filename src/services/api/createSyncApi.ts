import { hobbySchema, mediaSchema, sessionSchema, userSchema } from "@whittle/contract/records";
import { changesResponseSchema } from "@whittle/contract/sync";
import type { z } from "zod";
import type { Collection, RecordsByCollection, SyncApi } from "../sync";
import type { SendRequest } from "./createRequestSender";

const RECORD_SCHEMAS: { [C in Collection]: z.ZodType<RecordsByCollection[C]> } = {
	hobbies: hobbySchema,
	sessions: sessionSchema,
	media: mediaSchema,
};

export function createSyncApi(sendRequest: SendRequest): SyncApi {
	return {
		updateAccount: (token, data) =>
			sendRequest(userSchema, { method: "PUT", url: "/account", data }, token),
		getChanges: (token, cursor) =>
			sendRequest(changesResponseSchema, { url: "/changes", params: { cursor } }, token),
		pushRecord(token, collection, data) {
			const method = data.deletedAt === null ? "PUT" : "DELETE";
			return sendRequest(
				RECORD_SCHEMAS[collection],
				{ method, url: `/${collection}/${data.id}`, data },
				token,
			);
		},
	};
}
