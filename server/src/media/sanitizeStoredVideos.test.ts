import { readFile, stat, utimes } from "node:fs/promises";
import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { buildMedia } from "@dev/testing/builders";
import { buildVideoFile, buildVideoWithLocation, LOCATION } from "@dev/testing/buildVideoFile";
import { requireSuccess } from "@dev/testing/server/apiClient";
import { SESSION, signUpWithPhoto, signUpWithSession } from "@dev/testing/server/fixtures";
import { buildIsoFile } from "@dev/testing/server/mediaFiles";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { sanitizeStoredVideos } from "./sanitizeStoredVideos";

const server = setUpTestApp();

async function uploadVideo(content) {
	const client = await signUpWithSession(server.api);
	const video = buildMedia(SESSION.id, { kind: "video" });
	const { remoteKey } = requireSuccess(await client.uploadFile(video, new Blob([content])));
	return { key: remoteKey, filePath: server.app.storage.getPath(remoteKey) };
}

test("removes the location from an uploaded video", async () => {
	const { filePath } = await uploadVideo(buildVideoWithLocation());

	await sanitizeStoredVideos(server.app.storage);

	expect((await readFile(filePath)).includes(LOCATION)).toBe(false);
});

test("keeps the modification time of a video without metadata", async () => {
	const { filePath } = await uploadVideo(buildVideoFile());
	await utimes(filePath, 0, 0);

	await sanitizeStoredVideos(server.app.storage);

	expect((await stat(filePath)).mtimeMs).toBe(0);
});

test("reports a corrupt video", async () => {
	const { key } = await uploadVideo(buildIsoFile("mp42"));

	const { failures } = await sanitizeStoredVideos(server.app.storage);

	expect(failures).toContainEqual({ key, error: expect.any(UnsupportedVideoError) });
});

test("does not report a photo", async () => {
	const { remoteKey } = await signUpWithPhoto(server.api);

	const { failures } = await sanitizeStoredVideos(server.app.storage);

	expect(failures.map(({ key }) => key)).not.toContain(remoteKey);
});
