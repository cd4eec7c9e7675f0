import {
	changePasswordRequestSchema,
	forgotRequestSchema,
	resetCheckRequestSchema,
	type ResetCheckResponse,
	resetRequestSchema,
} from "@whittle/contract/api";
import { RESET_PASSWORD_PATH } from "@whittle/contract/links";
import { textSchema } from "@whittle/contract/primitives";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { authenticateRequest, readBearerToken } from "../auth/authenticateRequest";
import { RATE_LIMITED } from "../auth/rateLimit";
import { createBackgroundRunner } from "../http/backgroundRunner";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../pages/sendPage";
import type { PushGateway, PushPayload } from "../push/PushGateway";
import { getAccount } from "../users/repository";
import { createResetMailer } from "./createResetMailer";
import { changePassword, resetPassword } from "./replacePassword";
import { getResetTokenUserId } from "./repository";
import { buildResetPage } from "./resetPage";

const PASSWORD_CHANGED_PAYLOAD: PushPayload = {
	title: "Password changed",
	body: "Your Whittle password was changed. Sign in again to keep backing up.",
};

type Options = { pushGateway?: PushGateway };

export const passwordRoutes: FastifyPluginAsyncZod<Options> = async (app, { pushGateway }) => {
	const enqueueResetMail = createResetMailer(app);
	const runInBackground = createBackgroundRunner(app);

	function notifyPhones(userId: string): void {
		if (pushGateway) {
			runInBackground("push", () => pushGateway.send(userId, PASSWORD_CHANGED_PAYLOAD));
		}
	}

	app.post(
		"/auth/forgot",
		{ config: RATE_LIMITED, schema: { body: forgotRequestSchema } },
		({ body }, reply) => {
			// The response precedes the lookup, so its timing cannot reveal whether the account exists.
			reply.code(202).send();
			enqueueResetMail(body.email);
		},
	);

	app.get(
		`/${RESET_PASSWORD_PATH}`,
		{ ...PAGE_ROUTE_OPTIONS, schema: { querystring: z.object({ token: textSchema }) } },
		({ query }, reply) => sendPage(reply, buildResetPage(query.token)),
	);

	app.post(
		"/auth/reset/check",
		{ config: RATE_LIMITED, schema: { body: resetCheckRequestSchema } },
		async ({ body }): Promise<ResetCheckResponse> => {
			const userId = await getResetTokenUserId(app.database, body.token);
			const { user } = await getAccount(app.database, userId);
			return { email: user.email };
		},
	);

	app.post(
		"/auth/reset",
		{ config: RATE_LIMITED, schema: { body: resetRequestSchema } },
		async ({ body }) => {
			const response = await resetPassword(app.database, body);
			notifyPhones(response.user.id);
			return response;
		},
	);

	app.put(
		"/account/password",
		{
			config: RATE_LIMITED,
			onRequest: authenticateRequest,
			schema: { body: changePasswordRequestSchema },
		},
		async (request, reply) => {
			const { userId, body } = request;
			await changePassword(app.database, { userId, bearerToken: readBearerToken(request) }, body);
			notifyPhones(userId);
			return reply.code(204).send();
		},
	);
};
