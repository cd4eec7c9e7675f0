import { eq, sql } from "drizzle-orm";
import { weakMapMemoize } from "reselect";
import { type Database, type DatabasePool, runTransaction } from "../database/connection";
import { requireAccount } from "./requireAccount";
import { users } from "./tables";

export type UserWrite = { transaction: Database; userId: string };

const prepareIncrement = weakMapMemoize((database: Database) =>
	database
		.update(users)
		.set({ revision: sql`${users.revision} + ${sql.placeholder("count")}` })
		.where(eq(users.id, sql.placeholder("userId")))
		.returning({ revision: users.revision })
		.prepare("increment_revision"),
);

/**
 * Runs `write` in a transaction that starts by incrementing the user's counter. The row lock that
 * this takes serializes the user's writes, so revisions commit in order and no cursor skips one.
 */
export function runUserWrite<Result>(
	pool: DatabasePool,
	userId: string,
	write: (context: UserWrite) => Promise<Result>,
): Promise<Result> {
	return runTransaction(pool, async (transaction) => {
		await reserveRevisions(transaction, userId, 1);
		return write({ transaction, userId });
	});
}

/** Reserves `count` consecutive revisions and returns the first. */
export async function reserveRevisions(
	transaction: Database,
	userId: string,
	count: number,
): Promise<number> {
	const [user] = await prepareIncrement(transaction).execute({ userId, count });
	return requireAccount(user).revision - count + 1;
}
