import type { SyncedRecord } from "@whittle/contract/records";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { pick, snakeCase, union } from "lodash";
import { buildRecordJson } from "../database/columns";
import type { Database } from "../database/connection";
import { reserveRevisions, type UserWrite } from "../users/userWrite";

type RecordTable = PgTable & Record<"userId" | "id" | "revision", PgColumn>;

export type Repository<T> = {
	table: RecordTable;
	/** An expression that converts a row of `table` to its record, as JSON. */
	recordJson: SQL<T>;
	listRecords: (database: Database, userId: string, condition: SQL | undefined) => Promise<T[]>;
	findRecord: (database: Database, userId: string, id: string) => Promise<T | undefined>;
	findRecords: (database: Database, userId: string, ids: string[]) => Promise<Map<string, T>>;
	/** Inserts or replaces `records` in one statement, and gives each a revision of its own. */
	upsertRecords: (write: UserWrite, records: T[]) => Promise<void>;
};

/** Unlike `inArray`, this takes one parameter for any number of `values`. */
export function matchAny(column: PgColumn, values: string[]): SQL {
	return sql`${column} = ANY(${sql.param(values)})`;
}

/** `fields` are the columns of `table` that make up a record. Any other column is internal. */
export function createRepository<T extends SyncedRecord>(
	table: RecordTable & Record<keyof T, PgColumn>,
	fields: (keyof T & string)[],
): Repository<T> {
	const tableColumns: Record<string, PgColumn> = getTableColumns<PgTable>(table);
	const recordJson = buildRecordJson<T>(pick(tableColumns, fields));
	const buildUpsert = createUpsertBuilder(
		table,
		pick(tableColumns, union(fields, ["userId", "revision"])),
	);

	const listRecords: Repository<T>["listRecords"] = async (database, userId, condition) => {
		const rows = await database
			.select({ record: recordJson })
			.from<PgTable>(table)
			.where(and(eq(table.userId, userId), condition));
		return rows.map(({ record }) => record);
	};

	return {
		table,
		recordJson,
		listRecords,
		async findRecord(database, userId, id) {
			const [record] = await listRecords(database, userId, eq(table.id, id));
			return record;
		},
		async findRecords(database, userId, ids) {
			const records = await listRecords(database, userId, matchAny(table.id, ids));
			return new Map(records.map((record) => [record.id, record]));
		},
		async upsertRecords({ transaction, userId }, records) {
			if (records.length === 0) {
				return;
			}
			const firstRevision = await reserveRevisions(transaction, userId, records.length);
			const rows = records.map((record, index) => ({
				...record,
				userId,
				revision: firstRevision + index,
			}));
			await transaction.execute(buildUpsert(rows));
		},
	};
}

/** The rows are one JSON parameter. A parameter for each value takes longer to build than to run. */
function createUpsertBuilder(
	table: RecordTable,
	columns: Record<string, PgColumn>,
): (rows: object[]) => SQL {
	const names = Object.keys(columns).map((field) => `"${snakeCase(field)}"`);
	const definitions = Object.entries(columns).map(
		([field, column]) => `"${field}" ${column.getSQLType()}`,
	);
	const assignments = names.map((name) => `${name} = excluded.${name}`);
	return (rows) => sql`
		INSERT INTO ${table} (${sql.raw(names.join())})
		SELECT * FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS row (${sql.raw(definitions.join())})
		ON CONFLICT (user_id, id) DO UPDATE SET ${sql.raw(assignments.join())}`;
}
