import fs from "node:fs";
import { MAX_MEDIA_FILE_BYTES } from "@whittle/contract/limits";
import fc from "fast-check";
import { buildId, buildSession } from "@dev/testing/builders";
import { buildUploadForm, type UserClient } from "@dev/testing/server/apiClient";
import {
	HOBBY,
	listUserFileKeys,
	PHOTO,
	PHOTO_FILE,
	SESSION,
	signUpWithSession,
} from "@dev/testing/server/fixtures";
import { buildFile, buildIsoFile, buildJpegFile } from "@dev/testing/server/mediaFiles";
import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

jest.mock("@whittle/contract/limits", () => ({
	...jest.requireActual("@whittle/contract/limits"),
	MAX_MEDIA_FILE_BYTES: 100_000,
}));

const LARGEST_FILE = buildJpegFile(MAX_MEDIA_FILE_BYTES);

const server = setUpTestApp({ settings: { MEDIA_QUOTA_BYTES: MAX_MEDIA_FILE_BYTES } });
let client: UserClient;

beforeEach(async () => {
	client = await signUpWithSession(server.api);
});

afterEach(() => jest.restoreAllMocks());

async function expectRejection(response: { body: unknown }, code: string, field = "") {
	expect(response.body).toEqual({ code, message: expect.stringContaining(field) });
	expect(await listUserFileKeys(server, client)).toEqual([]);
}

test("the phone's following PUT supersedes the upload's record", async () => {
	const { remoteKey } = (await client.uploadFile(PHOTO, PHOTO_FILE)).body;
	const details = { durationSec: 12, filterId: "mono", createdAt: PHOTO.createdAt };

	await client.putRecord("media", { ...PHOTO, ...details });

	expect((await client.pullPage()).media).toMatchObject([{ ...details, remoteKey }]);
});

test("concurrent retries get the same key and leave one file, even at the quota", async () => {
	const [first, second] = await Promise.all([
		client.uploadFile(PHOTO, LARGEST_FILE),
		client.uploadFile(PHOTO, LARGEST_FILE),
	]);

	expect(second.body).toEqual(first.body);
	expect(await listUserFileKeys(server, client)).toEqual([first.body.remoteKey]);
});

test("accepts the fields after the file", async () => {
	const form = new FormData();
	for (const [name, value] of [...buildUploadForm(PHOTO, LARGEST_FILE)].reverse()) {
		form.append(name, value);
	}

	expect((await client.sendRequest("POST", "/media", form)).status).toBe(200);
});

describe("formats", () => {
	const WEBM_FILE = buildFile("\x1A\x45\xDF\xA3\x87\x42\x82\x84webm");

	test.each([
		["JPEG", "photo", "image/jpeg", PHOTO_FILE],
		["PNG", "photo", "image/png", buildFile(`\x89PNG\r\n\x1A\n\0\0\0\rIHDR${"\0".repeat(21)}IDAT`)],
		["HEIC", "photo", "image/heic", buildIsoFile("heic")],
		["WebP", "photo", "image/webp", buildFile("RIFF\0\0\0\0WEBP")],
		["GIF", "photo", "image/gif", buildFile("GIF89a")],
		["MP4", "video", "video/mp4", buildIsoFile("mp42")],
		["MOV", "video", "video/quicktime", buildIsoFile("qt  ")],
		["3GP", "video", "video/3gpp", buildIsoFile("3gp4")],
		["WebM", "video", "video/webm", WEBM_FILE],
		["MKV", "video", "video/x-matroska", buildFile("\x1A\x45\xDF\xA3\x8B\x42\x82\x88matroska")],
		["iOS M4A", "audio", "audio/mp4", buildIsoFile("M4A ")],
		["Android M4A", "audio", "audio/mp4", buildIsoFile("mp42")],
		["WebM", "audio", "audio/webm", WEBM_FILE],
		["Ogg", "audio", "audio/ogg", buildFile(`OggS${"\0".repeat(24)}OpusHead`)],
		["WAV", "audio", "audio/wav", buildFile("RIFF\0\0\0\0WAVE")],
	])("serves %s %s as %s", async (_format, kind, contentType, file) => {
		await client.uploadFile({ ...PHOTO, kind }, file);

		expect((await client.downloadFile(PHOTO.id)).headers.get("content-type")).toBe(contentType);
	});

	test.each([
		["HTML that is declared as JPEG", new Blob(["<html></html>"], { type: "image/jpeg" })],
		["a video", buildIsoFile("mp42")],
		["an empty file", new Blob([])],
	])("rejects %s as a photo", async (_name, file) => {
		await expectRejection(await client.uploadFile(PHOTO, file), "unsupported_media_type", "file");
	});

	test("no corrupt file makes the upload fail", async () => {
		const signatureArbitrary = fc.constantFrom(
			"\x1A\x45\xDF\xA3",
			"\x89PNG\r\n\x1A\n",
			"PK\x03\x04",
			"\x1F\x8B\x08",
			"II*\0",
			"ID3",
			"OggS",
		);
		await fc.assert(
			fc.asyncProperty(
				signatureArbitrary,
				fc.uint8Array({ maxLength: 60, size: "max" }),
				async (signature, bytes) => {
					const file = new Blob([Buffer.from(signature, "latin1"), bytes]);

					expect((await client.uploadFile(PHOTO, file)).status).toBeLessThan(500);
				},
			),
		);
	});
});

