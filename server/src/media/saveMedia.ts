import { isDeepStrictEqual } from "node:util";
import type { Media } from "@whittle/contract/records";
import { ApiError } from "../http/ApiError";
import type { SaveResult } from "../sync/recordRoutes";
import type { UserWrite } from "../sync/userWrite";
import { getParentSession } from "./getParentSession";
import { mergeMedia } from "./mergeMedia";
import { findMedia, upsertMedia } from "./repository";

export async function saveMedia(write: UserWrite, incoming: Media): Promise<SaveResult<Media>> {
	const stored = await findMedia(write.transaction, write.userId, incoming.id);
	if (!stored) {
		return { record: await insertTombstone(write, incoming), unreferencedKeys: [] };
	}
	const record = mergeMedia(stored.record, incoming);
	if (!isDeepStrictEqual(record, stored.record)) {
		await upsertMedia(write, { ...record, sizeBytes: stored.sizeBytes });
	}
	const { remoteKey } = stored.record;
	return { record, unreferencedKeys: remoteKey && record.deletedAt ? [remoteKey] : [] };
}

/** Refuses a live record: only an upload creates one, so that each has its file. */
async function insertTombstone(write: UserWrite, incoming: Media): Promise<Media> {
	await getParentSession(write, incoming.sessionId);
	if (incoming.deletedAt === null) {
		throw new ApiError("not_found", `params.id: no upload has the id ${incoming.id}`);
	}
	const tombstone = { ...incoming, remoteKey: null };
	await upsertMedia(write, { ...tombstone, sizeBytes: 0 });
	return tombstone;
}
