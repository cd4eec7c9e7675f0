import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { readChanges } from "./readChanges";

const changesQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	app.get("/changes", { schema: { querystring: changesQuerySchema } }, ({ userId, query }) =>
		readChanges(app.database, userId, query.cursor),
	);
};
