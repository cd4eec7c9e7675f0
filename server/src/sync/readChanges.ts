import { MAX_CHANGES_PAGE_BYTES, MAX_CHANGES_PAGE_SIZE } from "@whittle/contract/limits";
import type { ChangesQuery, ChangesResponse } from "@whittle/contract/sync";
import { sql } from "drizzle-orm";
import { type Database, type DatabasePool, runTransaction } from "../database/connection";
import { hobbyRepository } from "../hobbies/repository";
import { ApiError } from "../http/ApiError";
import { mediaRepository } from "../media/repository";
import {
	matchRevisionRange,
	type Repository,
	type RevisionRange,
} from "../records/createRepository";
import { sessionRepository } from "../sessions/repository";
import { timeOffRepository } from "../timeOff/repository";
import { getAccount } from "../users/repository";
import { assertNotRestored, saveReportedRevision } from "./phoneRevisions";

/** Each table, with the size in bytes of the columns of a row that can be large. */
const SIZED_TABLES = [
	{
		table: hobbyRepository.table,
		size: sql`octet_length(concat(field_versions, schedule_history, pauses))`,
	},
	{ table: timeOffRepository.table, size: sql`octet_length(field_versions::text)` },
	{
		table: sessionRepository.table,
		size: sql`octet_length(concat(field_versions, to_json(note), media_ids))`,
	},
	{ table: mediaRepository.table, size: sql`octet_length(field_versions::text)` },
];

/** Returns the page of records after `query.cursor`. All tables are read from one snapshot. */
export async function readChanges(
	pool: DatabasePool,
	userId: string,
	query: ChangesQuery,
): Promise<ChangesResponse> {
	const page = await runTransaction(pool, (snapshot) => readPage(snapshot, userId, query), {
		isolationLevel: "repeatable read",
		accessMode: "read only",
	});
	await saveReportedRevision(pool, userId, query, page.revision);
	return page;
}

async function readPage(
	snapshot: Database,
	userId: string,
	query: ChangesQuery,
): Promise<ChangesResponse> {
	const { user, revision } = await getAccount(snapshot, userId);
	if (query.cursor > revision) {
		throw new ApiError(
			"cursor_ahead",
			`querystring.cursor: must be at most ${revision}, received ${query.cursor}`,
		);
	}
	await assertNotRestored(snapshot, userId, query);

	const range = await limitToPageSize(snapshot, userId, {
		afterRevision: query.cursor,
		lastRevision: revision,
	});
	const listRecords = <T>(repository: Repository<T>): Promise<T[]> =>
		repository.listRecords(snapshot, userId, matchRevisionRange(repository.table, range));
	return {
		user,
		hobbies: await listRecords(hobbyRepository),
		timeOff: await listRecords(timeOffRepository),
		sessions: await listRecords(sessionRepository),
		media: await listRecords(mediaRepository),
		cursor: range.lastRevision,
		hasMore: range.lastRevision < revision,
		revision,
	};
}

/** Ends `range` before the first record that a full page precedes, by count or by bytes. */
async function limitToPageSize(
	snapshot: Database,
	userId: string,
	range: RevisionRange,
): Promise<RevisionRange> {
	const sizeQueries = SIZED_TABLES.map(
		({ table, size }) => sql`(
			SELECT revision, ${size} AS size FROM ${table}
			WHERE user_id = ${userId} AND ${matchRevisionRange(table, range)}
			ORDER BY revision LIMIT ${MAX_CHANGES_PAGE_SIZE + 1})`,
	);
	const { rows } = await snapshot.execute<{ revision: string }>(sql`
		SELECT revision FROM (
			SELECT revision, count(*) OVER preceding_rows AS row_count, sum(size) OVER preceding_rows AS size
			FROM (${sql.join(sizeQueries, sql` UNION ALL `)}) AS records
			WINDOW preceding_rows AS (ORDER BY revision ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
		) AS totals
		WHERE row_count >= ${MAX_CHANGES_PAGE_SIZE} OR size >= ${MAX_CHANGES_PAGE_BYTES}
		ORDER BY revision LIMIT 1`);
	const [firstExcluded] = rows;
	return firstExcluded ? { ...range, lastRevision: Number(firstExcluded.revision) - 1 } : range;
}
