import type { Instant } from "@whittle/contract/primitives";
import { type Session, sessionSchema } from "@whittle/contract/records";
import { NO_CONTENT } from "@whittle/contract/sessionContent";
import { and, eq, sql } from "drizzle-orm";
import { createRepository } from "../records/createRepository";
import { reserveRevisions, type UserWrite } from "../users/userWrite";
import { sessions } from "./tables";

export const sessionRepository = createRepository<Session>(sessions, sessionSchema.keyof().options);

/** Turns a hobby's sessions into tombstones, each with a revision of its own. Returns their ids. */
export async function deleteHobbySessions(
	{ transaction, userId }: UserWrite,
	hobbyId: string,
	deletedAt: Instant,
): Promise<string[]> {
	const rows = await transaction
		.select({ id: sessions.id })
		.from(sessions)
		.where(and(eq(sessions.userId, userId), eq(sessions.hobbyId, hobbyId)));
	const ids = rows.map(({ id }) => id);
	const firstRevision = await reserveRevisions(transaction, userId, ids.length);
	await transaction
		.update(sessions)
		.set({ ...NO_CONTENT, deletedAt, revision: sql`${firstRevision} + target.ordinal - 1` })
		.from(sql`unnest(${sql.param(ids)}::uuid[]) WITH ORDINALITY AS target (id, ordinal)`)
		.where(and(eq(sessions.userId, userId), eq(sessions.id, sql`target.id`)));
	return ids;
}
