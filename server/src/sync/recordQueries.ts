import { and, eq, getTableColumns, getTableName, gt, lte, type SQL, sql } from "drizzle-orm";
import type { PgTable, PgUpdateSetSource } from "drizzle-orm/pg-core";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import type { hobbies } from "../hobbies/tables";
import type { media } from "../media/tables";
import type { sessions } from "../sessions/tables";
import { reserveRevisions, type UserWrite } from "./userWrite";

type RecordTable = typeof hobbies | typeof sessions | typeof media;
type Upsert<Row> = (write: UserWrite, row: Row) => Promise<void>;

export type RevisionRange = { userId: string; afterRevision: number; lastRevision: number };

/** The condition of a prepared query that takes `userId` and `id`. */
export function matchPrimaryKey(table: RecordTable): SQL | undefined {
	return and(eq(table.userId, sql.placeholder("userId")), eq(table.id, sql.placeholder("id")));
}

export function matchRevisionRange(table: RecordTable, range: RevisionRange): SQL | undefined {
	return and(
		eq(table.userId, range.userId),
		gt(table.revision, range.afterRevision),
		lte(table.revision, range.lastRevision),
	);
}

/** Returns a function that inserts or replaces a row, with the write's `userId` and `revision`. */
export function createUpsert<Row>(table: RecordTable): Upsert<Row> {
	const placeholders = Object.fromEntries(
		Object.keys(getTableColumns(table)).map((field) => [field, sql.placeholder(field)]),
	);
	const prepareUpsert = weakMapMemoize((database: Database) =>
		database
			.insert<PgTable>(table)
			.values(placeholders)
			.onConflictDoUpdate({ target: [table.userId, table.id], set: placeholders })
			.prepare(`upsert_${getTableName(table)}`),
	);
	return async ({ transaction, userId, revision }, row) => {
		await prepareUpsert(transaction).execute({ ...row, userId, revision });
	};
}

/** Applies `changes` to the rows `ids` in one statement, and gives each a revision of its own. */
export async function updateRows<Table extends RecordTable>(
	{ transaction, userId }: UserWrite,
	table: Table,
	ids: string[],
	changes: PgUpdateSetSource<Table>,
): Promise<void> {
	const firstRevision = await reserveRevisions(transaction, userId, ids.length);
	await transaction
		.update<PgTable>(table)
		.set({ ...changes, revision: sql`${firstRevision} + target.ordinal - 1` })
		.from(sql`unnest(${sql.param(ids)}::uuid[]) WITH ORDINALITY AS target (id, ordinal)`)
		.where(and(eq(table.userId, userId), eq(table.id, sql`target.id`)));
}
