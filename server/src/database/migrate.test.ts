import { changesResponseSchema } from "@whittle/contract/sync";
import { Client } from "pg";
import { buildId, buildSession } from "@dev/testing/builders";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { loadVersion1Database, VERSION_1_USER } from "@dev/testing/version1/fixtures";
import { migrateDatabase } from "./migrate";

const server = setUpTestApp();

beforeEach(() => loadVersion1Database(server.runQuery));

async function migrateAndPull() {
	await migrateDatabase(server.databaseUrl, server.app.log);
	const client = await server.api.logIn(VERSION_1_USER.email);
	return changesResponseSchema.parse(await client.pullPage());
}

const RECORDED_SESSION = expect.objectContaining({
	id: buildSession("2027-02-01").id,
	status: "done",
	durationSec: 2520,
	note: "Scales",
	mediaIds: [buildId("photo")],
});

test("a version 1 session keeps its content and lists its media", async () => {
	expect((await migrateAndPull()).sessions).toContainEqual(RECORDED_SESSION);
});

test("a paused hobby gets an open pause", async () => {
	const { hobbies } = await migrateAndPull();

	expect(hobbies.find(({ name }) => name === "Pottery").pauses).toEqual([
		{ startDate: "2027-02-01", endDate: null },
	]);
});

test("tombstones lose their names and notes", async () => {
	expect(JSON.stringify(await migrateAndPull())).not.toMatch(/Private|Writing/);
});

test("a migration whose connection is killed midway is repeated in full", async () => {
	const lockHolder = new Client(server.databaseUrl);
	await lockHolder.connect();
	await lockHolder.query("BEGIN; LOCK TABLE hobbies");
	const interruptedMigration = migrateDatabase(server.databaseUrl, server.app.log).catch(
		(error) => error,
	);
	await waitUntil(async () => {
		const rows = await server.runQuery(
			"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		);
		return rows.length > 0;
	});
	await interruptedMigration;
	await lockHolder.end();

	expect((await migrateAndPull()).sessions).toContainEqual(RECORDED_SESSION);
});
