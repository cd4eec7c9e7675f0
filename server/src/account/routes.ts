import { deleteAccountRequestSchema } from "@whittle/contract/api";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { verifyPassword } from "../auth/passwords";
import { RATE_LIMITED } from "../auth/rateLimit";
import { ApiError } from "../http/ApiError";
import { deleteUser, getAccount } from "../users/repository";

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
	app.addHook("onRequest", authenticateRequest);

	app.delete(
		"/account",
		{ config: RATE_LIMITED, schema: { body: deleteAccountRequestSchema } },
		async ({ userId, body }, reply) => {
			const { passwordHash } = await getAccount(app.database, userId);
			if (!(await verifyPassword(passwordHash, body.password))) {
				throw new ApiError(
					"wrong_password",
					"body.password: does not match the account's password",
				);
			}
			await deleteUser(app.database, userId);
			await app.storage.removeUserFiles(userId);
			return reply.code(204).send();
		},
	);
};
