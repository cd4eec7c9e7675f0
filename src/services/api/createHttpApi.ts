import { authResponseSchema, changesResponseSchema } from "@whittle/contract/api";
import { hobbySchema, mediaSchema, sessionSchema, userSchema } from "@whittle/contract/records";
import { type AxiosRequestConfig, create as createAxios, isAxiosError } from "axios";
import { z } from "zod";
import type { Api, Collection, RecordsByCollection } from "../account";
import { ApiError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 30_000;

const RECORD_SCHEMAS: { [C in Collection]: z.ZodType<RecordsByCollection[C]> } = {
	hobbies: hobbySchema,
	sessions: sessionSchema,
	media: mediaSchema,
};

const emptyResponseSchema = z.literal("").transform(() => undefined);

export function getAuthorizationHeaders(token: string): Record<string, string> {
	return { Authorization: `Bearer ${token}` };
}

export function createHttpApi(baseUrl: string): Api {
	const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

	/** A body that fails `schema`, such as a captive portal's page, counts as no response. */
	async function sendRequest<T>(
		schema: z.ZodType<T>,
		config: AxiosRequestConfig,
		token?: string,
	): Promise<T> {
		try {
			const headers = token === undefined ? {} : getAuthorizationHeaders(token);
			return schema.parse((await client.request({ ...config, headers })).data);
		} catch (error) {
			const response = isAxiosError(error) ? error.response : undefined;
			throw new ApiError(response?.status || null, response?.data);
		}
	}

	return {
		baseUrl,
		signUp: (data) =>
			sendRequest(authResponseSchema, { method: "POST", url: "/auth/signup", data }),
		signIn: (data) => sendRequest(authResponseSchema, { method: "POST", url: "/auth/login", data }),
		requestPasswordReset: (email) =>
			sendRequest(emptyResponseSchema, { method: "POST", url: "/auth/forgot", data: { email } }),
		resetPassword: (data) =>
			sendRequest(authResponseSchema, { method: "POST", url: "/auth/reset", data }),
		signOut: (token) =>
			sendRequest(emptyResponseSchema, { method: "POST", url: "/auth/logout", data: {} }, token),
		updateAccount: (token, data) =>
			sendRequest(userSchema, { method: "PUT", url: "/account", data }, token),
		deleteAccount: (token, password) =>
			sendRequest(
				emptyResponseSchema,
				{ method: "DELETE", url: "/account", data: { password } },
				token,
			),
		getChanges: (token, cursor) =>
			sendRequest(changesResponseSchema, { url: "/changes", params: { cursor } }, token),
		pushRecord(token, collection, data) {
			const method = data.deletedAt === null ? "PUT" : "DELETE";
			return sendRequest(
				RECORD_SCHEMAS[collection],
				{ method, url: `/${collection}/${data.id}`, data },
				token,
			);
		},
	};
}
