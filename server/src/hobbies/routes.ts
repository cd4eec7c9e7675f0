import { hobbySchema } from "@whittle/contract/records";
import type { FastifyPluginAsync } from "fastify";
import { authenticateRequest } from "../auth/authenticateRequest";
import { addRecordRoutes } from "../sync/recordRoutes";
import { saveHobby } from "./saveHobby";

export const hobbyRoutes: FastifyPluginAsync = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	addRecordRoutes(app, { url: "/hobbies/:id", schema: hobbySchema, saveRecord: saveHobby });
};
