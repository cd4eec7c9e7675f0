import { hash, verify } from "@node-rs/argon2";

/** Uses the library's default algorithm, Argon2id, with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
	return hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

/** Does the same work without a `passwordHash`, so the time reveals no account's existence. */
export async function verifyPassword(
	passwordHash: string | undefined,
	password: string,
): Promise<boolean> {
	if (passwordHash === undefined) {
		await hashPassword(password);
		return false;
	}
	return verify(passwordHash, password);
}
