import type { Instant } from "@whittle/contract/primitives";
import { type Session, sessionSchema } from "@whittle/contract/records";
import { and, eq, isNull, ne, or } from "drizzle-orm";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import { pickColumns } from "../database/pickColumns";
import {
	createUpsert,
	matchPrimaryKey,
	matchRevisionRange,
	type RevisionRange,
	updateRows,
} from "../sync/recordQueries";
import type { UserWrite } from "../sync/userWrite";
import { sessions } from "./tables";

const sessionColumns = pickColumns(sessions, sessionSchema.keyof().options);

const prepareFind = weakMapMemoize((database: Database) =>
	database
		.select(sessionColumns)
		.from(sessions)
		.where(matchPrimaryKey(sessions))
		.prepare("find_session"),
);

export const upsertSession = createUpsert<Session>(sessions);

export async function findSession(
	{ transaction, userId }: UserWrite,
	id: string,
): Promise<Session | undefined> {
	const [session] = await prepareFind(transaction).execute({ userId, id });
	return session;
}

export function listSessions(database: Database, range: RevisionRange): Promise<Session[]> {
	return database.select(sessionColumns).from(sessions).where(matchRevisionRange(sessions, range));
}

/** Turns a hobby's sessions into tombstones, and erases the notes of earlier tombstones too. */
export async function deleteHobbySessions(
	write: UserWrite,
	hobbyId: string,
	deletedAt: Instant,
): Promise<void> {
	const rows = await write.transaction
		.select({ id: sessions.id })
		.from(sessions)
		.where(
			and(
				eq(sessions.userId, write.userId),
				eq(sessions.hobbyId, hobbyId),
				or(isNull(sessions.deletedAt), ne(sessions.note, "")),
			),
		);
	const ids = rows.map(({ id }) => id);
	await updateRows(write, sessions, ids, { deletedAt, note: "" });
}
