import { readFile } from "node:fs/promises";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import journal from "../../server/migrations/meta/_journal.json";

export type RunQuery = (text: string) => Promise<unknown>;

/** `entries` holds one user's stored values by entry name. */
export function createFixtureStorage(entries: { user: { id: string } }) {
	return createFakeStorage(
		Object.entries(entries).map(([name, value]) => [
			`whittle/users/${entries.user.id}/${name}`,
			JSON.stringify(value),
		]),
	);
}

/** Replaces all content of a database with the first `migrationCount` migrations and a dump. */
export async function loadFixtureDatabase(
	runQuery: RunQuery,
	{ migrationCount, dumpPath }: { migrationCount: number; dumpPath: string },
) {
	await runQuery(`
		DROP SCHEMA IF EXISTS public, drizzle CASCADE;
		CREATE SCHEMA public;
		CREATE SCHEMA drizzle;
		CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);`);
	for (const { tag, when } of journal.entries.slice(0, migrationCount)) {
		await runQuery(await readFile(`server/migrations/${tag}.sql`, "utf8"));
		await runQuery(
			`INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', ${when})`,
		);
	}
	await runQuery(await readFile(dumpPath, "utf8"));
}
