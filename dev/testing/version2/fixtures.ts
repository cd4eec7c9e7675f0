import path from "node:path";
import { createFixtureStorage, loadFixtureDatabase, type RunQuery } from "../versionFixtures";
import entries from "./store.json";

// Whittle 2.0.0 wrote store.json and database.sql, for one account, until 11:30 on 1 March.
//
// Synced: Guitar on Mondays, and from 1 March also on Wednesdays; Pottery, paused; Writing, deleted;
// Saturday unavailable; time off from 15 to 21 February. 1 February is done, with 42 minutes,
// "Scales", a photo and a deleted photo. 8 February is deleted, and 22 February is done.
// Only in the database: another phone's note on 1 March. It is merged with this phone's "Cords",
// whose response was lost.
// Only in the store: on 1 March a photo and a running stopwatch; 3 March moved to the 4th; time off
// on 15 and 16 March; Guitar renamed to Bass; a daily reminder; Focus running. The streak was 2.

export const VERSION_2_USER = entries.user;

/** The paths of the photos on the phone. */
export const VERSION_2_FILE_PATHS = [...entries["media/06"], ...entries["media/25"]].map(
	({ localPath }) => localPath,
);

export function createVersion2Storage() {
	return createFixtureStorage(entries);
}

export function loadVersion2Database(runQuery: RunQuery) {
	const dumpPath = path.join(__dirname, "database.sql");
	return loadFixtureDatabase(runQuery, { migrationCount: 2, dumpPath });
}
