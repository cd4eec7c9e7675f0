import { hobbySchema, mediaSchema, timeOffSchema } from "@whittle/contract/records";
import {
	changesQuerySchema,
	COLLECTION_PATHS,
	phoneQuerySchema,
	sessionRequestSchema,
	updateAccountRequestSchema,
} from "@whittle/contract/sync";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { runPhoneWrite } from "./phoneRevisions";
import { readChanges } from "./readChanges";
import { parseRecordRequest, unwrapResult } from "./recordRequest";
import { addRecordRoutes } from "./recordRoutes";
import { saveHobbies } from "./saveHobbies";
import { saveMedia } from "./saveMedia";
import { saveSessions } from "./saveSessions";
import { saveTimeOff } from "./saveTimeOff";
import { saveUser } from "./saveUser";

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	app.get(
		"/changes",
		{ schema: { querystring: changesQuerySchema } },
		async ({ userId, query }, reply) =>
			reply.type("application/json").send(await readChanges(app.database, userId, query)),
	);

	app.put("/account", { schema: { querystring: phoneQuerySchema } }, ({ userId, query, body }) => {
		const request = unwrapResult(parseRecordRequest(updateAccountRequestSchema, body));
		return runPhoneWrite(app.database, userId, query, (write) => saveUser(write, request));
	});

	addRecordRoutes(app, {
		url: COLLECTION_PATHS.hobbies,
		schema: hobbySchema,
		saveRecords: saveHobbies,
	});
	addRecordRoutes(app, {
		url: COLLECTION_PATHS.timeOff,
		schema: timeOffSchema,
		saveRecords: saveTimeOff,
	});
	addRecordRoutes(app, {
		url: COLLECTION_PATHS.sessions,
		schema: sessionRequestSchema,
		saveRecords: saveSessions,
	});
	addRecordRoutes(app, {
		url: COLLECTION_PATHS.media,
		schema: mediaSchema,
		saveRecords: (write, batch) => saveMedia(write, batch, app.storage),
	});
};
