import { idSchema } from "@whittle/contract/primitives";
import type { SyncedRecord } from "@whittle/contract/records";
import {
	batchRequestSchema,
	type BatchResponse,
	type PhoneQuery,
	phoneQuerySchema,
	type RecordResult,
} from "@whittle/contract/sync";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { ApiError } from "../http/ApiError";
import type { UserWrite } from "../users/userWrite";
import type { Batch, SaveResult } from "./mergeBatch";
import { runPhoneWrite } from "./phoneRevisions";
import { parseRecordRequest, unwrapResult } from "./recordRequest";

type Resource<Request, T> = {
	url: string;
	schema: z.ZodType<Request>;
	saveRecords: (write: UserWrite, batch: Batch<Request>) => Promise<SaveResult<T>>;
};

/** Adds the batch route of a record type, and PUT and DELETE for one record. A tombstone is a record. */
export function addRecordRoutes<Request extends SyncedRecord, T>(
	instance: FastifyInstance,
	{ url, schema, saveRecords }: Resource<Request, T>,
): void {
	const app = instance.withTypeProvider<ZodTypeProvider>();

	async function saveBatch(
		userId: string,
		query: PhoneQuery,
		batch: Batch<Request>,
	): Promise<SaveResult<T> & { revision: number }> {
		const result = await runPhoneWrite(app.database, userId, query, (write) =>
			saveRecords(write, batch),
		);
		// Files are removed after the commit, so that a rollback leaves no record without its file.
		await app.storage.removeFiles(result.unreferencedKeys);
		return result;
	}

	app.put(
		url,
		{ schema: { querystring: phoneQuerySchema, body: batchRequestSchema } },
		async ({ userId, query, body }): Promise<BatchResponse<T>> => {
			const batch = body.records.map((record) => parseRecordRequest(schema, record));
			const { results, revision } = await saveBatch(userId, query, batch);
			return { results: results.map(toRecordResult), revision };
		},
	);

	app.route({
		method: ["PUT", "DELETE"],
		url: `${url}/:id`,
		schema: { querystring: phoneQuerySchema, params: z.object({ id: idSchema }) },
		async handler({ method, userId, query, params, body }) {
			const request = unwrapResult(parseRecordRequest(schema, body));
			if (request.record.id !== params.id) {
				throw new ApiError("invalid_request", "body.id: must equal the id in the path");
			}
			if (method === "DELETE" && request.record.deletedAt === null) {
				throw new ApiError("invalid_request", "body.deletedAt: must be set in a DELETE request");
			}
			const { results } = await saveBatch(userId, query, [request]);
			return unwrapResult(results[0]);
		},
	});
}

function toRecordResult<T>(result: T | ApiError): RecordResult<T> {
	return result instanceof ApiError
		? { error: { code: result.code, message: result.message } }
		: { record: result };
}
