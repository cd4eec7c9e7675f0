import { eq, sql } from "drizzle-orm";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import { bearerTokens } from "./tables";
import { generateToken, hashSha256 } from "./tokens";

const prepareFind = weakMapMemoize((database: Database) =>
	database
		.select({ userId: bearerTokens.userId })
		.from(bearerTokens)
		.where(eq(bearerTokens.tokenHash, sql.placeholder("tokenHash")))
		.prepare("find_bearer_token"),
);

export async function findBearerToken(
	database: Database,
	token: string,
): Promise<{ userId: string | null } | undefined> {
	const [row] = await prepareFind(database).execute({ tokenHash: hashSha256(token) });
	return row;
}

export async function issueBearerToken(database: Database, userId: string): Promise<string> {
	const token = generateToken();
	await database.insert(bearerTokens).values({ tokenHash: hashSha256(token), userId });
	return token;
}

export async function revokeBearerToken(database: Database, token: string): Promise<void> {
	await database.delete(bearerTokens).where(eq(bearerTokens.tokenHash, hashSha256(token)));
}

export async function revokeAllBearerTokens(database: Database, userId: string): Promise<void> {
	await database.delete(bearerTokens).where(eq(bearerTokens.userId, userId));
}
