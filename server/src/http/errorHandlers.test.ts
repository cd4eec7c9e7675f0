import { ERROR_STATUS_CODES } from "@whittle/contract/api";
import fc from "fast-check";
import { buildId } from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { type UserClient } from "@dev/testing/server/apiClient";
import { getInstant, HOBBY, PHOTO, SESSION, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const SESSION_PATH = `/sessions/${SESSION.id}`;
const CREDENTIALS = { email: "user@example.com", password: PASSWORD };

const server = setUpTestApp();
let client: UserClient;

beforeEach(async () => {
	client = await signUpWithPhoto(server.api);
});

test.each([
	["body.email", "POST", "/auth/signup", { ...CREDENTIALS, email: "user" }],
	["body.password", "POST", "/auth/signup", { ...CREDENTIALS, password: "1234567" }],
	["body.name", "PUT", `/hobbies/${HOBBY.id}`, { ...HOBBY, name: "x".repeat(41) }],
	["body.note", "PUT", SESSION_PATH, { ...SESSION, note: "a\0b" }],
	["body.plannedDate", "PUT", SESSION_PATH, { ...SESSION, plannedDate: "2027-02-29" }],
	["body.completedAt", "PUT", SESSION_PATH, { ...SESSION, status: "done" }],
	["body.id", "PUT", SESSION_PATH, { ...SESSION, id: HOBBY.id }],
	["body.deletedAt", "DELETE", SESSION_PATH, SESSION],
	["params.id", "GET", "/media/1/file", undefined],
	["querystring.cursor", "GET", "/changes?cursor=1e30", undefined],
] as const)("names an invalid %s", async (field, method, path, payload) => {
	expect(await client.sendRequest(method, path, payload)).toMatchObject({
		status: 400,
		body: { code: "invalid_request", message: expect.stringContaining(`${field}:`) },
	});
});

test.each([
	["malformed JSON", "invalid_request", "application/json", "{"],
	["an empty body", "invalid_request", "application/json", ""],
	["an oversized body", "payload_too_large", "application/json", " ".repeat(2 ** 21)],
	["an XML body", "unsupported_media_type", "application/xml", "<session/>"],
] as const)("answers %s with %s", async (_name, code, contentType, payload) => {
	const response = await client.sendRequest("PUT", SESSION_PATH, payload, {
		"content-type": contentType,
	});

	expect(response).toMatchObject({ status: ERROR_STATUS_CODES[code], body: { code } });
});

test.each([
	["/unknown", "not_found"],
	["/media/%E0/file", "invalid_request"],
])("answers the path %s with %s", async (path, code) => {
	expect((await client.sendRequest("GET", path)).body).toEqual({
		code,
		message: expect.any(String),
	});
});

test.each(["/changes", "/reset-password?token=abc", "/unknown", "/media/%E0/file"])(
	"forbids caching the response to %s",
	async (path) => {
		const { headers } = await client.sendRequest("GET", path);

		expect(headers.get("cache-control")).toBe("no-store");
	},
);

const valueArbitrary = fc.oneof(
	fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
	fc.constantFrom<unknown[]>(undefined, "\0", "\uD800", -1, 0.5, 2 ** 31, "x".repeat(20_000)),
	fc.constantFrom("0000-01-01", "0000-01-01T00:00:00.000Z", "2027-03-01T23:59:60.000Z", "24:00"),
);

test.each([
	["POST", "/auth/signup", CREDENTIALS],
	["POST", "/auth/login", CREDENTIALS],
	["POST", "/auth/forgot", { email: "unknown@example.com" }],
	["POST", "/auth/reset/check", { token: "token" }],
	["PUT", "/account/password", { currentPassword: "wrong", newPassword: PASSWORD }],
	["POST", "/delete-account", { ...CREDENTIALS, password: "wrong", confirmation: "on" }],
	["POST", "/auth/reset", { token: "token", password: PASSWORD }],
	["PUT", "/account", { dailyReminderTime: null, updatedAt: getInstant(1) }],
	["DELETE", "/account", { password: "wrong" }],
	["PUT", "/hobbies/:id", HOBBY],
	["PUT", "/sessions/:id", SESSION],
	["DELETE", "/media/:id", { ...PHOTO, deletedAt: getInstant(1) }],
] as const)("no value of any field makes %s %s fail", async (method, route, validBody) => {
	const fieldArbitrary = fc.constantFrom(...Object.keys(validBody));
	await fc.assert(
		fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
			const id = buildId();
			const payload = { ...validBody, id, [field]: value };

			const { status } = await client.sendRequest(method, route.replace(":id", id), payload);

			expect(status).toBeLessThan(500);
		}),
		{ numRuns: 15 * Object.keys(validBody).length },
	);
});

test("a failed query reveals its values in neither the response nor the log", async () => {
	await server.runQuery(
		"ALTER TABLE sessions ADD CONSTRAINT numeric_note CHECK (note::int > 0) NOT VALID",
	);
	const response = await client.putRecord("sessions", { ...SESSION, id: buildId(), note: "Diary" });
	await server.runQuery("ALTER TABLE sessions DROP CONSTRAINT numeric_note");

	expect(response).toMatchObject({ status: 500, body: { code: "internal_error" } });
	expect(server.logLines.at(-1)).toContain("SQLSTATE 22P02");
	expect(server.logLines.join() + response.body.message).not.toContain("Diary");
});

test("a rejected request is logged without the query string or the bearer token", async () => {
	await client.sendRequest("GET", "/reset-password/?token=reset-token");

	expect(server.logLines.at(-1)).toContain('"url":"/reset-password/"');
	expect(server.logLines.join()).not.toMatch(new RegExp(`reset-token|${client.token}`));
});
