import type { UserClient } from "@dev/testing/server/apiClient";
import { getInstant } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp();

function putReminderTime(client: UserClient, dailyReminderTime: string | null, updatedAt: string) {
	return client.sendRequest("PUT", "/account", { dailyReminderTime, updatedAt });
}

test("a reminder time that was set before sign-up is stored", async () => {
	const client = await server.api.signUp();

	await putReminderTime(client, "18:00", "2020-01-01T00:00:00.000Z");

	expect((await client.pullPage()).user.dailyReminderTime).toBe("18:00");
});

test("an earlier update gets the stored user in response", async () => {
	const client = await server.api.signUp();
	await putReminderTime(client, "18:00", getInstant(2));

	const { body } = await putReminderTime(client, null, getInstant(1));

	expect(body).toMatchObject({ dailyReminderTime: "18:00", updatedAt: getInstant(2) });
});
