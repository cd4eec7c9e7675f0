import type { AuthResponse } from "@whittle/contract/api";
import type { User } from "@whittle/contract/records";
import type { Services } from "@/services/services";

const USER_KEY = "whittle/signedInUser";
const TOKEN_KEY = "whittle.token";

type AccountStorage = Pick<Services, "storage" | "secureStorage">;
type StoredToken = { userId: string; token: string };

/** The user is written last, because its presence is what means "signed in". */
export async function writeAccount(
	{ storage, secureStorage }: AccountStorage,
	{ user, token }: AuthResponse,
): Promise<void> {
	await secureStorage.setItem(
		TOKEN_KEY,
		JSON.stringify({ userId: user.id, token } satisfies StoredToken),
	);
	await storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function readSignedInUser({ storage }: AccountStorage): Promise<User | null> {
	return JSON.parse((await storage.getItem(USER_KEY)) ?? "null");
}

/** Returns the stored token only if it belongs to `userId`. */
export async function readToken(
	{ secureStorage }: AccountStorage,
	userId: string,
): Promise<string | null> {
	const storedToken: StoredToken | null = JSON.parse(
		(await secureStorage.getItem(TOKEN_KEY)) ?? "null",
	);
	return storedToken?.userId === userId ? storedToken.token : null;
}

export async function removeAccount({ storage, secureStorage }: AccountStorage): Promise<void> {
	await storage.removeItem(USER_KEY);
	await secureStorage.removeItem(TOKEN_KEY);
}
