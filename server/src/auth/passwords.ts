import { hash, verify } from "@node-rs/argon2";
import { ApiError } from "../http/ApiError";

/** Uses the library's default algorithm, Argon2id, with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
	return hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

/** Takes equally long without a `passwordHash`, so that timing cannot reveal which accounts exist. */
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

export function createWrongPasswordError(fieldName: string): ApiError {
	return new ApiError("wrong_password", `body.${fieldName}: does not match the account's password`);
}
