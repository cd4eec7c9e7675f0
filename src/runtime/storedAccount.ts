import type { AuthResponse } from "@whittle/contract/api";
import { type User, userSchema } from "@whittle/contract/records";
import { z } from "zod";
import type { Services } from "@/services/services";
import { parseStoredValue } from "@/store/persistence/parseStoredValue";
import { readStoredUser } from "@/store/persistence/storedUsers";

const USER_KEY = "whittle/signedInUser";
const HAS_HAD_ACCOUNT_KEY = "whittle/hasHadAccount";
const TOKEN_KEY = "whittle.token";

export const userTokenSchema = z.object({
	userId: z.string(),
	token: z.string().regex(/^[\w-]+$/),
});

export type UserToken = z.infer<typeof userTokenSchema>;

type AccountStorage = Pick<Services, "storage" | "secureStorage" | "reportError">;

/** The user is written last, because its presence is what means "signed in". */
export async function writeAccount(
	{ storage, secureStorage }: AccountStorage,
	{ user, token }: AuthResponse,
): Promise<void> {
	await secureStorage.setItem(
		TOKEN_KEY,
		JSON.stringify({ userId: user.id, token } satisfies UserToken),
	);
	await storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function removeAccount({ storage, secureStorage }: AccountStorage): Promise<void> {
	await storage.removeItem(USER_KEY);
	await secureStorage.removeItem(TOKEN_KEY);
}

/** Returns null if nobody is signed in, or if the entry is corrupt and cannot be repaired. */
export async function readSignedInUser(services: AccountStorage): Promise<User | null> {
	const json = await services.storage.getItem(USER_KEY);
	if (json === null) {
		return null;
	}
	return parseStoredValue(json, userSchema, services.reportError) ?? repairSignedInUser(services);
}

/** The token identifies the signed-in user, whose store holds another copy of the user record. */
async function repairSignedInUser(services: AccountStorage): Promise<User | null> {
	const userToken = await readUserToken(services);
	const user = userToken && (await readStoredUser(services, userToken.userId));
	if (user) {
		await services.storage.setItem(USER_KEY, JSON.stringify(user)).catch(services.reportError);
	}
	return user;
}

/** Returns null if the token is missing or corrupt. Rejects if the keychain cannot be read. */
export async function readUserToken({
	secureStorage,
	reportError,
}: AccountStorage): Promise<UserToken | null> {
	return parseStoredValue(await secureStorage.getItem(TOKEN_KEY), userTokenSchema, reportError);
}

export async function readHasHadAccount({ storage }: AccountStorage): Promise<boolean> {
	return (await storage.getItem(HAS_HAD_ACCOUNT_KEY)) !== null;
}

export function writeHasHadAccount({ storage }: AccountStorage): Promise<void> {
	return storage.setItem(HAS_HAD_ACCOUNT_KEY, "true");
}
