import { once } from "node:events";
import { request as createRequest } from "node:http";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { createTestResources } from "@dev/testing/server/createTestResources";
import { PHOTO, PHOTO_FILE, signUpWithSession } from "@dev/testing/server/fixtures";
import { readBytes } from "@dev/testing/server/mediaFiles";
import { createInjectClient } from "@dev/testing/server/setUpTestApp";
import {
	startDatabaseProxy,
	startSmtpProxy,
	type TcpProxy,
} from "@dev/testing/server/startTcpProxy";
import { startTestServer } from "@dev/testing/server/startTestServer";
import { startUpload } from "@dev/testing/server/startUpload";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { buildApp } from "./app";
import { parseConfig } from "./config";
import { QUERY_TIMEOUT_MS, runTransaction } from "./database/connection";
import { BODY_INTERVAL_MS, MIN_BYTES_PER_INTERVAL } from "./http/minimumBodyRate";
import { SMTP_CONNECT_TIMEOUT_MS } from "./password/mailTransport";

let resources: Awaited<ReturnType<typeof createTestResources>>;
let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
let app: FastifyInstance;
let appUrl: string;

beforeAll(async () => {
	resources = await createTestResources({ hasInbox: true, settings: { LOG_LEVEL: "silent" } });
});

beforeEach(async () => {
	// The clock runs in real time, and a test advances it past a timeout.
	jest.useFakeTimers({
		advanceTimers: true,
		doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
	});
	databaseProxy = await startDatabaseProxy(resources.databaseUrl);
	smtpProxy = await startSmtpProxy(resources.settings.SMTP_URL);
	const settings = {
		...resources.settings,
		DATABASE_URL: databaseProxy.url,
		SMTP_URL: smtpProxy.url,
	};
	app = buildApp({ config: parseConfig(settings) });
	appUrl = await app.listen({ host: "127.0.0.1", port: 0 });
	// Leaves one connection in the pool.
	await app.inject("/health");
});

afterEach(async () => {
	databaseProxy.stop();
	smtpProxy.stop();
	await app.close();
	jest.useRealTimers();
});

afterAll(() => resources?.stop());

describe("with an unresponsive database", () => {
	test("the health check answers 503", async () => {
		databaseProxy.stopForwarding();

		const response = await app.inject("/health");

		expect(response.json()).toMatchObject({ code: "unavailable" });
	});

	test("a transaction times out, and its connection is not reused", async () => {
		const runSelect = () =>
			runTransaction(app.database, (transaction) => transaction.execute(sql`SELECT 1`));
		databaseProxy.stopForwarding();
		const firstResult = runSelect();
		await databaseProxy.waitForData();

		jest.advanceTimersByTime(QUERY_TIMEOUT_MS);
		databaseProxy.resumeForwarding();

		await expect(firstResult).rejects.toHaveProperty("cause.message", "Query read timeout");
		await expect(runSelect()).resolves.toMatchObject({ rowCount: 1 });
	});

	describe("SIGTERM", () => {
		let server: Awaited<ReturnType<typeof startTestServer>>;

		beforeEach(async () => {
			server = await startTestServer({ settings: { DATABASE_URL: databaseProxy.url } });
			await fetch(`${server.url}/health`);
			databaseProxy.stopForwarding();
		});

		afterEach(() => server?.stop());

		test("ends an idle process with status 0", async () => {
			expect(await server.kill("SIGTERM")).toBe(0);
		});

		test("ends a process that waits for a query with status 1", async () => {
			await fetch(`${server.url}/health`);

			expect(await server.kill("SIGTERM")).toBe(1);
		});
	});
});

test("a reset mail is sent again after an unresponsive SMTP server timed out", async () => {
	const { user, sendRequest } = await createInjectClient(app).signUp();
	smtpProxy.stopForwarding();
	await Promise.all([
		smtpProxy.waitForConnection(),
		sendRequest("POST", "/auth/forgot", { email: user.email }),
	]);
	smtpProxy.resumeForwarding();

	jest.advanceTimersByTime(SMTP_CONNECT_TIMEOUT_MS);

	expect((await resources.waitForMail(user.email)).subject).toBe("Reset your Whittle password");
});

test("a client that sends one byte of its body every 20 s is disconnected", async () => {
	const request = createRequest(`${appUrl}/auth/login`, {
		method: "POST",
		headers: { "content-type": "application/json" },
	});
	const errorEvent = once(request, "error");
	request.flushHeaders();
	const [serverRequest] = await once(app.server, "request");
	await waitUntil(() => serverRequest.readableFlowing);

	for (let elapsedMs = 0; elapsedMs < BODY_INTERVAL_MS; elapsedMs += 20_000) {
		request.write(" ");
		await once(serverRequest, "data");
		jest.advanceTimersByTime(20_000);
	}

	expect(await errorEvent).toMatchObject([{ code: "ECONNRESET" }]);
});

test("an upload at the minimum rate can take an hour", async () => {
	const { token } = await signUpWithSession(createInjectClient(app));
	const upload = startUpload(appUrl, token, PHOTO);
	const [{ socket }] = await once(app.server, "request");
	await upload.writeChunk(await readBytes(PHOTO_FILE));
	// Advancing the clock any earlier would time out the query that authenticates the request.
	await waitUntil(async () => (await resources.listFileKeys()).length > 0);

	for (let elapsedMs = 0; elapsedMs < 60 * 60_000; elapsedMs += BODY_INTERVAL_MS) {
		const expectedByteCount = socket.bytesRead + MIN_BYTES_PER_INTERVAL;
		await upload.writeChunk(Buffer.alloc(MIN_BYTES_PER_INTERVAL));
		await waitUntil(() => socket.bytesRead >= expectedByteCount);
		jest.advanceTimersByTime(BODY_INTERVAL_MS);
	}

	expect((await upload.finish()).status).toBe(200);
});
