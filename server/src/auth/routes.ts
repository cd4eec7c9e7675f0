import { loginRequestSchema, signUpRequestSchema } from "@whittle/contract/api";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest, readBearerToken } from "./authenticateRequest";
import { logInUser, signUpUser } from "./credentials";
import { RATE_LIMITED } from "./rateLimit";
import { revokeBearerToken } from "./repository";

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
	app.post(
		"/auth/signup",
		{ config: RATE_LIMITED, schema: { body: signUpRequestSchema } },
		({ body }) => signUpUser(app.database, body),
	);

	app.post(
		"/auth/login",
		{ config: RATE_LIMITED, schema: { body: loginRequestSchema } },
		({ body }) => logInUser(app.database, body),
	);

	app.post("/auth/logout", { onRequest: authenticateRequest }, async (request, reply) => {
		await revokeBearerToken(app.database, readBearerToken(request));
		return reply.code(204).send();
	});
};
