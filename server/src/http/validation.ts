import type { FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { ApiError } from "./ApiError";

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns one line that names each invalid field by its path. */
export function formatIssues(error: z.ZodError, rootPath: string[] = []): string {
	return error.issues
		.slice(0, MAX_REPORTED_ISSUE_COUNT)
		.map(({ path, message }) => `${[...rootPath, ...path].join(".")}: ${message}`)
		.join("; ");
}

export function createValidationError(error: z.ZodError, httpPart = "body"): ApiError {
	return new ApiError("invalid_request", formatIssues(error, [httpPart]));
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
	({ schema, httpPart }) =>
	(input) => {
		const { data, error } = schema.safeParse(input);
		return error ? { error: createValidationError(error, httpPart) } : { value: data };
	};
