import type { AuthResponse, ResetRequest } from "@whittle/contract/api";
import { hashPassword } from "../auth/passwords";
import { issueBearerToken, revokeAllBearerTokens } from "../auth/repository";
import type { DatabasePool } from "../database/connection";
import { runUserWrite } from "../sync/userWrite";
import { getAccount, updateUser } from "../users/repository";
import { revokeAllResetTokens, verifyResetToken } from "./repository";

/** Sets the password, revokes all of the user's tokens and issues a new bearer token. */
export async function resetPassword(
	pool: DatabasePool,
	{ token, password }: ResetRequest,
): Promise<AuthResponse> {
	const userId = await verifyResetToken(pool, token);
	const passwordHash = await hashPassword(password);
	return runUserWrite(pool, userId, async ({ transaction }) => {
		// A concurrent request may have used the token before this one acquired the lock.
		await verifyResetToken(transaction, token);
		await updateUser(transaction, userId, { passwordHash });
		await revokeAllResetTokens(transaction, userId);
		await revokeAllBearerTokens(transaction, userId);
		const { user } = await getAccount(transaction, userId);
		return { token: await issueBearerToken(transaction, userId), user };
	});
}
