import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp();

test("answers 200 while the database does", async () => {
	expect((await server.api.sendRequest("GET", "/health")).status).toBe(200);
});

test("answers 503 without its database", async () => {
	await server.dropDatabase();

	expect(await server.api.sendRequest("GET", "/health")).toMatchObject({
		status: 503,
		body: { code: "unavailable" },
	});
});
