import { omit } from "lodash";
import { buildId, buildSession } from "@dev/testing/builders";
import {
	getInstant,
	HOBBY,
	listUserFileKeys,
	PHOTO,
	PHOTO_FILE,
	SESSION,
	signUpWithPhoto,
	signUpWithSession,
} from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const TOMBSTONE = { deletedAt: expect.any(String) };
const PARENT_NOT_FOUND = { status: 409, body: { code: "parent_not_found" } };
const NOTED_SESSION = {
	...SESSION,
	note: "Scales",
	updatedAt: getInstant(1),
};

const server = setUpTestApp();

describe("PUT without fieldVersions", () => {
	test.each([
		["applies a later", 2, "Chords"],
		["ignores an earlier", 0, "Scales"],
	])("%s version", async (_description, minute, expected) => {
		const client = await signUpWithSession(server.api);
		await client.putRecord("sessions", NOTED_SESSION);

		const { body } = await client.putRecord("sessions", {
			...SESSION,
			note: "Chords",
			updatedAt: getInstant(minute),
		});

		expect(body.note).toBe(expected);
	});

	test("ignores a later version by the planner", async () => {
		const client = await signUpWithSession(server.api);
		await client.putRecord("sessions", NOTED_SESSION);

		const { body } = await client.putRecord("sessions", {
			...SESSION,
			isUserEdited: false,
			updatedAt: getInstant(2),
		});

		expect(body.note).toBe("Scales");
	});

	test("keeps the schedule history when a rename omits it", async () => {
		const client = await signUpWithSession(server.api);
		const renamedHobby = {
			...omit(HOBBY, "scheduleHistory", "pauses"),
			name: "Bass",
			updatedAt: getInstant(1),
		};

		const { body } = await client.putRecord("hobbies", renamedHobby);

		expect(body).toMatchObject({ name: "Bass", scheduleHistory: HOBBY.scheduleHistory });
	});

	test.each([
		["hobbies", HOBBY],
		["sessions", SESSION],
		["media", PHOTO],
	] as const)("publishes nothing for a retry on %s", async (resource, record) => {
		const client = await signUpWithPhoto(server.api);
		await client.putRecord(resource, record);
		const { cursor } = await client.pullPage();

		await client.putRecord(resource, record);

		expect((await client.pullPage(cursor))[resource]).toEqual([]);
	});

	test("cannot move a session to another hobby", async () => {
		const client = await signUpWithSession(server.api);

		const { body } = await client.putRecord("sessions", { ...NOTED_SESSION, hobbyId: buildId() });

		expect(body.hobbyId).toBe(HOBBY.id);
	});

	test("rejects a session whose hobby is unknown", async () => {
		const client = await server.api.signUp();

		expect(await client.putRecord("sessions", SESSION)).toMatchObject(PARENT_NOT_FOUND);
	});

	test("rejects media whose session is unknown", async () => {
		const client = await server.api.signUp();

		expect(await client.putRecord("media", PHOTO)).toMatchObject(PARENT_NOT_FOUND);
	});

	test("rejects media that was not uploaded", async () => {
		const client = await signUpWithSession(server.api);

		expect((await client.putRecord("media", PHOTO)).body.code).toBe("not_found");
	});
});

describe("DELETE", () => {
	describe.each([
		["hobbies", HOBBY],
		["sessions", SESSION],
		["media", PHOTO],
	] as const)("on %s", (resource, record) => {
		test("stores a tombstone for an unknown id", async () => {
			const client = await signUpWithSession(server.api);
			const { cursor } = await client.pullPage();

			await client.deleteRecord(resource, { ...record, id: buildId() });

			expect((await client.pullPage(cursor))[resource]).toMatchObject([TOMBSTONE]);
		});

		test("deletes the photo and its file", async () => {
			const client = await signUpWithPhoto(server.api);
			const { cursor } = await client.pullPage();

			await client.deleteRecord(resource, record);

			expect((await client.pullPage(cursor)).media).toMatchObject([TOMBSTONE]);
			expect(await listUserFileKeys(server, client)).toEqual([]);
		});
	});

	test.each([
		["an existing", null],
		["a deleted", getInstant(1)],
	])("of a hobby turns %s session into a tombstone with no note", async (_name, deletedAt) => {
		const client = await signUpWithSession(server.api);
		await client.putRecord("sessions", { ...NOTED_SESSION, deletedAt });
		const { cursor } = await client.pullPage();

		await client.deleteRecord("hobbies", HOBBY);

		expect((await client.pullPage(cursor)).sessions).toMatchObject([{ ...TOMBSTONE, note: "" }]);
	});

	test("of a hobby makes a later session a tombstone", async () => {
		const client = await signUpWithSession(server.api);
		await client.deleteRecord("hobbies", HOBBY);

		const { body } = await client.putRecord("sessions", NOTED_SESSION);

		expect(body).toMatchObject({ ...TOMBSTONE, note: "" });
	});

	test("of a hobby changes no record of another hobby", async () => {
		const client = await signUpWithPhoto(server.api);
		const { cursor } = await client.pullPage();

		await client.deleteRecord("hobbies", { ...HOBBY, id: buildId() });

		expect(await client.pullPage(cursor)).toMatchObject({ sessions: [], media: [] });
	});

	test("of a session keeps its media when a later edit wins", async () => {
		const client = await signUpWithPhoto(server.api);
		await client.putRecord("sessions", NOTED_SESSION);

		await client.deleteRecord("sessions", SESSION);

		expect((await client.downloadFile(PHOTO.id)).status).toBe(200);
	});

	test("of a session by the planner keeps its media", async () => {
		const client = await signUpWithSession(server.api);
		const generatedSession = buildSession("2027-03-03");
		await client.putRecord("sessions", generatedSession);
		await client.uploadFile({ ...PHOTO, sessionId: generatedSession.id }, PHOTO_FILE);

		const { body } = await client.deleteRecord("sessions", generatedSession);

		expect(body).toMatchObject(TOMBSTONE);
		expect((await client.downloadFile(PHOTO.id)).status).toBe(200);
	});
});

describe("another user", () => {
	test("pulls none of the owner's records", async () => {
		await signUpWithPhoto(server.api);
		const otherClient = await server.api.signUp();

		expect(await otherClient.pullPage()).toMatchObject({ hobbies: [], sessions: [], media: [] });
	});

	test("changes nothing of the owner's by using the same ids", async () => {
		const owner = await signUpWithPhoto(server.api);
		const expectedPage = await owner.pullPage();
		const otherClient = await signUpWithSession(server.api);

		await otherClient.deleteRecord("media", { ...PHOTO, remoteKey: owner.remoteKey });
		await otherClient.deleteRecord("sessions", NOTED_SESSION);
		await otherClient.deleteRecord("hobbies", { ...HOBBY, userId: owner.user.id });

		expect(await owner.pullPage()).toEqual(expectedPage);
		expect(await listUserFileKeys(server, owner)).toEqual([owner.remoteKey]);
	});
});
