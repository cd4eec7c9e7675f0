import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import { Client } from "pg";
import { CONNECT_TIMEOUT_MS } from "./connection";
import { throwConnectionError } from "./throwConnectionError";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../migrations");
const MIGRATION_LOCK_ID = 1;

/**
 * Applies the pending migrations on a connection of its own, which has no query timeout. An
 * advisory lock serializes processes that start together.
 */
export async function migrateDatabase(url: string, log: FastifyBaseLogger): Promise<void> {
	const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
	client.on("error", (error) => log.warn({ err: error }, "migration connection lost"));
	await client.connect().catch(throwConnectionError);
	try {
		await client.query("SET TimeZone = 'UTC'");
		await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
		await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
	} finally {
		// Closing the connection releases its lock.
		await client.end();
	}
}
