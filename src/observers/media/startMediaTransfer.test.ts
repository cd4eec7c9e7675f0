import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { applyServerRecords } from "@/store/actions/applyServerRecords";
import { setSessionNote } from "@/store/actions/sessionActions";
import { selectMedia, selectSessionMedia } from "@/store/selectors/mediaSelectors";
import * as syncSelectors from "@/store/selectors/syncSelectors";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { openTestStore } from "@dev/testing/openTestStore";
import { INACTIVITY_TIMEOUT_MS } from "./runTransfer";
import { startMediaTransfer } from "./startMediaTransfer";

const session = buildDoneSession("2027-03-01");
const BACKOFF_MS = 10_000;

function buildErrorResponse(status, code) {
	return { status, body: JSON.stringify({ code, message: "" }) };
}

/** Starts the transfer with `photoCount` pending photos of a session that the server has. */
function startUploads(uploaderSettings = {}, photoCount = 1) {
	const services = createTestServices();
	Object.assign(services.uploader, uploaderSettings);
	const photos = Array.from({ length: photoCount }, () => buildMedia(session.id));
	return startTransfer(services, photos);
}

async function startTransfer(services, media) {
	jest.useFakeTimers();
	jest.spyOn(services.files, "clearTemporaryFiles");
	await Promise.all(media.map(({ localPath }) => services.files.importFile("photo", localPath)));
	const store = await openTestStore("2027-03-01T10:00", {
		hobbies: [buildHobby()],
		sessions: [session],
		media,
	});
	applyServerRecords(store, { sessions: [session] });

	const transfer = startMediaTransfer({ store, services, sendAuthorized: (send) => send("token") });
	await jest.advanceTimersByTimeAsync(10);
	const listUploadStates = () =>
		selectSessionMedia(store.getState(), session.id)
			.map(({ uploadState }) => uploadState)
			.sort();
	return { store, services, transfer, listUploadStates };
}

describe.each([
	["no response", "network", "network"],
	["a proxy's own 404", { status: 404, body: "<h1>Not Found</h1>" }, "network"],
	["a proxy's own 413", { status: 413, body: "" }, "network"],
	["a captive portal's page", { body: "<h1>Welcome</h1>" }, "network"],
	["a 500", buildErrorResponse(500, "internal_error"), "server"],
	["media_deleted", buildErrorResponse(410, "media_deleted"), "server"],
	["parent_not_found", buildErrorResponse(409, "parent_not_found"), "server"],
	[
		"an unknown body from our server",
		{ headers: { "Whittle-Api-Version": "9" }, body: "{}" },
		"incompatibleResponse",
	],
])("an upload that gets %s", (_name, failure, expectedKind) => {
	test(`sets failureKind to ${expectedKind}`, async () => {
		const { transfer } = await startUploads({ failure });

		expect(transfer.getState().failureKind).toBe(expectedKind);
	});

	test("is retried", async () => {
		const { services, listUploadStates } = await startUploads({ failure });

		services.uploader.failure = null;
		await jest.advanceTimersByTimeAsync(BACKOFF_MS);

		expect(listUploadStates()).toEqual(["uploaded"]);
	});
});

test("a successful retry clears failureKind", async () => {
	const { services, transfer } = await startUploads({ failure: "network" });

	services.uploader.failure = null;
	await jest.advanceTimersByTimeAsync(BACKOFF_MS);

	expect(transfer.getState().failureKind).toBeNull();
});

test("an upload that our server rejects is not retried", async () => {
	const { services, listUploadStates } = await startUploads({
		failure: buildErrorResponse(413, "quota_exceeded"),
	});

	services.uploader.failure = null;
	await jest.advanceTimersByTimeAsync(BACKOFF_MS);

	expect(listUploadStates()).toEqual(["failed"]);
});

describe("a video whose location cannot be removed", () => {
	const video = buildMedia(session.id, { kind: "video" });

	function startVideoUpload() {
		const services = createTestServices();
		services.sanitizeStoredVideo.mockRejectedValue(new UnsupportedVideoError());
		jest.spyOn(services.files, "uploadFile");
		return startTransfer(services, [video]);
	}

	test("is not uploaded", async () => {
		const { services } = await startVideoUpload();

		expect(services.files.uploadFile).not.toHaveBeenCalled();
	});

	test("gets the reason as its syncError", async () => {
		const { store } = await startVideoUpload();

		expect(selectMedia(store.getState(), video.id).syncError).toMatch(/video's location/);
	});
});

test("an unanswered upload does not block the next one", async () => {
	const { services, listUploadStates } = await startUploads(
		{ delayMs: 100 * INACTIVITY_TIMEOUT_MS },
		2,
	);

	services.uploader.delayMs = 0;
	await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS);

	expect(listUploadStates()).toContain("uploaded");
});

test("a burst of note edits reads the upload queue once", async () => {
	const { store } = await startUploads();
	const selectUploadQueue = jest.spyOn(syncSelectors, "selectUploadQueue");

	for (const note of ["S", "Sl", "Slo", "Slow"]) {
		setSessionNote(store, session.id, note);
		await jest.advanceTimersByTimeAsync(200);
	}
	await jest.advanceTimersByTimeAsync(1000);

	expect(selectUploadQueue).toHaveBeenCalledTimes(1);
});

test("starting deletes the temporary files of a killed process", async () => {
	const { services } = await startUploads();

	expect(services.files.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
