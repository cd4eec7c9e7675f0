import { MAX_HOBBY_NAME_LENGTH, MAX_NOTE_LENGTH } from "@whittle/contract/limits";
import { mergeHobby } from "@whittle/contract/merge/mergeHobby";
import { mergeMedia } from "@whittle/contract/merge/mergeMedia";
import { mergeSession } from "@whittle/contract/merge/mergeSession";
import fc from "fast-check";
import { buildId } from "@dev/testing/builders";
import type { UserClient } from "@dev/testing/server/apiClient";
import { hobbyArbitrary, mediaArbitrary, sessionArbitrary } from "@dev/testing/server/arbitraries";
import { HOBBY, PHOTO, PHOTO_FILE, SESSION, signUpWithSession } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

// The results must not depend on how the database server is configured.
process.env.PGOPTIONS = "-c TimeZone=Asia/Kathmandu -c DateStyle=German";

const server = setUpTestApp();
let client: UserClient;
let cursor: number;

beforeEach(async () => {
	client = await signUpWithSession(server.api);
	({ cursor } = await client.pullPage());
});

async function pullNextPage() {
	const page = await client.pullPage(cursor);
	cursor = page.cursor;
	return page;
}

test("the merge of any two valid hobbies is pulled exactly", async () => {
	await fc.assert(
		fc.asyncProperty(hobbyArbitrary, hobbyArbitrary, async (first, second) => {
			const keys = { id: buildId(), userId: client.user.id };
			await client.putBatch("hobbies", [{ ...first, ...keys }]);
			await client.putBatch("hobbies", [{ ...second, ...keys }]);

			expect((await pullNextPage()).hobbies).toEqual([{ ...mergeHobby(first, second), ...keys }]);
		}),
	);
});

test("the merge of any two valid sessions is pulled exactly", async () => {
	await fc.assert(
		fc.asyncProperty(sessionArbitrary, sessionArbitrary, async (first, second) => {
			const keys = { id: buildId(), hobbyId: HOBBY.id };
			await client.putBatch("sessions", [{ ...first, ...keys }]);
			await client.putBatch("sessions", [{ ...second, ...keys }]);

			const { sessions } = await pullNextPage();
			expect(sessions).toEqual([{ ...mergeSession(first, second), ...keys }]);
		}),
	);
});

test("the merge of an upload and any valid media record is pulled exactly", async () => {
	await fc.assert(
		fc.asyncProperty(mediaArbitrary, async (media) => {
			const id = buildId();
			await client.uploadFile({ ...PHOTO, id }, PHOTO_FILE);
			const [uploaded] = (await client.pullPage(cursor)).media;
			await client.putBatch("media", [{ ...media, id }]);

			expect((await pullNextPage()).media).toEqual([mergeMedia(uploaded!, { ...media, id })]);
		}),
		{ numRuns: 40 },
	);
});

test.each([
	["hobbies", HOBBY, { name: "🎸".repeat(MAX_HOBBY_NAME_LENGTH) }],
	["sessions", SESSION, { note: "🎸".repeat(MAX_NOTE_LENGTH) }],
] as const)("%s hold their longest text in 4-byte characters", async (resource, record, text) => {
	await client.putRecord(resource, { ...record, ...text, id: buildId() });

	expect((await pullNextPage())[resource]).toMatchObject([text]);
});
