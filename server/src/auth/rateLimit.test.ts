import { createInjectClient, setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { buildApp } from "../app";

const PROXY_ADDRESS = "10.0.0.1";
const CLIENT_ADDRESS = "203.0.113.1";
const OTHER_ADDRESS = "203.0.113.2";

const server = setUpTestApp({
	settings: { AUTH_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXIES: "10.0.0.0/8, ::1" },
});

beforeEach(() => server.runQuery("DELETE FROM rate_limits"));

function attemptLogin(remoteAddress: string, forwardedFor = remoteAddress, app = server.app) {
	const credentials = { email: "user@example.com", password: "wrong" };
	const headers = { "x-forwarded-for": forwardedFor };
	return createInjectClient(app, remoteAddress).sendRequest(
		"POST",
		"/auth/login",
		credentials,
		headers,
	);
}

test.each([
	["POST", "/auth/signup"],
	["POST", "/auth/login"],
	["POST", "/auth/forgot"],
	["POST", "/auth/reset"],
	["POST", "/auth/reset/check"],
	["PUT", "/account/password"],
	["DELETE", "/account"],
] as const)("limits %s %s", async (method, path) => {
	const client = await server.api.signUp();
	await client.sendRequest(method, path, {});

	const response = await client.sendRequest(method, path, {});

	expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
	expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
});

test("does not limit sync", async () => {
	const client = await server.api.signUp();
	await client.pullPage();

	expect((await client.sendRequest("GET", "/changes")).status).toBe(200);
});

test("accepts requests again after the window", async () => {
	await attemptLogin(CLIENT_ADDRESS);
	await server.runQuery("UPDATE rate_limits SET expires_at = expires_at - interval '61 seconds'");

	expect((await attemptLogin(CLIENT_ADDRESS)).status).toBe(401);
});

test("counts the clients of a trusted proxy separately", async () => {
	await attemptLogin(PROXY_ADDRESS, CLIENT_ADDRESS);

	expect((await attemptLogin(PROXY_ADDRESS, OTHER_ADDRESS)).status).toBe(401);
});

test("ignores X-Forwarded-For from a direct client", async () => {
	await attemptLogin(CLIENT_ADDRESS);

	expect((await attemptLogin(CLIENT_ADDRESS, OTHER_ADDRESS)).status).toBe(429);
});

test("ignores a forged address that precedes the one the proxy appended", async () => {
	await attemptLogin(PROXY_ADDRESS, CLIENT_ADDRESS);

	const response = await attemptLogin(PROXY_ADDRESS, `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`);

	expect(response.status).toBe(429);
});

test("counts the addresses of one IPv6 subnet together", async () => {
	await attemptLogin("2001:db8::1");

	expect((await attemptLogin("2001:db8::2")).status).toBe(429);
});

test("shares the count between server instances", async () => {
	const secondApp = buildApp({ config: { ...server.app.config, LOG_LEVEL: "silent" } });
	await attemptLogin(CLIENT_ADDRESS, CLIENT_ADDRESS, secondApp);
	await secondApp.close();

	expect((await attemptLogin(CLIENT_ADDRESS)).status).toBe(429);
});
