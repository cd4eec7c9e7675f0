import type {
	AuthResponse,
	ChangesResponse,
	LoginRequest,
	ResetRequest,
	UpdateAccountRequest,
} from "@whittle/contract/api";
import type { Hobby, Media, Session, User } from "@whittle/contract/records";
import type { Unsubscribe } from "./system";

export type RecordsByCollection = { hobbies: Hobby; sessions: Session; media: Media };
export type Collection = keyof RecordsByCollection;

/** The server's JSON routes. Each function rejects with an ApiError. */
export type Api = {
	baseUrl: string;
	signUp: (request: LoginRequest) => Promise<AuthResponse>;
	signIn: (request: LoginRequest) => Promise<AuthResponse>;
	requestPasswordReset: (email: string) => Promise<void>;
	resetPassword: (request: ResetRequest) => Promise<AuthResponse>;
	signOut: (token: string) => Promise<void>;
	updateAccount: (token: string, request: UpdateAccountRequest) => Promise<User>;
	deleteAccount: (token: string, password: string) => Promise<void>;
	getChanges: (token: string, cursor: number) => Promise<ChangesResponse>;
	/** Sends a record or a tombstone, and resolves to the version that the server merged. */
	pushRecord: <C extends Collection>(
		token: string,
		collection: C,
		record: RecordsByCollection[C],
	) => Promise<RecordsByCollection[C]>;
};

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
