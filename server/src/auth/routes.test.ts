import { userSchema } from "@whittle/contract/records";
import { buildId } from "@dev/testing/builders";
import { buildLogin, PASSWORD } from "@dev/testing/logins";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp();

function sendCredentials(route: string, email: string, password = PASSWORD) {
	return server.api.sendRequest("POST", `/auth/${route}`, { email, password });
}

test("sign-up returns the user and a token for that account", async () => {
	const client = await server.api.signUp("new@example.com");

	expect(userSchema.strict().parse(client.user).email).toBe("new@example.com");
	expect((await client.pullPage()).user).toEqual(client.user);
});

test("one of two concurrent sign-ups with the same address gets email_taken", async () => {
	const responses = await Promise.all([
		sendCredentials("signup", "taken@example.com"),
		sendCredentials("signup", "Taken@Example.com"),
	]);

	expect(responses.map(({ body }) => body.code).sort()).toEqual(["email_taken", undefined]);
});

describe("sign-up with a userId", () => {
	function sendSignUp(userId: string) {
		return server.api.sendRequest("POST", "/auth/signup", { ...buildLogin(), userId });
	}

	test("gives the new account that id", async () => {
		const userId = buildId();

		expect((await sendSignUp(userId)).body.user.id).toBe(userId);
	});

	test("is rejected if an account has that id", async () => {
		const { user } = await server.api.signUp();

		expect((await sendSignUp(user.id)).status).toBe(409);
	});

	test("is rejected if a deleted account had that id", async () => {
		const client = await server.api.signUp();
		await client.sendRequest("DELETE", "/account", { password: PASSWORD });

		expect((await sendSignUp(client.user.id)).body.code).toBe("account_deleted");
	});
});

test("the password is stored as an Argon2id hash", async () => {
	const { user } = await server.api.signUp();

	const rows = await server.runQuery("SELECT password_hash FROM users WHERE id = $1", [user.id]);

	expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
});

test("the bearer token is stored as a hash", async () => {
	const { user, token } = await server.api.signUp();

	const rows = await server.runQuery("SELECT * FROM bearer_tokens WHERE user_id = $1", [user.id]);

	expect(rows).toHaveLength(1);
	expect(JSON.stringify(rows)).not.toContain(token);
});

test("login ignores the case and surrounding spaces of the address", async () => {
	const { user } = await server.api.signUp("case@example.com");

	expect((await server.api.logIn(" Case@Example.COM ")).user).toEqual(user);
});

test("login takes the password as typed", async () => {
	const { user } = await server.api.signUp();

	expect((await sendCredentials("login", user.email, `${PASSWORD} `)).status).toBe(401);
});

test("login answers a wrong password and an unknown address alike", async () => {
	const { user } = await server.api.signUp();

	const { status, body } = await sendCredentials("login", user.email, "wrong");

	expect(body.code).toBe("invalid_credentials");
	expect(await sendCredentials("login", "unknown@example.com")).toMatchObject({ status, body });
});

test("logout revokes only its own token", async () => {
	const firstPhone = await server.api.signUp();
	const secondPhone = await server.api.logIn(firstPhone.user.email);

	await firstPhone.sendRequest("POST", "/auth/logout");

	expect((await firstPhone.sendRequest("GET", "/changes")).status).toBe(401);
	expect((await secondPhone.sendRequest("GET", "/changes")).status).toBe(200);
});

test.each([
	["POST", "/auth/logout"],
	["PUT", "/account"],
	["PUT", "/account/password"],
	["DELETE", "/account"],
	["PUT", "/hobbies"],
	["PUT", "/time-off"],
	["PUT", "/sessions"],
	["PUT", "/media"],
	["PUT", "/time-off/id"],
	["DELETE", "/time-off/id"],
	["PUT", "/hobbies/id"],
	["DELETE", "/hobbies/id"],
	["PUT", "/sessions/id"],
	["DELETE", "/sessions/id"],
	["PUT", "/media/id"],
	["DELETE", "/media/id"],
	["POST", "/media"],
	["GET", "/media/id/file"],
	["GET", "/changes"],
] as const)("%s %s requires a valid token", async (method, path) => {
	const expected = { status: 401, body: { code: "unauthorized" } };
	const headers = { authorization: "Bearer unknown" };

	expect(await server.api.sendRequest(method, path)).toMatchObject(expected);
	expect(await server.api.sendRequest(method, path, undefined, headers)).toMatchObject(expected);
});
