import { mkdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { buildId } from "@dev/testing/builders";
import { signUpWithPhoto } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { deleteOrphanedFiles } from "./deleteOrphanedFiles";
import { createRemoteKey, createTemporaryKey } from "./storage";

const server = setUpTestApp();

async function writeAgedFile(key: string, ageHours: number) {
	const filePath = server.app.storage.getPath(key);
	const modifiedAt = new Date(Date.now() - ageHours * 60 * 60 * 1000);
	await mkdir(path.dirname(filePath), { recursive: true });
	await writeFile(filePath, "content");
	await utimes(filePath, modifiedAt, modifiedAt);
}

test.each([
	["an unreferenced file", createRemoteKey(buildId(), "jpg")],
	["an unfinished upload", createTemporaryKey()],
])("removes %s that is older than a day", async (_name, key) => {
	await writeAgedFile(key, 25);

	await deleteOrphanedFiles(server.app);

	expect(await server.listFileKeys()).not.toContain(key);
});

test.each([
	["an unreferenced file that is newer than a day", createTemporaryKey(), 23],
	["a file in a directory that is not the server's", "lost+found/file", 25],
])("keeps %s", async (_name, key, ageHours) => {
	await writeAgedFile(key, ageHours);

	await deleteOrphanedFiles(server.app);

	expect(await server.listFileKeys()).toContain(key);
});

test("continues after a listed file has been moved, as by a finished upload", async () => {
	const key = createTemporaryKey();
	await writeAgedFile(key, 25);
	jest.spyOn(server.app.storage, "listKeys").mockResolvedValueOnce([createTemporaryKey(), key]);

	await deleteOrphanedFiles(server.app);

	expect(await server.listFileKeys()).not.toContain(key);
});

test("continues after a listed directory has been removed with its account", async () => {
	const key = createTemporaryKey();
	await writeAgedFile(key, 25);
	jest
		.spyOn(server.app.storage, "listPrefixes")
		.mockResolvedValueOnce([buildId(), path.dirname(key)]);

	await deleteOrphanedFiles(server.app);

	expect(await server.listFileKeys()).not.toContain(key);
});

test("keeps a referenced file that is older than a day", async () => {
	const { remoteKey } = await signUpWithPhoto(server.api);
	await writeAgedFile(remoteKey, 25);

	await deleteOrphanedFiles(server.app);

	expect(await server.listFileKeys()).toContain(remoteKey);
});
