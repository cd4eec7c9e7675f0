import type { FastifyInstance } from "fastify";
import { findHobby } from "../hobbies/repository";
import { ApiError } from "../http/ApiError";
import { isDeletedByUser } from "../sessions/isDeletedByUser";
import { EPOCH } from "../sync/timestamps";
import { runUserWrite, type UserWrite } from "../sync/userWrite";
import { getParentSession } from "./getParentSession";
import type { Upload } from "./receiveUpload";
import { findMedia, sumUsedBytes, upsertMedia } from "./repository";

/** Creates the record for a stored file and returns its key, which on a retry is the first one. */
export async function saveUpload(
	{ database, storage, config }: FastifyInstance,
	userId: string,
	upload: Upload,
): Promise<string> {
	try {
		const remoteKey = await runUserWrite(database, userId, (write) =>
			insertUpload(write, upload, config.MEDIA_QUOTA_BYTES),
		);
		if (remoteKey !== upload.remoteKey) {
			await storage.removeFiles([upload.remoteKey]);
		}
		return remoteKey;
	} catch (error) {
		// After any other error the commit may have succeeded, so the file is left to the collector.
		if (error instanceof ApiError) {
			await storage.removeFiles([upload.remoteKey]);
		}
		throw error;
	}
}

async function insertUpload(write: UserWrite, upload: Upload, quotaBytes: number): Promise<string> {
	const stored = await findMedia(write.transaction, write.userId, upload.id);
	if (stored?.record.remoteKey) {
		return stored.record.remoteKey;
	}
	if (stored || (await isParentDeleted(write, upload.sessionId))) {
		throw new ApiError("media_deleted", "body.id: the media, its session or its hobby was deleted");
	}
	if ((await sumUsedBytes(write)) + upload.sizeBytes > quotaBytes) {
		throw new ApiError(
			"quota_exceeded",
			`body.file: exceeds the account's quota of ${quotaBytes} bytes`,
		);
	}
	await upsertMedia(write, {
		...upload,
		durationSec: null,
		filterId: null,
		createdAt: new Date().toISOString(),
		updatedAt: EPOCH,
		deletedAt: null,
	});
	return upload.remoteKey;
}

async function isParentDeleted(write: UserWrite, sessionId: string): Promise<boolean> {
	const session = await getParentSession(write, sessionId);
	const hobby = await findHobby(write, session.hobbyId);
	return isDeletedByUser(session) || Boolean(hobby?.deletedAt);
}
