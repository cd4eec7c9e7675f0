import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

type LoggedError = { type: string; message: string; stack: string; [field: string]: unknown };
type LoggedRequest = { method: string; url: string };

/** Omits the messages of Drizzle and PostgreSQL, which quote a query's values. */
function serializeError(error: Error): LoggedError {
	if (error instanceof DrizzleQueryError) {
		return serializeError(error.cause ?? new Error("query failed"));
	}
	const { name, message, stack = "" } = error;
	if (error instanceof DatabaseError) {
		const { code, table, column, constraint } = error;
		const summary = `SQLSTATE ${code}`;
		return {
			type: "DatabaseError",
			message: summary,
			stack: stack.replace(message, summary),
			table,
			column,
			constraint,
		};
	}
	return { type: name, message, stack };
}

/** Omits the query string, which holds the token on the reset page. */
function serializeRequest({ method, url }: LoggedRequest): LoggedRequest {
	return { method, url: url.replace(/\?.*/, "") };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
