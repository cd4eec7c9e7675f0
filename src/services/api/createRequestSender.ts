import { API_VERSION_HEADER } from "@whittle/contract/api";
import { type AxiosRequestConfig, create as createAxios, isAxiosError } from "axios";
import type { z } from "zod";
import { ApiError, IncompatibleResponseError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 30_000;

/** Sends a request, with `token` as its bearer token, and parses the body with `schema`. */
export type SendRequest = <T>(
	schema: z.ZodType<T>,
	config: AxiosRequestConfig,
	token?: string,
) => Promise<T>;

export function getAuthorizationHeaders(token: string): Record<string, string> {
	return { Authorization: `Bearer ${token}` };
}

export function createRequestSender(baseUrl: string): SendRequest {
	const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

	return async (schema, config, token) => {
		const headers = token === undefined ? {} : getAuthorizationHeaders(token);
		const response = await client.request({ ...config, headers }).catch(throwApiError);
		const { data, error: cause } = schema.safeParse(response.data);
		if (cause === undefined) {
			return data;
		}
		// A response without the header, such as a captive portal's page, is not from our server.
		throw API_VERSION_HEADER in response.headers
			? new IncompatibleResponseError(config.url, { cause })
			: new ApiError(null, undefined, { cause });
	};
}

function throwApiError(cause: unknown): never {
	if (!isAxiosError(cause)) {
		throw cause;
	}
	throw new ApiError(cause.response?.status || null, cause.response?.data, { cause });
}
