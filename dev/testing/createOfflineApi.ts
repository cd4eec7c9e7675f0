import { ERROR_STATUS_CODES, type ErrorCode } from "@whittle/contract/api";
import { ApiError } from "@/services/api/ApiError";

/** Every request gets no response, unless a test mocks one. */
export function createOfflineApi() {
	const createRoute = () => jest.fn().mockRejectedValue(new ApiError(null));
	return {
		baseUrl: "https://api.example.com",
		signUp: createRoute(),
		signIn: createRoute(),
		requestPasswordReset: createRoute(),
		checkResetToken: createRoute(),
		resetPassword: createRoute(),
		changePassword: createRoute(),
		signOut: createRoute(),
		updateAccount: createRoute(),
		deleteAccount: createRoute(),
		getChanges: createRoute(),
		pushRecords: createRoute(),
	};
}

/** Builds the error that the API client throws when our server answers with `code`. */
export function buildApiError(code: ErrorCode, message: string = code) {
	return new ApiError(ERROR_STATUS_CODES[code], { code, message });
}
