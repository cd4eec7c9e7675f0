import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import type { FastifyBaseLogger } from "fastify";
import { Pool, type PoolClient } from "pg";
import { weakMapMemoize } from "reselect";

export const CONNECT_TIMEOUT_MS = 10_000;
/** PostgreSQL cancels a statement after this long. */
const STATEMENT_TIMEOUT_MS = 20_000;
/** The client stops waiting after this long, which happens only if the connection is unresponsive. */
export const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2000;

/** The pool or one of its connections. */
export type Database = NodePgDatabase;
export type DatabasePool = Database & { $client: Pool };

export function openDatabase(url: string, log: FastifyBaseLogger): DatabasePool {
	const pool = new Pool({
		connectionString: url,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		query_timeout: QUERY_TIMEOUT_MS,
		// Closing an unresponsive connection never completes, which would keep the process running.
		allowExitOnIdle: true,
		// Releases a user's row lock when the process that holds it becomes unreachable.
		idle_in_transaction_session_timeout: 30_000,
		// buildRecordJson formats instants in the connection's TimeZone.
		onConnect: (client) =>
			client.query(`SET TimeZone = 'UTC'; SET statement_timeout = ${STATEMENT_TIMEOUT_MS}`),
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
		const result = await connection.transaction(() => run(connection), config);
		client.release();
		return result;
	} catch (error) {
		// After a query timeout, the connection can be unresponsive or still inside the transaction.
		const shouldDestroyConnection = error instanceof DrizzleQueryError;
		client.release(shouldDestroyConnection);
		throw error;
	}
}
