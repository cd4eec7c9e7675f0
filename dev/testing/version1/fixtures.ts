import { readFile } from "node:fs/promises";
import path from "node:path";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import journal from "../../../server/migrations/meta/_journal.json";
import entries from "./store.json";

// The release with format version 1 wrote store.json and database.sql, for one account.
//
// Synced: Guitar on Mondays; Pottery, paused; Writing, deleted. 1 February is done, with 42 minutes,
// "Scales" and a photo. 8 February had the note "Private" and is deleted. The app did not run in the
// week of 15 February. 22 February is done, with "Arpegios".
// Only in the database: another phone's note on 1 March.
// Only in the store: 1 March done, with 30 minutes and a note; "Arpeggios" corrected; 8 March moved
// to the 9th; Guitar renamed to Bass; a daily reminder. The streak was 3.

export const VERSION_1_USER = entries.user;

export function createVersion1Storage() {
	return createFakeStorage(
		Object.entries(entries).map(([name, value]) => [
			`whittle/users/${VERSION_1_USER.id}/${name}`,
			JSON.stringify(value),
		]),
	);
}

/** Replaces all content of a database. */
export async function loadVersion1Database(runQuery: (text: string) => Promise<unknown>) {
	const [migration] = journal.entries;
	await runQuery(`
		DROP SCHEMA IF EXISTS public, drizzle CASCADE;
		CREATE SCHEMA public;
		CREATE SCHEMA drizzle;
		CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);
		INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', ${migration.when});
		${await readFile(`server/migrations/${migration.tag}.sql`, "utf8")}
		${await readFile(path.join(__dirname, "database.sql"), "utf8")}`);
}
