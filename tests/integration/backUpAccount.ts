/** Parents first. */
const ACCOUNT_TABLES = ["bearer_tokens", "phones", "hobbies", "time_off", "sessions", "media"];

/** Returns a function that puts the rows of one account back as they are now. */
export async function backUpAccount(userId) {
	const rowsByTable = new Map();
	for (const table of ["users", ...ACCOUNT_TABLES]) {
		const column = table === "users" ? "id" : "user_id";
		const [{ rows }] = await server.runQuery(
			`SELECT coalesce(jsonb_agg(${table}), '[]')::text AS rows FROM ${table} WHERE ${column} = $1`,
			[userId],
		);
		rowsByTable.set(table, rows);
	}
	const inserts = [...rowsByTable].map(
		([table, rows]) =>
			`INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $rows$${rows}$rows$);`,
	);
	return () =>
		server.runQuery(
			`DELETE FROM bearer_tokens WHERE user_id = '${userId}'; DELETE FROM users WHERE id = '${userId}'; ${inserts.join("")}`,
		);
}
