import type { ErrorResponse } from "@whittle/contract/api";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "./ApiError";

export function handleError(
	error: FastifyError,
	request: FastifyRequest,
	reply: FastifyReply,
): void {
	logRequestError(error, request);
	const { statusCode, code, message } = convertError(error);
	reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
}

export function logRequestError(error: FastifyError, request: FastifyRequest): void {
	const { code } = convertError(error);
	if (code === "internal_error") {
		request.log.error({ req: request, err: error }, "request failed");
	} else {
		request.log.info({ req: request, code }, "request rejected");
	}
}

export function handleUnknownRoute(): never {
	throw new ApiError("not_found", "no route matches the method and path");
}

/** Fastify and its plugins mark a client error with a 4xx `statusCode`. */
export function convertError(error: FastifyError): ApiError {
	if (error instanceof ApiError) {
		return error;
	}
	const { statusCode = 500, message } = error;
	if (statusCode === 413) {
		return new ApiError("payload_too_large", `body: ${message}`);
	}
	if (statusCode === 415) {
		return new ApiError("unsupported_media_type", `headers.content-type: ${message}`);
	}
	if (statusCode < 500) {
		return new ApiError("invalid_request", message, statusCode);
	}
	return new ApiError("internal_error", "the server failed to process the request");
}
