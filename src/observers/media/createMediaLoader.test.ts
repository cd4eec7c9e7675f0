import { times } from "lodash";
import { deleteMedia } from "@/store/actions/mediaActions";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { openTestStore } from "@dev/testing/openTestStore";
import { createMediaLoader } from "./createMediaLoader";

const session = buildDoneSession("2027-03-01");
const localPhoto = buildMedia(session.id);
const remotePhotos = times(10, () => buildMedia(session.id, { localPath: null, remoteKey: "key" }));
const remoteVideo = buildMedia(session.id, { kind: "video", localPath: null, remoteKey: "key" });

/** Requests the thumbnails of all remote photos from a server that never responds. */
async function startBlockedDownloads() {
	jest.useFakeTimers();
	const services = createTestServices();
	services.files.downloadFile.mockReturnValue(new Promise(() => {}));
	await services.files.importFile("photo", localPhoto.localPath);
	const store = await openTestStore("2027-03-01T10:00", {
		hobbies: [buildHobby()],
		sessions: [session],
		media: [localPhoto, remoteVideo, ...remotePhotos],
	});
	const loader = createMediaLoader(
		{ store, services, sendAuthorized: (send) => send("token") },
		new AbortController().signal,
	);
	remotePhotos.forEach(({ id }) => loader.loadThumbnail(id));
	await jest.advanceTimersByTimeAsync(0);
	return { store, services, loader };
}

test("at most three thumbnails download at once", async () => {
	const { services } = await startBlockedDownloads();

	expect(services.files.downloadFile).toHaveBeenCalledTimes(3);
});

test("an opened file does not wait for the thumbnails' downloads", async () => {
	const { services, loader } = await startBlockedDownloads();
	const { id } = remotePhotos.at(-1);

	loader.loadFile(id);

	expect(services.files.downloadFile.mock.lastCall[0].url).toContain(id);
});

test("a local photo's thumbnail does not wait for downloads", async () => {
	const { loader } = await startBlockedDownloads();

	expect(await loader.loadThumbnail(localPhoto.id)).toContain(`thumbnails/${localPhoto.id}`);
});

test("a photo that is deleted while its thumbnail is created leaves no thumbnail", async () => {
	const { store, services, loader } = await startBlockedDownloads();
	jest.spyOn(services, "createThumbnail").mockImplementation(async (uri) => {
		deleteMedia(store, localPhoto.id);
		return uri;
	});

	await expect(loader.loadThumbnail(localPhoto.id)).rejects.toThrow("was deleted");

	expect([...services.blobs.keys()]).toEqual([localPhoto.localPath]);
});

test("a downloaded video is sanitized", async () => {
	const { services, loader } = await startBlockedDownloads();
	services.files.downloadFile.mockResolvedValue(undefined);

	await loader.loadFile(remoteVideo.id);

	expect(services.sanitizeStoredVideo).toHaveBeenCalledWith(
		expect.stringContaining(remoteVideo.id),
	);
});
