import { MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import {
	eraseDeletedSession,
	mergeSession,
	overrideDeletion,
	recordSessionEdits,
	SESSION_GROUPS,
} from "@whittle/contract/merge/mergeSession";
import { mergeVersions, UNKNOWN_PHONE_ID } from "@whittle/contract/merge/versionVector";
import type { Session } from "@whittle/contract/records";
import type { SessionRequest } from "@whittle/contract/sync";
import { difference, uniq } from "lodash";
import { hobbyRepository } from "../hobbies/repository";
import { ApiError } from "../http/ApiError";
import { deleteSessionMedia, listSessionMedia } from "../media/repository";
import { isDeletedByUser } from "../sessions/isDeletedByUser";
import { sessionRepository } from "../sessions/repository";
import type { UserWrite } from "../users/userWrite";
import {
	type Batch,
	findStoredRecords,
	listBatchRecords,
	mergeBatch,
	type SaveResult,
} from "./mergeBatch";
import { fillOmittedFields, isVersioned, type RecordRequest } from "./recordRequest";

export async function saveSessions(
	write: UserWrite,
	batch: Batch<SessionRequest>,
): Promise<SaveResult<Session>> {
	const storedRecords = await findStoredRecords(write, sessionRepository, batch);
	const sessions = [...storedRecords.values(), ...listBatchRecords(batch)];
	const hobbyIds = uniq(sessions.map(({ hobbyId }) => hobbyId));
	const hobbies = await hobbyRepository.findRecords(write.transaction, write.userId, hobbyIds);
	const media = await listSessionMedia(
		write,
		sessions.filter(isDeletedByUser).map(({ id }) => id),
	);

	const { results, changedRecords } = await mergeBatch(write, batch, {
		repository: sessionRepository,
		maxRecordCount: MAX_RECORD_COUNTS.sessions,
		storedRecords,
		mergeRecord(stored, request) {
			const { id, hobbyId } = stored ?? request.record;
			const hobby = hobbies.get(hobbyId);
			if (!hobby) {
				return new ApiError("parent_not_found", `body.hobbyId: no hobby has the id ${hobbyId}`);
			}
			const mediaIds = media.filter(({ sessionId }) => sessionId === id).map((record) => record.id);
			const session = mergeRequest(stored, request, mediaIds);
			return eraseDeletedSession({
				...session,
				hobbyId,
				deletedAt: hobby.deletedAt ?? session.deletedAt,
			});
		},
	});
	const deletedIds = changedRecords.filter(isDeletedByUser).map(({ id }) => id);
	return { results, unreferencedKeys: await deleteSessionMedia(write, deletedIds) };
}

/** `mediaIds` are the session's stored media, if either version is the user's tombstone. */
function mergeRequest(
	stored: Session | undefined,
	request: RecordRequest<SessionRequest>,
	mediaIds: string[],
): Session {
	const { baseNote, ...incoming } = request.record;
	if (!isVersioned(request)) {
		return replaceSession(stored, { ...request, record: incoming }, mediaIds);
	}
	if (!stored) {
		return incoming;
	}
	const merged = mergeSession(stored, incoming, baseNote);
	const deletesUnseenMedia =
		isDeletedByUser(merged) && difference(mediaIds, merged.mediaIds).length > 0;
	return deletesUnseenMedia ? overrideDeletion({ ...stored, deletedAt: null }, merged) : merged;
}

/** Without fieldVersions the user's version beats the planner's, and otherwise the latest wins. */
function replaceSession(
	stored: Session | undefined,
	request: RecordRequest<Session>,
	mediaIds: string[],
): Session {
	const { isUserEdited, updatedAt } = request.record;
	if (!stored) {
		return recordSessionEdits(undefined, request.record, UNKNOWN_PHONE_ID);
	}
	const isWinner =
		isUserEdited === stored.isUserEdited ? updatedAt > stored.updatedAt : isUserEdited;
	if (!isWinner) {
		return stored;
	}
	const session = fillOmittedFields(SESSION_GROUPS, stored, request);
	const edited = recordSessionEdits(
		stored,
		isDeletedByUser(session) ? { ...session, mediaIds } : session,
		UNKNOWN_PHONE_ID,
	);
	return { ...edited, ...mergeVersions(stored, edited) };
}
