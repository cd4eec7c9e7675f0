import { type ErrorCode, errorResponseSchema } from "@whittle/contract/api";

export class ApiError extends Error {
	/** Null if no valid response arrived. */
	readonly status: number | null;
	/** Null if the response did not come from our server, as with a proxy's error page. */
	readonly code: ErrorCode | null;

	constructor(status: number | null, body?: unknown) {
		const { data } = errorResponseSchema.safeParse(body);
		super(data?.message ?? (status === null ? "no response" : `HTTP status ${status}`));
		this.name = "ApiError";
		this.status = status;
		this.code = data?.code ?? null;
	}
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
	return error instanceof ApiError && error.code === code;
}

/** Reports whether the server refused this one request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
	if (!(error instanceof ApiError) || error.status === null || error.code === "account_deleted") {
		return false;
	}
	return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