describe("limits", () => {
	test("rejects a file that exceeds the size limit by one byte", async () => {
		const response = await client.uploadFile(PHOTO, buildJpegFile(MAX_MEDIA_FILE_BYTES + 1));

		await expectRejection(response, "payload_too_large", "file");
	});

	test("rejects one of two concurrent uploads that together exceed the quota", async () => {
		const responses = await Promise.all([
			client.uploadFile(PHOTO, LARGEST_FILE),
			client.uploadFile({ ...PHOTO, id: buildId() }, PHOTO_FILE),
		]);

		expect(responses.map(({ body }) => body.code).sort()).toEqual(["quota_exceeded", undefined]);
		expect(await listUserFileKeys(server, client)).toHaveLength(1);
	});

	test("a deletion frees its part of the quota", async () => {
		await client.uploadFile(PHOTO, LARGEST_FILE);
		await client.deleteRecord("media", PHOTO);

		expect((await client.uploadFile({ ...PHOTO, id: buildId() }, LARGEST_FILE)).status).toBe(200);
	});

	test("a full disk leaves no record and no partial file", async () => {
		const error = Object.assign(new Error("no space left"), { code: "ENOSPC", syscall: "write" });
		for (const method of ["write", "writev"] as const) {
			jest.spyOn(fs, method).mockImplementation((...parameters) => parameters.at(-1)(error));
		}

		await expectRejection(await client.uploadFile(PHOTO, LARGEST_FILE), "internal_error");
		expect((await client.pullPage()).media).toEqual([]);
	});
});

describe("parents", () => {
	test("rejects an unknown session", async () => {
		const response = await client.uploadFile({ ...PHOTO, sessionId: buildId() }, PHOTO_FILE);

		await expectRejection(response, "parent_not_found", "sessionId");
	});

	test.each([
		["media", PHOTO],
		["sessions", SESSION],
		["hobbies", HOBBY],
	] as const)("rejects an upload after a deletion in %s", async (resource, record) => {
		await client.deleteRecord(resource, record);

		await expectRejection(await client.uploadFile(PHOTO, PHOTO_FILE), "media_deleted");
	});

	test("accepts a session that only the planner deleted", async () => {
		const { body: session } = await client.deleteRecord("sessions", buildSession("2027-03-03"));

		const response = await client.uploadFile({ ...PHOTO, sessionId: session.id }, PHOTO_FILE);

		expect(response.status).toBe(200);
	});
});

describe("malformed forms", () => {
	test.each(["id", "sessionId", "kind", "file"])("names an invalid %s", async (field) => {
		const form = buildUploadForm(PHOTO, PHOTO_FILE);
		form.set(field, "../invalid");

		const response = await client.sendRequest("POST", "/media", form);

		await expectRejection(response, "invalid_request", `body.${field}:`);
	});

	test("rejects a second file", async () => {
		const form = buildUploadForm(PHOTO, PHOTO_FILE);
		form.append("file", PHOTO_FILE);

		await expectRejection(
			await client.sendRequest("POST", "/media", form),
			"invalid_request",
			"files",
		);
	});

	test("rejects a JSON body", async () => {
		await expectRejection(
			await client.sendRequest("POST", "/media", PHOTO),
			"unsupported_media_type",
		);
	});

	test("rejects a body that is truncated at any offset", async () => {
		const encodedForm = new Response(buildUploadForm(PHOTO, buildFile("GIF89a")));
		const headers = Object.fromEntries(encodedForm.headers);
		const body = await encodedForm.text();
		await fc.assert(
			fc.asyncProperty(fc.nat(body.lastIndexOf("--") - 1), async (length) => {
				const response = await client.sendRequest("POST", "/media", body.slice(0, length), headers);

				await expectRejection(response, "invalid_request", "body");
			}),
		);
	});
});
