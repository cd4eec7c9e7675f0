import { ApiError, hasErrorCode } from "@/services/api/ApiError";

const AUTH_FAILURES = ["unauthorized", "account_deleted"] as const;

export type AuthFailure = (typeof AUTH_FAILURES)[number];

/** Calls `send` with the signed-in user's bearer token. */
export type SendAuthorized = <T>(send: (token: string) => Promise<T>) => Promise<T>;

/** Reads our server's error code and not the status, because a proxy can answer 401 too. */
export function getAuthFailure(error: unknown): AuthFailure | null {
	return AUTH_FAILURES.find((code) => hasErrorCode(error, code)) ?? null;
}

/**
 * The token is read for each request, so a keychain that cannot be read fails that request only.
 * A missing or revoked token and a deleted account are reported to `onAuthFailure`.
 */
export function createAuthorizedSender(
	readToken: () => Promise<string | null>,
	onAuthFailure: (failure: AuthFailure) => void,
): SendAuthorized {
	return async (send) => {
		try {
			const token = await readToken();
			if (token === null) {
				throw new ApiError(401, { code: "unauthorized", message: "no valid token is stored" });
			}
			return await send(token);
		} catch (error) {
			const authFailure = getAuthFailure(error);
			if (authFailure !== null) {
				onAuthFailure(authFailure);
			}
			throw error;
		}
	};
}
