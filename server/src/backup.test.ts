import { rm, stat, truncate } from "node:fs/promises";
import path from "node:path";
import { createHttpClient, type UserClient } from "@dev/testing/server/apiClient";
import { backUpServer, restoreServer } from "@dev/testing/server/backups";
import { HOBBY, PHOTO, PHOTO_FILE, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { readBytes } from "@dev/testing/server/mediaFiles";
import { startTestServer, type TestServer } from "@dev/testing/server/startTestServer";

let server: TestServer;
let client: UserClient & { remoteKey: string };

beforeEach(async () => {
	server = await startTestServer();
	client = await signUpWithPhoto(createHttpClient(server.url));
	await backUpServer(server);
});

afterEach(() => server?.stop());

function getBackupPath(name: string) {
	return path.join(server.rootDirectory, "backup", name);
}

async function expectPhotoOnServer() {
	expect((await client.downloadFile(PHOTO.id)).body).toEqual(await readBytes(PHOTO_FILE));
}

test("a restore reverts a deletion that followed the backup", async () => {
	await client.deleteRecord("hobbies", HOBBY);
	expect((await client.downloadFile(PHOTO.id)).status).toBe(404);

	await restoreServer(server);

	await expectPhotoOnServer();
});

test("a restore fills an empty database and a missing media directory", async () => {
	await server.runQuery("DROP SCHEMA public, drizzle CASCADE; CREATE SCHEMA public");
	await rm(server.mediaDirectory, { recursive: true });

	await restoreServer(server);

	await expectPhotoOnServer();
});

test("a failed dump leaves the previous backup restorable", async () => {
	await client.deleteRecord("hobbies", HOBBY);
	const databaseUrl = server.databaseUrl.replace("whittle_test_", "whittle_missing_");
	await expect(backUpServer({ ...server, databaseUrl })).rejects.toThrow("does not exist");

	await restoreServer(server);

	await expectPhotoOnServer();
});

test("a truncated dump fails the restore and changes nothing", async () => {
	const dumpPath = getBackupPath("whittle.dump");
	await truncate(dumpPath, (await stat(dumpPath)).size - 100);

	await expect(restoreServer(server)).rejects.toThrow("pg_restore: error");

	await expectPhotoOnServer();
});

test("the next backup drops a deleted file", async () => {
	const filePath = getBackupPath(`media/${client.remoteKey}`);
	await expect(stat(filePath)).resolves.toBeDefined();
	await client.deleteRecord("hobbies", HOBBY);

	await backUpServer(server);

	await expect(stat(filePath)).rejects.toThrow("ENOENT");
});
