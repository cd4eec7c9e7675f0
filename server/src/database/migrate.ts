import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { DatabasePool } from "./connection";
import { throwConnectionError } from "./throwConnectionError";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../migrations");
const MIGRATION_LOCK_ID = 1;

/** Applies the pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: DatabasePool): Promise<void> {
	const client = await pool.$client.connect().catch(throwConnectionError);
	try {
		await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
		await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
	} finally {
		// Destroying the connection releases its lock.
		client.release(true);
	}
}
