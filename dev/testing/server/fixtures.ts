import { buildHobby, buildMedia, buildSession } from "../builders";
import { type ApiClient, requireSuccess, type UserClient } from "./apiClient";
import { buildJpegFile } from "./mediaFiles";

export const HOBBY = buildHobby();
export const SESSION = buildSession("2027-03-01", { isUserEdited: true });
export const PHOTO = buildMedia(SESSION.id);
export const PHOTO_FILE = buildJpegFile();

/** Returns an instant that is later than those of all built records. */
export function getInstant(minute: number) {
	return new Date(Date.UTC(2027, 2, 1, 12, minute)).toISOString();
}

/** Creates an account that holds HOBBY and SESSION. */
export async function signUpWithSession(api: ApiClient) {
	const client = await api.signUp();
	requireSuccess(await client.putRecord("hobbies", HOBBY));
	requireSuccess(await client.putRecord("sessions", SESSION));
	return client;
}

/** Creates an account that also holds PHOTO, with PHOTO_FILE as its content. */
export async function signUpWithPhoto(api: ApiClient) {
	const client = await signUpWithSession(api);
	const { remoteKey } = requireSuccess(await client.uploadFile(PHOTO, PHOTO_FILE));
	return { ...client, remoteKey };
}

/** Lists the keys of the client's files and of all unfinished uploads. */
export async function listUserFileKeys(
	server: { listFileKeys: () => Promise<string[]> },
	{ user }: UserClient,
) {
	const keys = await server.listFileKeys();
	return keys.filter((key) => key.startsWith(user.id) || key.startsWith("incoming"));
}
