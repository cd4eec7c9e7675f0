import { MAX_CHANGES_PAGE_BYTES, MAX_CHANGES_PAGE_SIZE } from "@whittle/contract/limits";
import type { ChangesResponse } from "@whittle/contract/sync";
import { buildId } from "@dev/testing/builders";
import { HOBBY, SESSION, signUpWithPhoto } from "@dev/testing/server/fixtures";
import { seedSessions } from "@dev/testing/server/seedSessions";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const server = setUpTestApp();

function listIds({ hobbies, sessions, media }: ChangesResponse) {
	return [...hobbies, ...sessions, ...media].map(({ id }) => id);
}

async function signUpWithRecords(recordCount: number) {
	const client = await signUpWithPhoto(server.api);
	const sessionCount = recordCount - listIds(await client.pullPage()).length;
	const { databaseUrl } = server;
	await seedSessions({ databaseUrl, userId: client.user.id, hobbyId: HOBBY.id, sessionCount });
	return client;
}

test.each([
	[1000, [1000]],
	[1001, [1000, 1]],
	[2500, [1000, 1000, 500]],
])("splits %i records into pages of %j", async (recordCount, expectedSizes) => {
	const client = await signUpWithRecords(recordCount);

	const pages = await client.pullAllPages();

	expect(pages.map((page) => listIds(page).length)).toEqual(expectedSizes);
	expect(new Set(pages.flatMap(listIds)).size).toBe(recordCount);
});

test("limits a page of long notes by its bytes", async () => {
	const client = await signUpWithRecords(100);
	await server.runQuery("UPDATE sessions SET note = repeat('🎸', 10000) WHERE user_id = $1", [
		client.user.id,
	]);

	const pageSizes = (await client.pullAllPages()).map((page) =>
		Buffer.byteLength(JSON.stringify(page)),
	);

	expect(Math.max(...pageSizes)).toBeLessThan(1.1 * MAX_CHANGES_PAGE_BYTES);
});

test("pages through a cascade that exceeds the page size", async () => {
	const client = await signUpWithRecords(1500);
	const { cursor } = (await client.pullAllPages()).at(-1)!;
	await client.deleteRecord("hobbies", HOBBY);

	const pages = await client.pullAllPages(cursor);

	expect(pages.map((page) => listIds(page).length)).toEqual([MAX_CHANGES_PAGE_SIZE, 500]);
	expect(new Set(pages.flatMap(listIds)).size).toBe(1500);
});

test("returns an empty page for the current cursor", async () => {
	const client = await signUpWithPhoto(server.api);
	const { cursor, user } = await client.pullPage();

	const page = await client.pullPage(cursor);

	expect(page).toEqual({
		user,
		hobbies: [],
		timeOff: [],
		sessions: [],
		media: [],
		cursor,
		hasMore: false,
		revision: cursor,
	});
});

test("rejects a cursor above the user's counter", async () => {
	const client = await signUpWithPhoto(server.api);
	const { cursor } = await client.pullPage();

	const response = await client.sendRequest("GET", `/changes?cursor=${cursor + 1}`);

	expect(response).toMatchObject({ status: 409, body: { code: "cursor_ahead" } });
});

test("a reader gets each record of 8 concurrent writers exactly once", async () => {
	const client = await server.api.signUp();
	const writtenIds: string[] = [];
	const pulledIds: string[] = [];
	let isWriting = true;
	let cursor = 0;

	async function writeRecords() {
		for (let index = 0; index < 25; index++) {
			const [hobbyId, sessionId] = [buildId(), buildId()];
			await client.putRecord("hobbies", { ...HOBBY, id: hobbyId });
			await client.putRecord("sessions", { ...SESSION, id: sessionId, hobbyId });
			writtenIds.push(hobbyId, sessionId);
		}
	}
	async function pullRecords() {
		const page = await client.pullPage(cursor);
		pulledIds.push(...listIds(page));
		cursor = page.cursor;
	}

	const writers = Promise.all(Array.from({ length: 8 }, writeRecords)).finally(() => {
		isWriting = false;
	});
	while (isWriting) {
		await pullRecords();
	}
	await writers;
	await pullRecords();

	expect(pulledIds.sort()).toEqual(writtenIds.sort());
});
