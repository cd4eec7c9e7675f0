import { ApiError, hasErrorCode } from "@/services/api/ApiError";

export type AuthFailure = "unauthorized" | "account_deleted";

/** Calls `send` with the signed-in user's bearer token. */
export type SendAuthorized = <T>(send: (token: string) => Promise<T>) => Promise<T>;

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
				throw new ApiError(401);
			}
			return await send(token);
		} catch (error) {
			if (hasErrorCode(error, "account_deleted")) {
				onAuthFailure("account_deleted");
			} else if (error instanceof ApiError && error.status === 401) {
				onAuthFailure("unauthorized");
			}
			throw error;
		}
	};
}
