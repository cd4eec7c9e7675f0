import { runQuery } from "@dev/server/databaseServer";
import { buildId } from "../builders";

const VECTOR = { [buildId("phone")]: "2027-03-01T07:00:00.000Z" };
const FIELD_VERSIONS = { status: VECTOR, practiceDate: VECTOR, duration: VECTOR, note: VECTOR };

type Options = { databaseUrl: string; userId: string; hobbyId: string; sessionCount: number };

/** Inserts timed, done sessions with notes in one statement, each with a revision of its own. */
export async function seedSessions({ databaseUrl, userId, hobbyId, sessionCount }: Options) {
	await runQuery(
		databaseUrl,
		`WITH counter AS (
			UPDATE users SET revision = revision + $3::integer WHERE id = $1 RETURNING revision
		)
		INSERT INTO sessions (
			user_id, hobby_id, id, revision, status, is_user_edited, duration_sec, duration_source, note,
			original_date, planned_date, practice_date,
			updated_at, completed_at, field_versions
		)
		SELECT $1, $2, gen_random_uuid(), revision - $3 + ordinal, 'done', true, 1800, 'timed',
			'Scales, then the second movement at half speed. Take ' || ordinal,
			instant::date, instant::date, instant::date, instant, instant, $4
		FROM counter, generate_series(1, $3) AS ordinal,
			LATERAL (SELECT now() - ordinal * interval '1 day' AS instant) AS practice`,
		[userId, hobbyId, sessionCount, FIELD_VERSIONS],
	);
}
