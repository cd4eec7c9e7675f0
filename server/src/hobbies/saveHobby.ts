import { isDeepStrictEqual } from "node:util";
import type { Hobby } from "@whittle/contract/records";
import { deleteHobbyMedia } from "../media/repository";
import { deleteHobbySessions } from "../sessions/repository";
import type { SaveResult } from "../sync/recordRoutes";
import type { UserWrite } from "../sync/userWrite";
import { mergeHobby } from "./mergeHobby";
import { findHobby, upsertHobby } from "./repository";

export async function saveHobby(write: UserWrite, hobby: Hobby): Promise<SaveResult<Hobby>> {
	const incoming = { ...hobby, userId: write.userId };
	const stored = await findHobby(write, incoming.id);
	const record = stored ? mergeHobby(stored, incoming) : incoming;
	if (!isDeepStrictEqual(record, stored)) {
		await upsertHobby(write, record);
	}
	if (record.deletedAt === null) {
		return { record, unreferencedKeys: [] };
	}
	await deleteHobbySessions(write, record.id, record.deletedAt);
	return { record, unreferencedKeys: await deleteHobbyMedia(write, record.id, record.deletedAt) };
}
