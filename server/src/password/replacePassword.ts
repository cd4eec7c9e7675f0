import type { AuthResponse, ChangePasswordRequest, ResetRequest } from "@whittle/contract/api";
import { createWrongPasswordError, hashPassword, verifyPassword } from "../auth/passwords";
import { issueBearerToken, revokeOtherBearerTokens } from "../auth/repository";
import type { Database, DatabasePool } from "../database/connection";
import { getAccount, updateUser } from "../users/repository";
import { runUserWrite } from "../users/userWrite";
import { consumeResetToken, getResetTokenUserId, revokeAllResetTokens } from "./repository";

/** The phone that replaces the password. Its token is the only one that stays valid. */
type Caller = { userId: string; bearerToken: string };

/** Replaces the password of the user that `token` was mailed to, and signs that user in. */
export async function resetPassword(
	pool: DatabasePool,
	{ token, password }: ResetRequest,
): Promise<AuthResponse> {
	const userId = await getResetTokenUserId(pool, token);
	const passwordHash = await hashPassword(password);
	return runUserWrite(pool, userId, async ({ transaction }) => {
		await consumeResetToken(transaction, token);
		const bearerToken = await issueBearerToken(transaction, userId);
		await replacePassword(transaction, { userId, bearerToken }, passwordHash);
		const { user } = await getAccount(transaction, userId);
		return { token: bearerToken, user };
	});
}

export async function changePassword(
	pool: DatabasePool,
	caller: Caller,
	{ currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
	const passwordHash = await hashPassword(newPassword);
	await runUserWrite(pool, caller.userId, async ({ transaction }) => {
		// Verifying under the user's lock keeps a concurrent reset from being overwritten.
		const account = await getAccount(transaction, caller.userId);
		if (!(await verifyPassword(account.passwordHash, currentPassword))) {
			throw createWrongPasswordError("currentPassword");
		}
		await replacePassword(transaction, caller, passwordHash);
	});
}

async function replacePassword(
	transaction: Database,
	{ userId, bearerToken }: Caller,
	passwordHash: string,
): Promise<void> {
	await updateUser(transaction, userId, { passwordHash });
	await revokeAllResetTokens(transaction, userId);
	await revokeOtherBearerTokens(transaction, userId, bearerToken);
}
