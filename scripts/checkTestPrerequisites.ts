import { checkDatabaseServer } from "@dev/server/databaseServer";
import { findChromium } from "./findChromium";

// Reports a missing browser or database in one line, in place of one failure for each test.

findChromium();
checkDatabaseServer().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
