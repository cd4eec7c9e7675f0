import { ERROR_STATUS_CODES, type ErrorCode } from "@whittle/contract/api";

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
	readonly code: ErrorCode;
	readonly statusCode: number;

	constructor(code: ErrorCode, message: string, statusCode: number = ERROR_STATUS_CODES[code]) {
		super(message);
		this.code = code;
		this.statusCode = statusCode;
	}
}
