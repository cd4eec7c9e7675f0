import { PHOTO, PHOTO_FILE, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { readBytes } from "@dev/testing/server/mediaFiles";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const NOT_FOUND = { status: 404, body: { code: "not_found" } };

const server = setUpTestApp();
let owner: Awaited<ReturnType<typeof signUpWithPhoto>>;

beforeEach(async () => {
	owner = await signUpWithPhoto(server.api);
});

test("returns the uploaded bytes", async () => {
	expect((await owner.downloadFile(PHOTO.id)).body).toEqual(await readBytes(PHOTO_FILE));
});

test("forbids caching", async () => {
	const { headers } = await owner.downloadFile(PHOTO.id);

	expect(headers.get("cache-control")).toBe("no-store");
});

test("forbids content sniffing", async () => {
	const { headers } = await owner.downloadFile(PHOTO.id);

	expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test("returns a requested range", async () => {
	const { status, body } = await owner.downloadFile(PHOTO.id, { range: "bytes=100-199" });

	expect(status).toBe(206);
	expect(body).toEqual(await readBytes(PHOTO_FILE.slice(100, 200)));
});

test("rejects a range beyond the end of the file", async () => {
	expect((await owner.downloadFile(PHOTO.id, { range: "bytes=5000-" })).status).toBe(416);
});

test("treats another user's id as unknown", async () => {
	const otherClient = await server.api.signUp();

	expect(await otherClient.downloadFile(PHOTO.id)).toMatchObject(NOT_FOUND);
});

test("treats a deleted id as unknown", async () => {
	await owner.deleteRecord("media", PHOTO);

	expect(await owner.downloadFile(PHOTO.id)).toMatchObject(NOT_FOUND);
});

test("answers not_found for a record whose file is missing from a restored backup", async () => {
	await server.app.storage.removeFiles([owner.remoteKey]);

	expect(await owner.downloadFile(PHOTO.id)).toMatchObject(NOT_FOUND);
});

test("serves a file that was lost and then uploaded again", async () => {
	await server.app.storage.removeFiles([owner.remoteKey]);

	await owner.uploadFile(PHOTO, PHOTO_FILE);

	expect((await owner.downloadFile(PHOTO.id)).status).toBe(200);
});
