import type { ChangesQuery } from "@whittle/contract/sync";
import { type Database, type DatabasePool, runTransaction } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { getAccount } from "../users/repository";
import { assertNotRestored, saveReportedRevision } from "./phoneRevisions";
import { selectPageJson } from "./selectPageJson";

/** Returns the JSON of the page after `query.cursor`. All tables are read from one snapshot. */
export async function readChanges(
	pool: DatabasePool,
	userId: string,
	query: ChangesQuery,
): Promise<string> {
	const page = await runTransaction(pool, (snapshot) => readPage(snapshot, userId, query), {
		isolationLevel: "repeatable read",
		accessMode: "read only",
	});
	await saveReportedRevision(pool, userId, query, page.revision);
	return page.json;
}

async function readPage(
	snapshot: Database,
	userId: string,
	query: ChangesQuery,
): Promise<{ json: string; revision: number }> {
	const { user, revision } = await getAccount(snapshot, userId);
	if (query.cursor > revision) {
		throw new ApiError(
			"cursor_ahead",
			`querystring.cursor: must be at most ${revision}, received ${query.cursor}`,
		);
	}
	await assertNotRestored(snapshot, userId, query);

	const json = await selectPageJson(snapshot, { user, revision, cursor: query.cursor });
	return { json, revision };
}
