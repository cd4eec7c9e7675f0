import { authResponseSchema } from "@whittle/contract/api";
import { z } from "zod";
import type { AccountApi } from "../account";
import type { SendRequest } from "./createRequestSender";

const emptyResponseSchema = z.literal("").transform(() => undefined);

export function createAccountApi(sendRequest: SendRequest): AccountApi {
	return {
		signUp: (data) =>
			sendRequest(authResponseSchema, { method: "POST", url: "/auth/signup", data }),
		signIn: (data) => sendRequest(authResponseSchema, { method: "POST", url: "/auth/login", data }),
		requestPasswordReset: (email) =>
			sendRequest(emptyResponseSchema, { method: "POST", url: "/auth/forgot", data: { email } }),
		resetPassword: (data) =>
			sendRequest(authResponseSchema, { method: "POST", url: "/auth/reset", data }),
		signOut: (token) =>
			sendRequest(emptyResponseSchema, { method: "POST", url: "/auth/logout", data: {} }, token),
		deleteAccount: (token, password) =>
			sendRequest(
				emptyResponseSchema,
				{ method: "DELETE", url: "/account", data: { password } },
				token,
			),
	};
}
