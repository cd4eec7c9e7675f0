import { parse as parseQueryString } from "node:querystring";
import { type ErrorCode, loginRequestSchema } from "@whittle/contract/api";
import { DELETE_ACCOUNT_PATH } from "@whittle/contract/links";
import type { FastifyError } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { getAccountByCredentials } from "../auth/credentials";
import { RATE_LIMITED } from "../auth/rateLimit";
import { convertError, logRequestError } from "../http/errorHandlers";
import { renderContactLink } from "../pages/renderContactLink";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../pages/sendPage";
import { deleteAccount } from "./deleteAccount";
import { ACCOUNT_DELETED_PAGE, buildDeletionFormPage } from "./deletionPages";

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
	invalid_request: "Enter your e-mail address and your password, and tick the box.",
	invalid_credentials: "Wrong e-mail or password.",
	rate_limited: "Too many tries. Wait a few minutes, then try again.",
};
const DEFAULT_ERROR_MESSAGE = "Something went wrong. Please try again.";

const formSchema = loginRequestSchema.extend({ confirmation: z.literal("on") });
const typedEmailSchema = z.object({ email: z.string() }).catch({ email: "" });

/** Deletes an account from a browser, for a user who no longer has the app. */
export const deletionPageRoutes: FastifyPluginAsyncZod = async (app) => {
	const contactLinkHtml = renderContactLink(app.config);

	app.addContentTypeParser<string>(
		"application/x-www-form-urlencoded",
		{ parseAs: "string" },
		(_request, body, done) => done(null, parseQueryString(body)),
	);

	app.setErrorHandler<FastifyError>((error, request, reply) => {
		logRequestError(error, request);
		const { statusCode, code } = convertError(error);
		const { email } = typedEmailSchema.parse(request.body);
		const failure = { email, message: ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE };
		return sendPage(reply.code(statusCode), buildDeletionFormPage(contactLinkHtml, failure));
	});

	app.get(`/${DELETE_ACCOUNT_PATH}`, PAGE_ROUTE_OPTIONS, (_request, reply) =>
		sendPage(reply, buildDeletionFormPage(contactLinkHtml)),
	);

	app.post(
		`/${DELETE_ACCOUNT_PATH}`,
		{ ...PAGE_ROUTE_OPTIONS, config: RATE_LIMITED, schema: { body: formSchema } },
		async ({ body }, reply) => {
			const { user } = await getAccountByCredentials(app.database, body);
			await deleteAccount(app, user.id);
			return sendPage(reply, ACCOUNT_DELETED_PAGE);
		},
	);
};
