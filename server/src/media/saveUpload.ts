import { MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import { UNEDITED_AT } from "@whittle/contract/merge/versionVector";
import type { FastifyInstance } from "fastify";
import { hobbyRepository } from "../hobbies/repository";
import { ApiError } from "../http/ApiError";
import { isDeletedByUser } from "../sessions/isDeletedByUser";
import { sessionRepository } from "../sessions/repository";
import { runUserWrite, type UserWrite } from "../users/userWrite";
import type { Upload } from "./receiveUpload";
import { getMediaUsage, mediaRepository, uploadRepository } from "./repository";

/** Creates the record for a stored file and returns its key, which on a retry is the first one. */
export async function saveUpload(
	app: FastifyInstance,
	userId: string,
	upload: Upload,
): Promise<string> {
	try {
		const remoteKey = await runUserWrite(app.database, userId, (write) =>
			saveRecord(app, write, upload),
		);
		if (remoteKey !== upload.remoteKey) {
			await app.storage.removeFiles([upload.remoteKey]);
		}
		return remoteKey;
	} catch (error) {
		// After any other error the commit may have succeeded, so deleteOrphanedFiles decides later.
		if (error instanceof ApiError) {
			await app.storage.removeFiles([upload.remoteKey]);
		}
		throw error;
	}
}

async function saveRecord(
	{ storage, config }: FastifyInstance,
	write: UserWrite,
	upload: Upload,
): Promise<string> {
	const { remoteKey, sizeBytes } = upload;
	const stored = await mediaRepository.findRecord(write.transaction, write.userId, upload.id);
	if (stored?.remoteKey) {
		if (storage.hasFile(stored.remoteKey)) {
			return stored.remoteKey;
		}
		// The upload replaces a file that the media directory has lost.
		await uploadRepository.upsertRecords(write, [{ ...stored, remoteKey, sizeBytes }]);
		return remoteKey;
	}
	if (stored || (await isParentDeleted(write, upload.sessionId))) {
		throw new ApiError("media_deleted", "body.id: the media, its session or its hobby was deleted");
	}
	await assertCapacity(write, sizeBytes, config.MEDIA_QUOTA_BYTES);
	await uploadRepository.upsertRecords(write, [
		{
			...upload,
			durationSec: null,
			filterId: null,
			createdAt: new Date().toISOString(),
			fieldVersions: {},
			updatedAt: UNEDITED_AT,
			deletedAt: null,
		},
	]);
	return remoteKey;
}

async function assertCapacity(
	write: UserWrite,
	sizeBytes: number,
	quotaBytes: number,
): Promise<void> {
	const usage = await getMediaUsage(write);
	if (usage.sizeBytes + sizeBytes > quotaBytes) {
		throw new ApiError(
			"quota_exceeded",
			`body.file: exceeds the account's quota of ${quotaBytes} bytes`,
		);
	}
	if (usage.recordCount >= MAX_RECORD_COUNTS.media) {
		throw new ApiError(
			"record_limit_exceeded",
			`body: an account can have at most ${MAX_RECORD_COUNTS.media} media records`,
		);
	}
}

async function isParentDeleted(
	{ transaction, userId }: UserWrite,
	sessionId: string,
): Promise<boolean> {
	const session = await sessionRepository.findRecord(transaction, userId, sessionId);
	if (!session) {
		throw new ApiError("parent_not_found", `body.sessionId: no session has the id ${sessionId}`);
	}
	const hobby = await hobbyRepository.findRecord(transaction, userId, session.hobbyId);
	return isDeletedByUser(session) || Boolean(hobby?.deletedAt);
}
