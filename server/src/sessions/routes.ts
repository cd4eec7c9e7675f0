import { sessionSchema } from "@whittle/contract/records";
import type { FastifyPluginAsync } from "fastify";
import { authenticateRequest } from "../auth/authenticateRequest";
import { addRecordRoutes } from "../sync/recordRoutes";
import { saveSession } from "./saveSession";

export const sessionRoutes: FastifyPluginAsync = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	addRecordRoutes(app, { url: "/sessions/:id", schema: sessionSchema, saveRecord: saveSession });
};
