import { userInfo } from "node:os";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";
import { throwConnectionError } from "../../server/src/database/throwConnectionError";

const SERVER_URL =
	process.env.DATABASE_URL ??
	`postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;

/** Runs one statement on a connection of its own. */
export async function runQuery(
	databaseUrl: string,
	text: string,
	values?: unknown[],
): Promise<QueryResultRow[]> {
	const client = new Client(databaseUrl);
	await client.connect().catch(throwConnectionError);
	try {
		return (await client.query(text, values)).rows;
	} finally {
		await client.end();
	}
}

/** Rejects with a one-line message if the server at DATABASE_URL does not answer. */
export async function checkDatabaseServer(): Promise<void> {
	await runQuery(SERVER_URL, "SELECT 1");
}

/** Creates the database `name` on the server at DATABASE_URL if missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
	const rows = await runQuery(SERVER_URL, "SELECT 1 FROM pg_database WHERE datname = $1", [name]);
	if (rows.length === 0) {
		await runQuery(
			SERVER_URL,
			`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
		);
	}
	const url = new URL(SERVER_URL);
	url.pathname = name;
	return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
	await runQuery(SERVER_URL, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
