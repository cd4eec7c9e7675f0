import { act, screen } from "@testing-library/react-native";
import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { UnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { applyServerRecords } from "@/store/actions/applyServerRecords";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { openMonday, openSheet } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton, pressControl } from "@dev/testing/renderApp";

const session = buildDoneSession("2027-03-01");
const PHOTO = { kind: "photo", uri: "file:///cache/picked.heic", durationSec: null };
const VIDEO = { kind: "video", uri: "file:///cache/picked.MOV", durationSec: 75.4 };

function openSession(media = []) {
	return openMonday({ sessions: [session], media });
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
		await openSheet(await restartApp());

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
		const { services } = await openMonday();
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

	test("a file over 1 GiB is rejected without affecting the other files", async () => {
		const { services } = await openSession();
		jest.spyOn(services.files, "getSizeBytes").mockResolvedValueOnce(1024 ** 3 + 1);

		await pickCaptures(services, [VIDEO, PHOTO]);

		expect(screen.getByText(/larger than the limit/)).toBeOnTheScreen();
		expect(listThumbnails()).toEqual(["Photo, Pending"]);
	});

	test("a picked video is stored only after processVideo has removed its location", async () => {
		const { services } = await openSession();
		const importFile = jest.spyOn(services.files, "importFile");
		services.processVideo.mockResolvedValue("file:///cache/processed.mov");

		await pickCaptures(services, [VIDEO]);

		expect(importFile.mock.calls[0][0]).toBe("file:///cache/processed.mov");
	});

	test.each([
		["a corrupt JPEG", "processPhoto", PHOTO, new UnreadableMediaError(), /can't be opened/],
		["an AVI", "processVideo", VIDEO, new UnsupportedVideoError(), /location, so it wasn't added/],
	])(
		"%s gives its error and no record",
		async (_name, methodName, capture, error, expectedText) => {
			const { services } = await openSession();
			services[methodName].mockRejectedValue(error);

			await pickCaptures(services, [capture]);

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
			expect(listThumbnails()).toEqual([]);
		},
	);

	test("a disk too full for the file gives an error and no record", async () => {
		const { services } = await openSession();
		jest.spyOn(services.files, "importFile").mockRejectedValue(new InjectedError("ENOSPC"));

		await pickCaptures(services, [PHOTO]);

		expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
		expect(listThumbnails()).toEqual([]);
	});

	test("a kill between the file and its record loses nothing", async () => {
		const { services, restartApp } = await openSession();
		services.storage.remainingWriteCount = 0;
		await pickCaptures(services, [PHOTO]);

		const { store } = await restartApp();
		await advanceTime(1000);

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

	test("the viewer says why an upload was rejected", async () => {
		await startUpload({ failure: { status: 413, body: '{"code":"quota_exceeded","message":""}' } });

		await pressButton("Photo, Local only");

		expect(screen.getByRole("alert")).toHaveTextContent(/storage is full/);
	});
});
