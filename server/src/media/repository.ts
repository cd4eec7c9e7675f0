import { eraseDeletedMedia } from "@whittle/contract/merge/mergeMedia";
import { type Media, mediaSchema } from "@whittle/contract/records";
import { and, count, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { createRepository, matchAny } from "../records/createRepository";
import type { UserWrite } from "../users/userWrite";
import { media } from "./tables";

const MEDIA_FIELDS = mediaSchema.keyof().options;

export const mediaRepository = createRepository<Media>(media, MEDIA_FIELDS);
export const uploadRepository = createRepository<Media & { sizeBytes: number }>(media, [
	...MEDIA_FIELDS,
	"sizeBytes",
]);

/** Returns the media of `sessionIds`, without tombstones. */
export async function listSessionMedia(
	{ transaction, userId }: UserWrite,
	sessionIds: string[],
): Promise<Media[]> {
	const condition = and(matchAny(media.sessionId, sessionIds), isNull(media.deletedAt));
	return sessionIds.length === 0 ? [] : mediaRepository.listRecords(transaction, userId, condition);
}

/** Turns the media of `sessionIds` into tombstones, and returns the keys of their files. */
export async function deleteSessionMedia(
	write: UserWrite,
	sessionIds: string[],
): Promise<string[]> {
	const records = await listSessionMedia(write, sessionIds);
	const deletedAt = new Date().toISOString();
	await mediaRepository.upsertRecords(
		write,
		records.map((record) => eraseDeletedMedia({ ...record, deletedAt })),
	);
	return records.flatMap(({ remoteKey }) => remoteKey ?? []);
}

export async function getMediaUsage({
	transaction,
	userId,
}: UserWrite): Promise<{ recordCount: number; sizeBytes: number }> {
	const [usage] = await transaction
		.select({
			recordCount: count(),
			sizeBytes: sql`coalesce(sum(size_bytes) FILTER (WHERE deleted_at IS NULL), 0)`.mapWith(
				Number,
			),
		})
		.from(media)
		.where(eq(media.userId, userId));
	return usage ?? { recordCount: 0, sizeBytes: 0 };
}

export async function filterUnreferencedKeys(
	database: Database,
	keys: string[],
): Promise<string[]> {
	const rows = await database
		.select({ remoteKey: media.remoteKey })
		.from(media)
		.where(matchAny(media.remoteKey, keys));
	const referencedKeys = new Set(rows.map(({ remoteKey }) => remoteKey));
	return keys.filter((key) => !referencedKeys.has(key));
}
