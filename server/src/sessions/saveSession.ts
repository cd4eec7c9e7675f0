import { isDeepStrictEqual } from "node:util";
import type { Session } from "@whittle/contract/records";
import { findHobby } from "../hobbies/repository";
import { ApiError } from "../http/ApiError";
import { deleteSessionMedia } from "../media/repository";
import type { SaveResult } from "../sync/recordRoutes";
import type { UserWrite } from "../sync/userWrite";
import { isDeletedByUser } from "./isDeletedByUser";
import { mergeSession } from "./mergeSession";
import { findSession, upsertSession } from "./repository";

export async function saveSession(
	write: UserWrite,
	incoming: Session,
): Promise<SaveResult<Session>> {
	const stored = await findSession(write, incoming.id);
	const merged = stored ? mergeSession(stored, incoming) : incoming;
	const hobby = await findHobby(write, merged.hobbyId);
	if (!hobby) {
		throw new ApiError("parent_not_found", `body.hobbyId: no hobby has the id ${merged.hobbyId}`);
	}

	const record =
		hobby.deletedAt === null ? merged : { ...merged, deletedAt: hobby.deletedAt, note: "" };
	if (!isDeepStrictEqual(record, stored)) {
		await upsertSession(write, record);
	}
	const unreferencedKeys = isDeletedByUser(record)
		? await deleteSessionMedia(write, record.id, record.deletedAt)
		: [];
	return { record, unreferencedKeys };
}
