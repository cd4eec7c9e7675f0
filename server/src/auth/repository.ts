import { and, eq, ne, sql } from "drizzle-orm";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import { bearerTokens } from "./tables";
import { generateToken, hashSha256 } from "./tokens";

const prepareFind = weakMapMemoize((database: Database) =>
	database
		.select({ userId: bearerTokens.userId, isRevoked: bearerTokens.isRevoked })
		.from(bearerTokens)
		.where(eq(bearerTokens.tokenHash, sql.placeholder("tokenHash")))
		.prepare("find_bearer_token"),
);

export async function findBearerToken(
	database: Database,
	token: string,
): Promise<{ userId: string | null; isRevoked: boolean } | undefined> {
	const [row] = await prepareFind(database).execute({ tokenHash: hashSha256(token) });
	return row;
}

export async function issueBearerToken(database: Database, userId: string): Promise<string> {
	const token = generateToken();
	await database.insert(bearerTokens).values({ tokenHash: hashSha256(token), userId });
	return token;
}

export async function revokeBearerToken(database: Database, token: string): Promise<void> {
	await database
		.update(bearerTokens)
		.set({ isRevoked: true })
		.where(eq(bearerTokens.tokenHash, hashSha256(token)));
}

/** Revokes every token of `userId` except `currentToken`. */
export async function revokeOtherBearerTokens(
	database: Database,
	userId: string,
	currentToken: string,
): Promise<void> {
	await database
		.update(bearerTokens)
		.set({ isRevoked: true })
		.where(
			and(eq(bearerTokens.userId, userId), ne(bearerTokens.tokenHash, hashSha256(currentToken))),
		);
}
