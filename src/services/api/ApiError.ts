import { type ErrorCode, errorResponseSchema } from "@whittle/contract/api";

export class ApiError extends Error {
	/** Null if no valid response arrived. */
	readonly status: number | null;
	/** Null if the response did not come from our server, as with a proxy's error page. */
	readonly code: ErrorCode | null;

	constructor(status: number | null, body?: unknown, options?: ErrorOptions) {
		const { data } = errorResponseSchema.safeParse(body);
		super(data?.message ?? (status === null ? "no response" : `HTTP status ${status}`), options);
		this.name = "ApiError";
		this.status = status;
		this.code = data?.code ?? null;
	}
}

/** Our server answered with a body that this version of the app cannot parse. */
export class IncompatibleResponseError extends Error {
	constructor(url: string | undefined, options: ErrorOptions) {
		super(`the response to ${url} does not match its schema`, options);
		this.name = "IncompatibleResponseError";
	}
}

export type FailureKind = "network" | "server" | "incompatibleResponse" | "unexpected";

export function getFailureKind(error: unknown): FailureKind {
	if (error instanceof IncompatibleResponseError) {
		return "incompatibleResponse";
	}
	if (error instanceof ApiError) {
		return error.code === null ? "network" : "server";
	}
	return "unexpected";
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
	return error instanceof ApiError && error.code === code;
}

/** Reports whether our server rejected the request itself, so that repeating it cannot succeed. */
export function isNonRetryableError(error: unknown): error is ApiError {
	if (!(error instanceof ApiError) || error.status === null || error.code === null) {
		return false;
	}
	return (
		error.status < 500 && !["unauthorized", "account_deleted", "rate_limited"].includes(error.code)
	);
}
