import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp();

test("reports whether the database answers", async () => {
	expect((await server.api.sendRequest("GET", "/health")).status).toBe(200);

	await server.dropDatabase();

	expect(await server.api.sendRequest("GET", "/health")).toMatchObject({
		status: 503,
		body: { code: "unavailable" },
	});
});
