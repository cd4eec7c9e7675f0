import { ApiError } from "../http/ApiError";

/** Returns `value`, which is missing only when the authenticated user's account was deleted. */
export function requireAccount<T>(value: T | null | undefined): T {
	if (value === null || value === undefined) {
		throw new ApiError("account_deleted", "the account was deleted");
	}
	return value;
}
