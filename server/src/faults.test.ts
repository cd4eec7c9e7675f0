import { buildId } from "@dev/testing/builders";
import { createHttpClient, type UserClient } from "@dev/testing/server/apiClient";
import { PHOTO, PHOTO_FILE, SESSION, signUpWithSession } from "@dev/testing/server/fixtures";
import { readBytes } from "@dev/testing/server/mediaFiles";
import { startTestServer, type TestServer } from "@dev/testing/server/startTestServer";
import { startUpload } from "@dev/testing/server/startUpload";
import { waitUntil } from "@dev/testing/server/waitUntil";

let server: TestServer;
let client: UserClient;

beforeAll(async () => {
	server = await startTestServer();
});

beforeEach(async () => {
	client = await signUpWithSession(createHttpClient(server.url));
});

afterAll(() => server?.stop());

/** Runs `injectFault` while 8 writers add sessions. Returns the acknowledged ids that are lost. */
async function findLostWrites(injectFault: () => Promise<unknown>, faultCount = 1) {
	const acknowledgedIds: string[] = [];
	let isWriting = true;
	const writers = Array.from({ length: 8 }, async () => {
		while (isWriting) {
			const id = buildId();
			const response = await client.putRecord("sessions", { ...SESSION, id }).catch(() => null);
			if (response?.status === 200) {
				acknowledgedIds.push(id);
			}
		}
	});
	async function waitForWrites() {
		const expectedCount = acknowledgedIds.length + 10;
		await waitUntil(() => acknowledgedIds.length >= expectedCount);
	}

	try {
		await waitForWrites();
		for (let faultIndex = 0; faultIndex < faultCount; faultIndex++) {
			await injectFault();
			await waitForWrites();
		}
	} finally {
		isWriting = false;
		await Promise.all(writers);
	}

	const pages = await client.pullAllPages();
	const storedIds = new Set(pages.flatMap(({ sessions }) => sessions.map(({ id }) => id)));
	return acknowledgedIds.filter((id) => !storedIds.has(id));
}

/** Returns once the server has created the upload's temporary file. */
async function startPartialUpload() {
	const previousKeys = await server.listFileKeys();
	const upload = startUpload(server.url, client.token, PHOTO);
	await upload.writeChunk(await readBytes(PHOTO_FILE));
	const temporaryKey = await waitUntil(async () =>
		(await server.listFileKeys()).find((key) => !previousKeys.includes(key)),
	);
	return { ...upload, temporaryKey };
}

test("a kill under write load loses no acknowledged write", async () => {
	expect(await findLostWrites(server.restart)).toEqual([]);
});

test("dropped database connections under write load lose no acknowledged write", async () => {
	const dropConnections = () =>
		server.runQuery(
			`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
		);

	expect(await findLostWrites(dropConnections, 15)).toEqual([]);
});

test("a kill during an upload leaves only the completed upload's record, with its file", async () => {
	const id = buildId();
	await client.uploadFile({ ...PHOTO, id }, PHOTO_FILE);
	await startPartialUpload();

	await server.restart();

	expect((await client.pullPage()).media).toMatchObject([{ id }]);
	expect((await client.downloadFile(id)).body).toEqual(await readBytes(PHOTO_FILE));
});

test("a client that disconnects during an upload leaves no file and no record", async () => {
	const upload = await startPartialUpload();

	upload.abort();

	await waitUntil(async () => !(await server.listFileKeys()).includes(upload.temporaryKey));
	expect((await client.pullPage()).media).toEqual([]);
});

test("an error response reaches a client that sends its whole file before it reads", async () => {
	const upload = startUpload(server.url, "revoked-token", PHOTO);

	for (let chunkIndex = 0; chunkIndex < 32; chunkIndex++) {
		await upload.writeChunk(Buffer.alloc(2 ** 20));
	}

	expect(await upload.finish()).toMatchObject({ status: 401, body: { code: "unauthorized" } });
});

describe("SIGTERM", () => {
	afterEach(() => server.restart());

	test("lets a running upload finish, then exits with status 0", async () => {
		const upload = await startPartialUpload();

		const exitCode = server.kill("SIGTERM");
		await waitUntil(async () => !(await client.sendRequest("GET", "/health").catch(() => null)));

		expect((await upload.finish()).status).toBe(200);
		expect(await exitCode).toBe(0);
	});
});
