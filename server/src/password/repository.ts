import { and, eq, gt, lte, type SQL, sql } from "drizzle-orm";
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

export async function getResetTokenUserId(database: Database, token: string): Promise<string> {
	const [row] = await database.select().from(resetTokens).where(matchValidToken(token));
	if (!row) {
		throw createInvalidTokenError();
	}
	return row.userId;
}

/** Of concurrent calls with the same `token`, all but one throw. */
export async function consumeResetToken(database: Database, token: string): Promise<void> {
	const { rowCount } = await database.delete(resetTokens).where(matchValidToken(token));
	if (rowCount === 0) {
		throw createInvalidTokenError();
	}
}

export async function revokeAllResetTokens(database: Database, userId: string): Promise<void> {
	await database.delete(resetTokens).where(eq(resetTokens.userId, userId));
}

function matchValidToken(token: string): SQL | undefined {
	return and(eq(resetTokens.tokenHash, hashSha256(token)), gt(resetTokens.expiresAt, sql`now()`));
}

function createInvalidTokenError(): ApiError {
	return new ApiError("reset_token_invalid", "body.token: is unknown, used or expired");
}
