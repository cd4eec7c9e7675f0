import { MAX_CHANGES_PAGE_BYTES, MAX_CHANGES_PAGE_SIZE } from "@whittle/contract/limits";
import type { User } from "@whittle/contract/records";
import { type SQL, sql } from "drizzle-orm";
import { map } from "lodash";
import type { Database } from "../database/connection";
import { hobbyRepository } from "../hobbies/repository";
import { mediaRepository } from "../media/repository";
import { sessionRepository } from "../sessions/repository";
import { timeOffRepository } from "../timeOff/repository";

const REPOSITORIES = {
	hobbies: hobbyRepository,
	timeOff: timeOffRepository,
	sessions: sessionRepository,
	media: mediaRepository,
};

type PageRequest = { user: User; revision: number; cursor: number };
type RecordRow = { collection: string; record_json: string; next_cursor: string | null };

/**
 * Returns the `ChangesResponse` that follows `cursor`, as JSON text. PostgreSQL writes each record's
 * JSON, so Node neither parses nor serializes a record.
 */
export async function selectPageJson(database: Database, request: PageRequest): Promise<string> {
	const { user, revision } = request;
	const { rows } = await database.execute<RecordRow>(buildRecordsQuery(request));
	const cursor = Number(rows.at(-1)?.next_cursor ?? revision);
	const collectionMembers = Object.keys(REPOSITORIES).map((name) => {
		const records = rows.filter((row) => row.collection === name).map((row) => row.record_json);
		return `"${name}":[${records.join()}]`;
	});
	const otherMembers = map(
		{ user, cursor, hasMore: cursor < revision, revision },
		(value, name) => `"${name}":${JSON.stringify(value)}`,
	);
	return `{${[...otherMembers, ...collectionMembers].join()}}`;
}

/**
 * Selects records until the page is full by count or by bytes. `next_cursor` is null for the record
 * with the user's highest revision.
 */
function buildRecordsQuery({ user, cursor }: PageRequest): SQL {
	const collectionQueries = map(
		REPOSITORIES,
		({ table, recordJson }, name) => sql`(
			SELECT ${name} AS collection, revision, ${recordJson}::text AS record_json FROM ${table}
			WHERE user_id = ${user.id} AND revision > ${cursor}
			ORDER BY revision LIMIT ${MAX_CHANGES_PAGE_SIZE + 1})`,
	);
	return sql`
		SELECT collection, record_json, next_revision - 1 AS next_cursor FROM (
			SELECT *, lead(revision) OVER by_revision AS next_revision,
				sum(octet_length(record_json)) OVER by_revision AS total_bytes
			FROM (${sql.join(collectionQueries, sql` UNION ALL `)}) AS records
			WINDOW by_revision AS (ORDER BY revision)
		) AS sized_records
		WHERE total_bytes - octet_length(record_json) < ${MAX_CHANGES_PAGE_BYTES}
		ORDER BY revision LIMIT ${MAX_CHANGES_PAGE_SIZE}`;
}
