import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { buildMediaPath } from "@/domain/media/mediaPaths";
import { createRuntime } from "@/runtime/createRuntime";
import { getStorageKey } from "@/store/persistence/storageKeys";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildId, TEST_USER } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";

const PHOTO_PATH = buildPath("photo");
const VIDEO_PATHS = [buildPath("video"), buildPath("video")];

function buildPath(kind) {
	return buildMediaPath(TEST_USER.id, { id: buildId(), sessionId: buildId(), kind }, "");
}

/** Returns the services of a phone that retains a signed-out user's photo and videos. */
async function createUpgradedPhone() {
	jest.useFakeTimers();
	const services = createTestServices();
	await services.storage.setItem(getStorageKey(TEST_USER.id, "user"), JSON.stringify(TEST_USER));
	for (const path of [PHOTO_PATH, ...VIDEO_PATHS]) {
		await services.files.importFile("content", path);
	}
	return services;
}

/** Launches the app, and returns the paths that it sanitized. */
async function launchApp(services) {
	services.sanitizeStoredVideo.mockClear();
	createRuntime(services);
	await jest.runAllTimersAsync();
	return services.sanitizeStoredVideo.mock.calls.flat();
}

test("the first launch sanitizes each stored video", async () => {
	expect(await launchApp(await createUpgradedPhone())).toEqual(VIDEO_PATHS);
});

test("the second launch lists no files", async () => {
	const services = await createUpgradedPhone();
	await launchApp(services);
	const listFilePaths = jest.spyOn(services.files, "listFilePaths");

	await launchApp(services);

	expect(listFilePaths).not.toHaveBeenCalled();
});

test("a failing video does not block the next one", async () => {
	const services = await createUpgradedPhone();
	services.sanitizeStoredVideo.mockRejectedValueOnce(new InjectedError("EIO"));

	expect(await launchApp(services)).toEqual(VIDEO_PATHS);
});

test.each([
	["retries after an I/O error", new InjectedError("EIO"), VIDEO_PATHS],
	["does not retry an unsupported video", new UnsupportedVideoError(), []],
])("the next launch %s", async (_description, error, expectedPaths) => {
	const services = await createUpgradedPhone();
	services.sanitizeStoredVideo.mockRejectedValueOnce(error);
	await launchApp(services);

	expect(await launchApp(services)).toEqual(expectedPaths);
});
