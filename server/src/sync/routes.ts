import { hobbySchema, sessionSchema } from "@whittle/contract/records";
import { updateAccountRequestSchema } from "@whittle/contract/sync";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { saveHobby } from "../hobbies/saveHobby";
import { saveSession } from "../sessions/saveSession";
import { getAccount, updateUser } from "../users/repository";
import { mergeUser } from "./mergeUser";
import { readChanges } from "./readChanges";
import { addRecordRoutes } from "./recordRoutes";
import { runUserWrite } from "./userWrite";

const changesQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	app.put("/account", { schema: { body: updateAccountRequestSchema } }, ({ userId, body }) =>
		runUserWrite(app.database, userId, async ({ transaction }) => {
			const { user } = await getAccount(transaction, userId);
			const merged = mergeUser(user, body);
			await updateUser(transaction, userId, merged);
			return merged;
		}),
	);
	addRecordRoutes(app, { url: "/hobbies/:id", schema: hobbySchema, saveRecord: saveHobby });
	addRecordRoutes(app, { url: "/sessions/:id", schema: sessionSchema, saveRecord: saveSession });

	app.get("/changes", { schema: { querystring: changesQuerySchema } }, ({ userId, query }) =>
		readChanges(app.database, userId, query.cursor),
	);
};
