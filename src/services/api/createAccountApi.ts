import { authResponseSchema, resetCheckResponseSchema } from "@whittle/contract/api";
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
		checkResetToken: (token) =>
			sendRequest(resetCheckResponseSchema, {
				method: "POST",
				url: "/auth/reset/check",
				data: { token },
			}),
		resetPassword: (data) =>
			sendRequest(authResponseSchema, { method: "POST", url: "/auth/reset", data }),
		changePassword: (token, data) =>
			sendRequest(emptyResponseSchema, { method: "PUT", url: "/account/password", data }, token),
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
