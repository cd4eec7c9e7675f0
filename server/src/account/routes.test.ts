import { NEW_PASSWORD, PASSWORD } from "@dev/testing/logins";
import { type UserClient } from "@dev/testing/server/apiClient";
import { listUserFileKeys, PHOTO, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { issueResetToken } from "../password/repository";

const server = setUpTestApp();

function deleteAccount(client: UserClient, password = PASSWORD) {
	return client.sendRequest("DELETE", "/account", { password });
}

async function dumpDatabase() {
	return JSON.stringify(await server.runQuery("SELECT schema_to_xml('public', true, false, '')"));
}

test("deletion with a wrong password keeps the account", async () => {
	const client = await signUpWithPhoto(server.api);

	const response = await deleteAccount(client, "wrong");

	expect(response).toMatchObject({ status: 403, body: { code: "wrong_password" } });
	expect((await client.downloadFile(PHOTO.id)).status).toBe(200);
});

test("deletion leaves no row of the user in any table", async () => {
	const client = await signUpWithPhoto(server.api);
	await issueResetToken(server.app.database, client.user.id);
	const userPattern = new RegExp(`${client.user.id}|${client.user.email}`);
	expect(await dumpDatabase()).toMatch(userPattern);

	await deleteAccount(client);

	expect(await dumpDatabase()).not.toMatch(userPattern);
});

test("deletion removes the user's files", async () => {
	const client = await signUpWithPhoto(server.api);

	await deleteAccount(client);

	expect(await listUserFileKeys(server, client)).toEqual([]);
});

test("deletion keeps another user's records with the same ids", async () => {
	const otherClient = await signUpWithPhoto(server.api);

	await deleteAccount(await signUpWithPhoto(server.api));

	expect((await otherClient.downloadFile(PHOTO.id)).status).toBe(200);
});

test("another phone gets account_deleted, even after the address signs up again", async () => {
	const firstPhone = await server.api.signUp();
	const secondPhone = await server.api.logIn(firstPhone.user.email);
	await deleteAccount(firstPhone);
	await server.api.signUp(firstPhone.user.email);

	const response = await secondPhone.sendRequest("GET", "/changes");

	expect(response).toMatchObject({ status: 410, body: { code: "account_deleted" } });
});

test("a token that a password reset revoked gets account_deleted after the deletion", async () => {
	const phone = await server.api.signUp();
	const token = await issueResetToken(server.app.database, phone.user.id);
	const reset = await server.api.sendRequest("POST", "/auth/reset", {
		token,
		password: NEW_PASSWORD,
	});
	await deleteAccount(server.api.createUserClient(reset.body), NEW_PASSWORD);

	const response = await phone.sendRequest("GET", "/changes");

	expect(response).toMatchObject({ status: 410, body: { code: "account_deleted" } });
});
