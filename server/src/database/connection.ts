import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import type { FastifyBaseLogger } from "fastify";
import { Pool, type PoolClient } from "pg";
import { weakMapMemoize } from "reselect";

/** The pool or one of its connections. */
export type Database = NodePgDatabase;
export type DatabasePool = Database & { $client: Pool };

export function openDatabase(url: string, log: FastifyBaseLogger): DatabasePool {
	const pool = new Pool({
		connectionString: url,
		connectionTimeoutMillis: 10_000,
		// Releases a user's row lock when the process that holds it becomes unreachable.
		idle_in_transaction_session_timeout: 30_000,
		// Dates and instants are read as text, whose format depends on these two settings.
		onConnect: (client) => client.query("SET TimeZone = 'UTC'; SET DateStyle = 'ISO'"),
	});
	// An unhandled "error" event ends the process. The pool only handles those of idle connections.
	const logError = (error: Error): void => log.warn({ err: error }, "database connection lost");
	pool.on("error", logError);
	pool.on("acquire", (client) => client.on("error", logError));
	pool.on("release", (_error, client) => client.off("error", logError));
	return drizzle(pool, { casing: "snake_case" });
}

/** One instance per connection, so that a memoized prepared query serves many transactions. */
const wrapClient = weakMapMemoize((client: PoolClient) =>
	drizzle(client, { casing: "snake_case" }),
);

/** Use this in place of `pool.transaction`, which leaks its connection when BEGIN fails. */
export async function runTransaction<Result>(
	pool: DatabasePool,
	run: (transaction: Database) => Promise<Result>,
	config?: PgTransactionConfig,
): Promise<Result> {
	const client = await pool.$client.connect();
	try {
		const connection = wrapClient(client);
		return await connection.transaction(() => run(connection), config);
	} finally {
		client.release();
	}
}
