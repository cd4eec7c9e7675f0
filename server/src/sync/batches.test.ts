import { MAX_BATCH_SIZE, MAX_NOTE_LENGTH, MAX_RECORD_COUNTS } from "@whittle/contract/limits";
import { chunk, times } from "lodash";
import { buildId, buildSession, buildTimeOff } from "@dev/testing/builders";
import { getInstant, HOBBY, SESSION, signUpWithSession } from "@dev/testing/server/fixtures";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

const PHONE_ID = buildId("phone");

const server = setUpTestApp();

function buildNoteEdit(note, phoneId, minute) {
	return { ...SESSION, note, fieldVersions: { note: { [phoneId]: getInstant(minute) } } };
}

test("each record gets its own result, in order", async () => {
	const client = await signUpWithSession(server.api);
	const records = [
		null,
		buildSession("2027-03-03"),
		buildSession("2027-03-03", { hobbyId: buildId() }),
	];

	const { body } = await client.putBatch("sessions", records);

	expect(body.results).toMatchObject([
		{ error: { code: "invalid_request" } },
		{ record: records[1] },
		{ error: { code: "parent_not_found" } },
	]);
});

test("two versions of one record are merged in order", async () => {
	const client = await signUpWithSession(server.api);

	await client.putBatch("sessions", [
		buildNoteEdit("Scales", buildId(), 1),
		buildNoteEdit("Chords", buildId(), 2),
	]);

	expect((await client.pullPage()).sessions).toMatchObject([{ note: "Scales\nChords" }]);
});

test("a note that a merge made longer than the typing limit is accepted again", async () => {
	const client = await signUpWithSession(server.api);
	const edits = ["a", "b"].map((letter) =>
		buildNoteEdit(letter.repeat(MAX_NOTE_LENGTH), buildId(), 1),
	);
	await client.putBatch("sessions", edits);

	const { body } = await client.putBatch("sessions", (await client.pullPage()).sessions);

	expect(body.results[0].record.note).toHaveLength(2 * MAX_NOTE_LENGTH + 1);
});

test("a batch above the size limit is rejected", async () => {
	const client = await signUpWithSession(server.api);

	const response = await client.putBatch("sessions", Array(MAX_BATCH_SIZE + 1).fill(SESSION));

	expect(response).toMatchObject({
		status: 400,
		body: { message: expect.stringContaining("body.records") },
	});
});

test("at an account's record limit a new record is rejected, and an edit is accepted", async () => {
	const client = await signUpWithSession(server.api);
	const hobbies = times(MAX_RECORD_COUNTS.hobbies - 1, () => ({ ...HOBBY, id: buildId() }));
	for (const batch of chunk(hobbies, MAX_BATCH_SIZE)) {
		await client.putBatch("hobbies", batch);
	}

	const { body } = await client.putBatch("hobbies", [{ ...HOBBY, id: buildId() }, HOBBY]);

	expect(body.results).toMatchObject([
		{ error: { code: "record_limit_exceeded" } },
		{ record: { id: HOBBY.id } },
	]);
});

test.each([
	["2028-02-29", "record"],
	["2028-03-01", "error"],
	["2027-02-28", "error"],
])("time off from 1 March 2027 to %s results in a %s", async (endDate, expectedKey) => {
	const client = await server.api.signUp();

	const { body } = await client.putBatch("time-off", [buildTimeOff("2027-03-01", endDate)]);

	expect(body.results[0]).toHaveProperty(expectedKey);
});

test("a revision that was never reported to this phone is rejected, however high the counter is", async () => {
	const client = await signUpWithSession(server.api);
	const { revision } = (await client.putBatch("hobbies", [HOBBY], `phoneId=${PHONE_ID}`)).body;
	await client.putBatch("time-off", [buildTimeOff("2027-03-01")], `phoneId=${buildId()}`);

	const response = await client.putBatch(
		"hobbies",
		[HOBBY],
		`phoneId=${PHONE_ID}&seenRevision=${revision + 1}`,
	);

	expect(response).toMatchObject({ status: 409, body: { code: "cursor_ahead" } });
});
