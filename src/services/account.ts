import type {
	AuthResponse,
	ChangePasswordRequest,
	LoginRequest,
	ResetCheckResponse,
	ResetRequest,
	SignUpRequest,
} from "@whittle/contract/api";
import type { SyncApi } from "./sync";
import type { Unsubscribe } from "./system";

export type AccountApi = {
	signUp: (request: SignUpRequest) => Promise<AuthResponse>;
	signIn: (request: LoginRequest) => Promise<AuthResponse>;
	requestPasswordReset: (email: string) => Promise<void>;
	checkResetToken: (resetToken: string) => Promise<ResetCheckResponse>;
	resetPassword: (request: ResetRequest) => Promise<AuthResponse>;
	changePassword: (token: string, request: ChangePasswordRequest) => Promise<void>;
	signOut: (token: string) => Promise<void>;
	deleteAccount: (token: string, password: string) => Promise<void>;
};

/** The server's JSON routes. A failed request rejects with an error from `api/ApiError.ts`. */
export type Api = AccountApi & SyncApi & { baseUrl: string };

/** The part of expo-secure-store that the app uses. */
export type SecureStorage = {
	getItem: (key: string) => Promise<string | null>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
};

export type AccountServices = {
	api: Api;
	secureStorage: SecureStorage;
	subscribeToReconnect: (listener: () => void) => Unsubscribe;
};
