import { ApiError } from "@/services/api/ApiError";

/** Every request gets no response, unless a test mocks one. integration/ uses the real server. */
export function createOfflineApi() {
	const createRoute = () => jest.fn().mockRejectedValue(new ApiError(null));
	return {
		baseUrl: "https://api.example.com",
		signUp: createRoute(),
		signIn: createRoute(),
		requestPasswordReset: createRoute(),
		resetPassword: createRoute(),
		signOut: createRoute(),
		updateAccount: createRoute(),
		deleteAccount: createRoute(),
		getChanges: createRoute(),
		pushRecords: createRoute(),
	};
}
