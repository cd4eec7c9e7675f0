import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildSessionUrl } from "@/domain/links";
import { applyServerRecords } from "@/store/actions/syncActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { advanceTime, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const session = buildDoneSession("2027-03-01");
const PHOTO = { kind: "photo", uri: "file:///cache/picked.heic", durationSec: null };
const VIDEO = { kind: "video", uri: "file:///cache/picked.MOV", durationSec: 75.4 };

function openSession(media = []) {
	return renderApp({
		hobbies: [buildHobby()],
		sessions: [session],
		media,
		launchUrl: buildSessionUrl(session.id),
	});
}

async function pickCaptures(services, captures) {
	services.pickFromLibrary.mockResolvedValue(captures);
	await pressButton("Library");
}

function listThumbnails() {
	return screen
		.queryAllByLabelText(/^(Photo|Video|Voice memo,)/)
		.map(({ props }) => props.accessibilityLabel)
		.sort();
}

describe("attaching", () => {
	test("picked photos and videos survive a restart", async () => {
		const { services, restartApp } = await openSession();

		await pickCaptures(services, [PHOTO, VIDEO]);
		await restartApp();
		await pressButton("Guitar, Monday 1 March, Done");

		expect(listThumbnails()).toEqual(["Photo, Pending", "Video, 1:15, Pending"]);
	});

	test.each(["Stop and save", "Close"])("a voice memo is saved by %s", async (label) => {
		await openSession();
		await pressButton("Voice memo");
		await pressButton("Start recording");

		await pressButton(label);

		expect(listThumbnails()).toEqual(["Voice memo, 0:48, Pending"]);
	});

	test("a voice memo silences the ambient sound", async () => {
		const { services } = await openSession();
		await pressControl("switch", "Rain");

		await pressButton("Voice memo");

		expect(services.ambientOutput.trackId).toBeNull();
	});

	test("a picked photo's source is deleted from the cache", async () => {
		const { services } = await openSession();
		const deleteTemporaryFile = jest.spyOn(services.files, "deleteTemporaryFile");

		await pickCaptures(services, [PHOTO]);

		expect(deleteTemporaryFile).toHaveBeenCalledWith(PHOTO.uri);
	});

	test("a file over 1 GiB is refused, and the others are attached", async () => {
		const { services } = await openSession();
		jest.spyOn(services.files, "getSizeBytes").mockResolvedValueOnce(1024 ** 3 + 1);

		await pickCaptures(services, [VIDEO, PHOTO]);

		expect(screen.getByText(/larger than the limit/)).toBeOnTheScreen();
		expect(listThumbnails()).toEqual(["Photo, Pending"]);
	});

	test("a disk too full for the file gives an error and no record", async () => {
		const { services } = await openSession();
		jest.spyOn(services.files, "importFile").mockRejectedValue(new Error("ENOSPC"));

		await pickCaptures(services, [PHOTO]);

		expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
		expect(listThumbnails()).toEqual([]);
	});

	test("a kill between the file and its record loses nothing", async () => {
		const { services, restartApp } = await openSession();
		services.storage.remainingWriteCount = 0;
		await pickCaptures(services, [PHOTO]);

		const { store } = await restartApp();

		expect(selectSessionMedia(store.getState(), session.id)).toMatchObject([
			{ kind: "photo", uploadState: "pending" },
		]);
	});
});

describe("uploading", () => {
	async function startUpload(uploaderSettings) {
		const app = await openSession([buildMedia(session.id)]);
		Object.assign(app.services.uploader, uploaderSettings);
		act(() => applyServerRecords(app.store, { sessions: [session] }));
		await advanceTime(600);
		return app;
	}

	test("the badge stays until a slow upload succeeds", async () => {
		await startUpload({ delayMs: 30_000 });
		expect(listThumbnails()).toEqual(["Photo, Pending"]);

		await advanceTime(30_000);

		expect(listThumbnails()).toEqual(["Photo"]);
	});

	test("a failed upload is retried after a backoff", async () => {
		const { services, store } = await startUpload({ failure: "network" });
		expect(selectSessionMedia(store.getState(), session.id)).toMatchObject([
			{ uploadState: "failed" },
		]);

		services.uploader.failure = null;
		await advanceTime(10_000);

		expect(listThumbnails()).toEqual(["Photo"]);
	});

	test("a refused upload says why, and its photo still opens", async () => {
		await startUpload({ failure: { status: 413, body: '{"code":"quota_exceeded","message":""}' } });

		await pressButton("Photo, Local only");

		expect(screen.getByRole("alert")).toHaveTextContent(/storage is full/);
		expect(screen.getByLabelText("Photo")).toBeOnTheScreen();
	});
});

describe("the viewer", () => {
	test("pages to a voice memo and plays it", async () => {
		await openSession([
			buildMedia(session.id, { createdAt: "2027-03-01T08:00:00.000Z" }),
			buildMedia(session.id, { kind: "audio" }),
		]);
		await pressButton("Photo, Pending");
		const pageSize = { width: 750, height: 1000 };

		fireEvent(screen.getByTestId("media-pager"), "contentSizeChange", 1500, 1000);
		fireEvent.scroll(screen.getByTestId("media-pager"), {
			nativeEvent: {
				contentOffset: { x: 750, y: 0 },
				layoutMeasurement: pageSize,
				contentSize: { ...pageSize, width: 1500 },
			},
		});
		await advanceTime(100);
		await pressButton("Play");

		expect(screen.getByText("2 of 2")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
	});

	test("plays a video through its filter", async () => {
		await openSession([buildMedia(session.id, { kind: "video", filterId: "cool" })]);

		await pressButton("Video, Pending");

		expect(screen.getByTestId("filter-tint")).toHaveStyle({ backgroundColor: "#2E86FF" });
	});

	test("saves a photo to the library", async () => {
		const media = buildMedia(session.id);
		const { services } = await openSession([media]);
		await pressButton("Photo, Pending");

		await pressButton("Save to library");

		expect(services.saveToLibrary).toHaveBeenCalledWith(`file:///documents/${media.localPath}`);
	});

	test("deletes a photo with its file and thumbnail", async () => {
		const { services } = await openSession([buildMedia(session.id)]);
		await pressButton("Photo, Pending");

		await pressButton("Delete");

		expect(listThumbnails()).toEqual([]);
		expect(services.blobs.size).toBe(0);
	});

	test("keeps a file for as long as its deletion cannot be stored", async () => {
		const media = buildMedia(session.id);
		const { services } = await openSession([media]);
		await pressButton("Photo, Pending");
		services.storage.remainingWriteCount = 0;

		await pressButton("Delete");

		expect(services.files.hasFile(media.localPath)).toBe(true);
	});
});
