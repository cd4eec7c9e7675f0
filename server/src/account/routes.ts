import { deleteAccountRequestSchema } from "@whittle/contract/api";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { createWrongPasswordError, verifyPassword } from "../auth/passwords";
import { RATE_LIMITED } from "../auth/rateLimit";
import { getAccount } from "../users/repository";
import { deleteAccount } from "./deleteAccount";

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	app.delete(
		"/account",
		{ config: RATE_LIMITED, schema: { body: deleteAccountRequestSchema } },
		async ({ userId, body }, reply) => {
			const { passwordHash } = await getAccount(app.database, userId);
			if (!(await verifyPassword(passwordHash, body.password))) {
				throw createWrongPasswordError("password");
			}
			await deleteAccount(app, userId);
			return reply.code(204).send();
		},
	);
};
