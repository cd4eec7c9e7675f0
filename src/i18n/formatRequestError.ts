import type { ErrorCode } from "@whittle/contract/api";
import { ApiError, getFailureKind } from "@/services/api/ApiError";
import { getText, type TextKey } from "./getText";

const TEXT_KEYS_BY_CODE: Partial<Record<ErrorCode, TextKey>> = {
	invalid_credentials: "auth.errors.invalidCredentials",
	wrong_password: "auth.errors.wrongPassword",
	email_taken: "auth.errors.emailTaken",
	rate_limited: "auth.errors.rateLimited",
};

/** Returns the message for a failed request of an account screen. */
export function formatRequestError(error: unknown): string {
	const code = error instanceof ApiError ? error.code : null;
	const textKey = code && TEXT_KEYS_BY_CODE[code];
	return getText(textKey ?? `auth.errors.${getFailureKind(error)}`);
}
