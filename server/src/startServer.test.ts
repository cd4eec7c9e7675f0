import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createTestResources } from "@dev/testing/server/createTestResources";
import { createInjectClient } from "@dev/testing/server/setUpTestApp";
import { startTestServer } from "@dev/testing/server/startTestServer";
import { buildApp } from "./app";
import { type Config, parseConfig } from "./config";
import { startServer } from "./startServer";

/** Occupies a port, and closes every connection to it. */
const listener = createServer((socket) => socket.destroy());
let occupiedPort: number;
let resources: Awaited<ReturnType<typeof createTestResources>>;
let config: Config;

beforeEach(async () => {
	await once(listener.listen(0, "127.0.0.1"), "listening");
	occupiedPort = (listener.address() as AddressInfo).port;
	resources = await createTestResources({ settings: { PORT: 0, LOG_LEVEL: "silent" } });
	config = parseConfig(resources.settings);
});

afterEach(async () => {
	listener.close();
	await resources?.stop();
});

test("servers that start together apply each migration once", async () => {
	const servers = await Promise.all(Array.from({ length: 4 }, () => startServer({ config })));
	await Promise.all(servers.map((server) => server.stop()));

	const rows = await resources.runQuery(
		"SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash",
	);
	expect(rows).toEqual([{ count: 1 }]);
});

test("a missing database is reported in one line", async () => {
	await resources.dropDatabase();

	await expect(startServer({ config })).rejects.toThrow(
		/^Cannot connect to PostgreSQL .*DATABASE_URL\.$/,
	);
});

test("the process reports a busy port in one line and exits", async () => {
	await expect(startTestServer({ port: occupiedPort })).rejects.toThrow(
		new Error(`listen EADDRINUSE: address already in use 127.0.0.1:${occupiedPort}`),
	);
});

test("closing awaits the running attempt to send a reset mail, and cancels its retries", async () => {
	const logLines: string[] = [];
	const app = buildApp({
		config: { ...config, SMTP_URL: `smtp://127.0.0.1:${occupiedPort}`, LOG_LEVEL: "warn" },
		logStream: { write: (line) => logLines.push(line) },
	});
	const client = await createInjectClient(app).signUp();
	await client.sendRequest("POST", "/auth/forgot", { email: client.user.email });

	await app.close();

	expect(logLines).toEqual([
		expect.stringMatching(/closed.*reset mail failed, retrying/),
		expect.stringMatching(/AbortError.*reset mail failed/),
	]);
});
