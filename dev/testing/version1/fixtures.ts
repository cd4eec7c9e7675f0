import path from "node:path";
import { createFixtureStorage, loadFixtureDatabase, type RunQuery } from "../versionFixtures";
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
	return createFixtureStorage(entries);
}

export function loadVersion1Database(runQuery: RunQuery) {
	const dumpPath = path.join(__dirname, "database.sql");
	return loadFixtureDatabase(runQuery, { migrationCount: 1, dumpPath });
}
