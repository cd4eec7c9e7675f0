import { buildResetPasswordUrl } from "@whittle/contract/links";
import { NEW_PASSWORD, PASSWORD } from "@dev/testing/logins";
import type { UserClient } from "@dev/testing/server/apiClient";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { readResetToken } from "@dev/testing/server/startTestInbox";

const INVALID_TOKEN_RESPONSE = { status: 410, body: { code: "reset_token_invalid" } };

const server = setUpTestApp({ hasInbox: true });

function sendForgot(email: string) {
	return server.api.sendRequest("POST", "/auth/forgot", { email });
}

function sendReset(token: string) {
	return server.api.sendRequest("POST", "/auth/reset", { token, password: NEW_PASSWORD });
}

async function requestReset() {
	const client = await server.api.signUp();
	await sendForgot(client.user.email);
	const mail = await server.waitForMail(client.user.email);
	return { client, user: client.user, mail, token: readResetToken(mail) };
}

test("forgot answers a known and an unknown address alike", async () => {
	const { user } = await server.api.signUp();
	const expected = { status: 202, body: Buffer.alloc(0) };

	expect(await sendForgot(user.email)).toMatchObject(expected);
	expect(await sendForgot("unknown@example.com")).toMatchObject(expected);
});

test.each(["text", "html"] as const)(
	"the mail's %s links to the app and the page",
	async (part) => {
		const { mail, token } = await requestReset();

		expect(mail[part]).toContain(buildResetPasswordUrl(token));
		expect(mail[part]).toContain(`https://whittle.example/reset-password?token=${token}`);
	},
);

test("a reset signs the user in", async () => {
	const { user, token } = await requestReset();

	const client = server.api.createUserClient((await sendReset(token)).body);

	expect((await client.pullPage()).user).toEqual(user);
});

test("a reset replaces the password", async () => {
	const { user, token } = await requestReset();

	await sendReset(token);

	await expect(server.api.logIn(user.email)).rejects.toThrow("invalid_credentials");
	await expect(server.api.logIn(user.email, NEW_PASSWORD)).resolves.toMatchObject({ user });
});

test("a reset signs out the other phones", async () => {
	const { client, token } = await requestReset();

	await sendReset(token);

	expect((await client.sendRequest("GET", "/changes")).status).toBe(401);
});

test("a reset is sent to the push gateway", async () => {
	const { user, token } = await requestReset();

	await sendReset(token);

	expect(server.pushGateway.sentMessages.at(-1)).toMatchObject({
		userId: user.id,
		payload: { title: "Password changed" },
	});
});

test("a token works once, also for concurrent requests", async () => {
	const { token } = await requestReset();

	const responses = await Promise.all([sendReset(token), sendReset(token)]);

	expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test("a reset invalidates the user's other links", async () => {
	const { user, token } = await requestReset();
	await sendForgot(user.email);
	const secondToken = readResetToken(await server.waitForMail(user.email));

	await sendReset(token);

	expect(await sendReset(secondToken)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

test.each([
	["59 minutes", { status: 200 }],
	["61 minutes", INVALID_TOKEN_RESPONSE],
])("a token aged %s gets %j", async (age, expected) => {
	const { token } = await requestReset();
	await server.runQuery("UPDATE reset_tokens SET expires_at = expires_at - $1::interval", [age]);

	expect(await sendReset(token)).toMatchObject(expected);
});

test("the token is stored as a hash", async () => {
	const { user, token } = await requestReset();

	const rows = await server.runQuery("SELECT * FROM reset_tokens WHERE user_id = $1", [user.id]);

	expect(rows).toHaveLength(1);
	expect(JSON.stringify(rows)).not.toContain(token);
});

describe("checking a reset token", () => {
	function sendCheck(token: string) {
		return server.api.sendRequest("POST", "/auth/reset/check", { token });
	}

	test("returns the account's address", async () => {
		const { user, token } = await requestReset();

		expect((await sendCheck(token)).body).toEqual({ email: user.email });
	});

	test("does not consume the token", async () => {
		const { token } = await requestReset();

		await sendCheck(token);

		expect((await sendReset(token)).status).toBe(200);
	});

	test("rejects a consumed token", async () => {
		const { token } = await requestReset();
		await sendReset(token);

		expect(await sendCheck(token)).toMatchObject(INVALID_TOKEN_RESPONSE);
	});
});

describe("a password change", () => {
	function sendChange(client: UserClient, currentPassword = PASSWORD) {
		const body = { currentPassword, newPassword: NEW_PASSWORD };
		return client.sendRequest("PUT", "/account/password", body);
	}

	test("replaces the password", async () => {
		const client = await server.api.signUp();
		const { user } = client;

		await sendChange(client);

		await expect(server.api.logIn(user.email)).rejects.toThrow("invalid_credentials");
		await expect(server.api.logIn(user.email, NEW_PASSWORD)).resolves.toMatchObject({ user });
	});

	test("requires the current password", async () => {
		const client = await server.api.signUp();

		const response = await sendChange(client, NEW_PASSWORD);

		expect(response).toMatchObject({ status: 403, body: { code: "wrong_password" } });
		await expect(server.api.logIn(client.user.email)).resolves.toBeDefined();
	});

	test("signs out only the user's other phones", async () => {
		const phone = await server.api.signUp();
		const otherPhone = await server.api.logIn(phone.user.email);
		const otherUser = await server.api.signUp();

		await sendChange(phone);

		expect((await phone.sendRequest("GET", "/changes")).status).toBe(200);
		expect((await otherPhone.sendRequest("GET", "/changes")).status).toBe(401);
		expect((await otherUser.sendRequest("GET", "/changes")).status).toBe(200);
	});

	test("invalidates the user's reset links", async () => {
		const { client, token } = await requestReset();

		await sendChange(client);

		expect(await sendReset(token)).toMatchObject(INVALID_TOKEN_RESPONSE);
	});
});

describe("the reset page", () => {
	async function loadPage(token: string) {
		const { body } = await server.api.sendRequest(
			"GET",
			`/reset-password?token=${encodeURIComponent(token)}`,
		);
		return body.toString();
	}

	test("links to the app", async () => {
		expect(await loadPage("abc")).toContain(`href="${buildResetPasswordUrl("abc")}">Open Whittle`);
	});

	test("does not consume the token", async () => {
		const { token } = await requestReset();

		await loadPage(token);

		expect((await sendReset(token)).status).toBe(200);
	});

	test("encodes markup in the token", async () => {
		expect(await loadPage('"><script>')).toContain('token=%22%3E%3Cscript%3E"');
	});
});
