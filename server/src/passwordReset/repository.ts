import { and, eq, gt, lte, sql } from "drizzle-orm";
import { generateToken, hashSha256 } from "../auth/tokens";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { resetTokens } from "./tables";

export async function issueResetToken(database: Database, userId: string): Promise<string> {
	const token = generateToken();
	await database.delete(resetTokens).where(lte(resetTokens.expiresAt, sql`now()`));
	await database
		.insert(resetTokens)
		.values({ tokenHash: hashSha256(token), userId, expiresAt: sql`now() + interval '1 hour'` });
	return token;
}

/** Returns the id of the user that `token` was issued to. */
export async function verifyResetToken(database: Database, token: string): Promise<string> {
	const [row] = await database
		.select()
		.from(resetTokens)
		.where(
			and(eq(resetTokens.tokenHash, hashSha256(token)), gt(resetTokens.expiresAt, sql`now()`)),
		);
	if (!row) {
		throw new ApiError("reset_token_invalid", "body.token: is unknown, used or expired");
	}
	return row.userId;
}

export async function revokeAllResetTokens(database: Database, userId: string): Promise<void> {
	await database.delete(resetTokens).where(eq(resetTokens.userId, userId));
}
