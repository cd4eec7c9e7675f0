import type { Instant } from "@whittle/contract/primitives";
import { type Media, mediaSchema } from "@whittle/contract/records";
import { and, eq, isNull, type SQL, sql, sum } from "drizzle-orm";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import { pickColumns } from "../database/pickColumns";
import { sessions } from "../sessions/tables";
import {
	createUpsert,
	matchPrimaryKey,
	matchRevisionRange,
	type RevisionRange,
	updateRows,
} from "../sync/recordQueries";
import type { UserWrite } from "../sync/userWrite";
import { media } from "./tables";

type StoredMedia = { record: Media; sizeBytes: number };

const mediaColumns = pickColumns(media, mediaSchema.keyof().options);

const prepareFind = weakMapMemoize((database: Database) =>
	database
		.select({ record: mediaColumns, sizeBytes: media.sizeBytes })
		.from(media)
		.where(matchPrimaryKey(media))
		.prepare("find_media"),
);

export const upsertMedia = createUpsert<Media & { sizeBytes: number }>(media);

export async function findMedia(
	database: Database,
	userId: string,
	id: string,
): Promise<StoredMedia | undefined> {
	const [stored] = await prepareFind(database).execute({ userId, id });
	return stored;
}

export function listMedia(database: Database, range: RevisionRange): Promise<Media[]> {
	return database.select(mediaColumns).from(media).where(matchRevisionRange(media, range));
}

export async function sumUsedBytes({ transaction, userId }: UserWrite): Promise<number> {
	const [row] = await transaction
		.select({ usedBytes: sum(media.sizeBytes) })
		.from(media)
		.where(and(eq(media.userId, userId), isNull(media.deletedAt)));
	return Number(row?.usedBytes ?? 0);
}

export async function filterUnreferencedKeys(
	database: Database,
	keys: string[],
): Promise<string[]> {
	const rows = await database
		.select({ remoteKey: media.remoteKey })
		.from(media)
		.where(sql`${media.remoteKey} = ANY(${sql.param(keys)})`);
	const referencedKeys = new Set(rows.map(({ remoteKey }) => remoteKey));
	return keys.filter((key) => !referencedKeys.has(key));
}

export function deleteHobbyMedia(
	write: UserWrite,
	hobbyId: string,
	deletedAt: Instant,
): Promise<string[]> {
	return deleteMedia(write, eq(sessions.hobbyId, hobbyId), deletedAt);
}

export function deleteSessionMedia(
	write: UserWrite,
	sessionId: string,
	deletedAt: Instant,
): Promise<string[]> {
	return deleteMedia(write, eq(sessions.id, sessionId), deletedAt);
}

/** Turns the media of the matching sessions into tombstones, and returns their file keys. */
async function deleteMedia(
	write: UserWrite,
	sessionCondition: SQL,
	deletedAt: Instant,
): Promise<string[]> {
	const rows = await write.transaction
		.select({ id: media.id, remoteKey: media.remoteKey })
		.from(media)
		.innerJoin(sessions, and(eq(sessions.userId, media.userId), eq(sessions.id, media.sessionId)))
		.where(and(eq(media.userId, write.userId), isNull(media.deletedAt), sessionCondition));
	const ids = rows.map(({ id }) => id);
	await updateRows(write, media, ids, { deletedAt, remoteKey: null });
	return rows.flatMap(({ remoteKey }) => remoteKey ?? []);
}
