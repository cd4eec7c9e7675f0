import { MAX_CHANGES_PAGE_SIZE } from "@whittle/contract/limits";
import type { ChangesResponse } from "@whittle/contract/sync";
import { sql } from "drizzle-orm";
import { type Database, type DatabasePool, runTransaction } from "../database/connection";
import { listHobbies } from "../hobbies/repository";
import { hobbies } from "../hobbies/tables";
import { ApiError } from "../http/ApiError";
import { listMedia } from "../media/repository";
import { media } from "../media/tables";
import { listSessions } from "../sessions/repository";
import { sessions } from "../sessions/tables";
import { getAccount } from "../users/repository";
import { matchRevisionRange, type RevisionRange } from "./recordQueries";

/** Returns the page of records after `cursor`. All tables are read from one snapshot. */
export function readChanges(
	pool: DatabasePool,
	userId: string,
	cursor: number,
): Promise<ChangesResponse> {
	return runTransaction(pool, (snapshot) => readPage(snapshot, userId, cursor), {
		isolationLevel: "repeatable read",
		accessMode: "read only",
	});
}

async function readPage(
	snapshot: Database,
	userId: string,
	cursor: number,
): Promise<ChangesResponse> {
	const { user, revision } = await getAccount(snapshot, userId);
	if (cursor > revision) {
		throw new ApiError(
			"cursor_ahead",
			`querystring.cursor: must be at most ${revision}, received ${cursor}`,
		);
	}
	const remainingRange = { userId, afterRevision: cursor, lastRevision: revision };
	const pageRange = await limitToPageSize(snapshot, remainingRange);
	return {
		user,
		hobbies: await listHobbies(snapshot, pageRange),
		sessions: await listSessions(snapshot, pageRange),
		media: await listMedia(snapshot, pageRange),
		cursor: pageRange.lastRevision,
		hasMore: pageRange.lastRevision < revision,
	};
}

/** Ends `range` before the first record that exceeds the page size. */
async function limitToPageSize(snapshot: Database, range: RevisionRange): Promise<RevisionRange> {
	const revisionQueries = [hobbies, sessions, media].map((table) =>
		snapshot
			.select({ revision: table.revision })
			.from(table)
			.where(matchRevisionRange(table, range))
			.orderBy(table.revision)
			.limit(MAX_CHANGES_PAGE_SIZE + 1),
	);
	const { rows } = await snapshot.execute<{ revision: string }>(
		sql`${sql.join(revisionQueries, sql` UNION ALL `)} ORDER BY revision OFFSET ${MAX_CHANGES_PAGE_SIZE} LIMIT 1`,
	);
	const [firstExcluded] = rows;
	return firstExcluded ? { ...range, lastRevision: Number(firstExcluded.revision) - 1 } : range;
}
