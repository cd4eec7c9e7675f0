import { forgotRequestSchema, resetRequestSchema } from "@whittle/contract/api";
import { RESET_PASSWORD_PATH } from "@whittle/contract/links";
import { textSchema } from "@whittle/contract/primitives";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { createTransport } from "nodemailer";
import { z } from "zod";
import { RATE_LIMITED } from "../auth/rateLimit";
import { createBackgroundRunner } from "../http/backgroundRunner";
import type { PushGateway, PushPayload } from "../push/PushGateway";
import { findAccountByEmail } from "../users/repository";
import { issueResetToken } from "./repository";
import { buildResetMail } from "./resetMail";
import { renderResetPage } from "./resetPage";
import { resetPassword } from "./resetPassword";

const PASSWORD_CHANGED_PAYLOAD: PushPayload = {
	title: "Password changed",
	body: "Your Whittle password was changed. Sign in again to keep backing up.",
};

type Options = { pushGateway?: PushGateway };

export const passwordResetRoutes: FastifyPluginAsyncZod<Options> = async (app, { pushGateway }) => {
	const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = app.config;
	const transport = createTransport(SMTP_URL);
	const runInBackground = createBackgroundRunner(app);

	async function sendResetMail(email: string): Promise<void> {
		const account = await findAccountByEmail(app.database, email);
		if (account) {
			const token = await issueResetToken(app.database, account.user.id);
			await transport.sendMail({
				from: MAIL_FROM,
				to: email,
				...buildResetMail(PUBLIC_URL, token),
			});
		}
	}

	app.post(
		"/auth/forgot",
		{ config: RATE_LIMITED, schema: { body: forgotRequestSchema } },
		({ body }, reply) => {
			// The response precedes the lookup, so its timing cannot reveal whether the account exists.
			reply.code(202).send();
			runInBackground("reset mail", () => sendResetMail(body.email));
		},
	);

	app.post(
		"/auth/reset",
		{ config: RATE_LIMITED, schema: { body: resetRequestSchema } },
		async ({ body }) => {
			const response = await resetPassword(app.database, body);
			if (pushGateway) {
				runInBackground("push", () => pushGateway.send(response.user.id, PASSWORD_CHANGED_PAYLOAD));
			}
			return response;
		},
	);

	app.get(
		`/${RESET_PASSWORD_PATH}`,
		{ helmet: {}, schema: { querystring: z.object({ token: textSchema }) } },
		({ query }, reply) =>
			reply
				.type("text/html; charset=utf-8")
				.header("cache-control", "no-store")
				.send(renderResetPage(query.token)),
	);
};
