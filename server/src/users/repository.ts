import { createHash } from "node:crypto";
import { UNEDITED_AT } from "@whittle/contract/merge/versionVector";
import type { User } from "@whittle/contract/records";
import { eq, getTableColumns } from "drizzle-orm";
import { buildRecordJson } from "../database/columns";
import type { Database } from "../database/connection";
import { requireAccount } from "./requireAccount";
import { deletedUsers, users } from "./tables";

export type Account = { user: User; passwordHash: string; revision: number };

const { passwordHash, revision, ...userColumns } = getTableColumns(users);
const accountColumns = { user: buildRecordJson<User>(userColumns), passwordHash, revision };

export async function getAccount(database: Database, userId: string): Promise<Account> {
	const [account] = await database.select(accountColumns).from(users).where(eq(users.id, userId));
	return requireAccount(account);
}

export async function findAccountByEmail(
	database: Database,
	email: string,
): Promise<Account | undefined> {
	const [account] = await database.select(accountColumns).from(users).where(eq(users.email, email));
	return account;
}

/** Returns undefined when `id` or `email` is taken. */
export async function insertUser(
	database: Database,
	fields: { id?: string; email: string; passwordHash: string },
): Promise<User | undefined> {
	const [account] = await database
		.insert(users)
		.values({ ...fields, createdAt: new Date().toISOString(), updatedAt: UNEDITED_AT })
		.onConflictDoNothing()
		.returning(accountColumns);
	return account?.user;
}

export async function updateUser(
	database: Database,
	userId: string,
	changes: User | { passwordHash: string },
): Promise<void> {
	await database.update(users).set(changes).where(eq(users.id, userId));
}

/** The foreign keys delete the user's records and detach the bearer tokens. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
	await transaction
		.insert(deletedUsers)
		.values({ idHash: hashUserId(userId) })
		.onConflictDoNothing();
	await transaction.delete(users).where(eq(users.id, userId));
}

export async function isUserDeleted(database: Database, userId: string): Promise<boolean> {
	return (await database.$count(deletedUsers, eq(deletedUsers.idHash, hashUserId(userId)))) > 0;
}

function hashUserId(userId: string): string {
	return createHash("sha256").update(userId).digest("hex");
}
