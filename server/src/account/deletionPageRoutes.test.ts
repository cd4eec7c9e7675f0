import { NEW_PASSWORD, PASSWORD } from "@dev/testing/logins";
import { listUserFileKeys, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp({ settings: { AUTH_REQUESTS_PER_MINUTE: 1 } });

beforeEach(() => server.runQuery("DELETE FROM rate_limits"));

async function submitForm(fields: Record<string, string>) {
	const form = new URLSearchParams({ password: PASSWORD, confirmation: "on", ...fields });
	const { body } = await server.api.sendRequest("POST", "/delete-account", form.toString(), {
		"content-type": "application/x-www-form-urlencoded",
	});
	return body.toString();
}

test("the form erases the account with its files", async () => {
	const client = await signUpWithPhoto(server.api);

	const page = await submitForm({ email: client.user.email.toUpperCase() });

	expect(page).toContain("Your account is deleted");
	expect((await client.sendRequest("GET", "/changes")).body.code).toBe("account_deleted");
	expect(await listUserFileKeys(server, client)).toEqual([]);
});

test.each([
	["a wrong password", { password: NEW_PASSWORD }, "Wrong e-mail or password."],
	["a missing confirmation", { confirmation: "" }, "tick the box"],
])("%s keeps the account, and the page says why", async (_description, fields, message) => {
	const client = await server.api.signUp();

	const page = await submitForm({ email: client.user.email, ...fields });

	expect(page).toContain(message);
	expect((await client.sendRequest("GET", "/changes")).status).toBe(200);
});

test("a failed submission keeps the typed address, with its markup escaped", async () => {
	expect(await submitForm({ email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test("the form is rate limited", async () => {
	await submitForm({ email: "user@example.com" });

	expect(await submitForm({ email: "user@example.com" })).toContain("Too many tries.");
});
