import { idSchema } from "@whittle/contract/primitives";
import type { SyncedRecord } from "@whittle/contract/records";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { ApiError } from "../http/ApiError";
import { runUserWrite, type UserWrite } from "./userWrite";

export type SaveResult<T> = {
	record: T;
	/** The keys of the files whose media records the save deleted. */
	unreferencedKeys: string[];
};

type Resource<T> = {
	url: string;
	schema: z.ZodType<T>;
	saveRecord: (write: UserWrite, incoming: T) => Promise<SaveResult<T>>;
};

/** Adds PUT and DELETE for one record type. Both merge their body: a tombstone is a record. */
export function addRecordRoutes<T extends SyncedRecord>(
	app: FastifyInstance,
	{ url, schema, saveRecord }: Resource<T>,
): void {
	app.route<{ Params: { id: string } }>({
		method: ["PUT", "DELETE"],
		url,
		schema: { params: z.object({ id: idSchema }), body: schema },
		async handler({ method, params, body, userId }) {
			const incoming = body as T;
			if (incoming.id !== params.id) {
				throw new ApiError("invalid_request", "body.id: must equal the id in the path");
			}
			if (method === "DELETE" && incoming.deletedAt === null) {
				throw new ApiError("invalid_request", "body.deletedAt: must be set in a DELETE request");
			}
			const { record, unreferencedKeys } = await runUserWrite(app.database, userId, (write) =>
				saveRecord(write, incoming),
			);
			// Files are removed after the commit, so that a rollback leaves no record without its file.
			await app.storage.removeFiles(unreferencedKeys);
			return record;
		},
	});
}
