import { act, fireEvent, screen } from "@testing-library/react-native";
import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { addMedia } from "@/store/actions/mediaActions";
import { deleteSession } from "@/store/actions/sessionActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton } from "@dev/testing/renderApp";

const session = buildDoneSession(MONDAY, { note: "New strings" });
const photo = buildMedia(session.id, { createdAt: "2027-03-01T08:00:00.000Z" });
const video = buildMedia(session.id, { kind: "video", createdAt: "2027-03-01T07:00:00.000Z" });
const voiceMemo = buildMedia(session.id, { kind: "audio", durationSec: 42 });
const THUMBNAIL_NAMES = { photo: /^Photo/, video: /^Video/, audio: /^Voice memo,/ };

/** Opens the viewer on the first of `media`. */
async function openViewer(media, services = createTestServices()) {
	const app = await openMonday({ sessions: [session], media, services });
	await pressButton(THUMBNAIL_NAMES[media[0].kind]);
	return app;
}

async function showNextPage() {
	fireEvent(screen.getByRole("adjustable", { name: "Photo" }), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});
	await advanceTime(100);
}

test.each([
	["hobby", "Guitar"],
	["date and position", "Mon 1 Mar · 2 of 2"],
	["note", "New strings"],
])("shows the %s", async (_name, expectedText) => {
	await openViewer([video, photo]);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("plays a voice memo on the next page", async () => {
	await openViewer([photo, voiceMemo]);
	await showNextPage();

	await pressButton("Play");

	expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("plays a video through its filter", async () => {
	await openViewer([{ ...video, filterId: "cool" }]);

	expect(screen.getAllByTestId("filter-tint").at(-1)).toHaveStyle({ backgroundColor: "#2E86FF" });
});

test("a video that cannot be decoded gets a message in place of Play", async () => {
	const services = { ...createTestServices(), useVideoPlayback: () => ({ hasFailed: true }) };

	await openViewer([video], services);

	expect(screen.getByText("Can't be opened")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Play" })).not.toBeOnTheScreen();
});

test("Try again shows a photo whose download failed", async () => {
	const { services } = await openViewer([{ ...photo, localPath: null, remoteKey: "remote.jpg" }]);
	const { files } = services;
	files.downloadFile.mockImplementation(({ url, path }) => files.importFile(url, path));

	await pressButton("Try again");

	expect(screen.getByTestId("fitted-image")).toBeOnTheScreen();
});

test.each([photo, video, voiceMemo])("shares a file of the kind $kind", async (media) => {
	const { services } = await openViewer([media]);

	await pressButton("Share");

	expect(services.shareFile).toHaveBeenCalledWith(
		`file:///documents/${media.localPath}`,
		expect.stringContaining(MONDAY),
	);
});

test("a failed share gives an error", async () => {
	const { services } = await openViewer([photo]);
	services.shareFile.mockRejectedValue(new InjectedError("ENOSPC"));

	await pressButton("Share");

	expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
});

test("saves a photo to the library", async () => {
	const { services } = await openViewer([photo]);

	await pressButton("Save to library");

	expect(services.saveToLibrary).toHaveBeenCalledWith(`file:///documents/${photo.localPath}`);
});

test("a second press during a slow save adds no second copy to the library", async () => {
	const { services } = await openViewer([video]);
	services.saveToLibrary.mockReturnValue(new Promise(() => {}));
	await pressButton("Save to library");

	await pressButton("Save to library");

	expect(services.saveToLibrary).toHaveBeenCalledTimes(1);
});

describe.each([
	["Share", "shareFile"],
	["Save to library", "saveToLibrary"],
])("%s on a video", (label, methodName) => {
	test("waits until its location is removed", async () => {
		const { services } = await openViewer([video]);
		services.sanitizeStoredVideo.mockReturnValue(new Promise(() => {}));

		await pressButton(label);

		expect(services[methodName]).not.toHaveBeenCalled();
	});

	test("gives an error if its location cannot be removed", async () => {
		const { services } = await openViewer([video]);
		services.sanitizeStoredVideo.mockRejectedValue(new UnsupportedVideoError());

		await pressButton(label);

		expect(screen.getByText(/can't remove this video's location/)).toBeOnTheScreen();
	});
});

test("Session returns to the sheet beneath, and opens no second one", async () => {
	await openViewer([photo]);

	await pressButton("Session");

	expect(screen.getAllByLabelText("Note", { includeHiddenElements: true })).toEqual([
		screen.getByLabelText("Note"),
	]);
});

test("Session returns to the sheet beneath the camera", async () => {
	await openMonday();
	await pressButton("Camera");
	await pressButton("Take photo");
	await pressButton(/^Photo/);

	await pressButton("Session");

	expect(screen.getAllByLabelText("Note", { includeHiddenElements: true })).toEqual([
		screen.getByLabelText("Note"),
	]);
});

test("stays on its media when a newer photo is added", async () => {
	const { store } = await openViewer([video]);

	act(() => addMedia(store, buildMedia(session.id, { localPath: video.localPath })));
	await advanceTime(100);

	expect(screen.getByRole("adjustable", { name: "Video" })).toHaveAccessibilityValue({
		text: "2 of 2",
	});
});

test("closes when its session is deleted", async () => {
	const { store } = await openViewer([photo, video]);

	act(() => deleteSession(store, session.id));
	await advanceTime(0);

	expect(screen.getByText("This session is gone")).toBeOnTheScreen();
});

describe("Delete", () => {
	test("deletes the media of the visible page", async () => {
		const { store } = await openViewer([photo, video, voiceMemo]);
		await showNextPage();

		await pressButton("Delete");

		expect(selectSessionMedia(store.getState(), session.id)).toMatchObject([
			{ id: photo.id },
			{ id: voiceMemo.id },
		]);
	});

	test("moves to the next page", async () => {
		await openViewer([photo, video]);

		await pressButton("Delete");

		expect(screen.getByRole("adjustable", { name: "Video" })).toBeOnTheScreen();
	});

	test("of the only photo closes the viewer", async () => {
		await openViewer([photo]);

		await pressButton("Delete");

		expect(screen.getByLabelText("Note")).toBeOnTheScreen();
	});

	test("removes the file and its thumbnail", async () => {
		const { services } = await openViewer([photo]);

		await pressButton("Delete");

		expect(services.blobs.size).toBe(0);
	});

	test("keeps the file for as long as the tombstone cannot be stored", async () => {
		const { services } = await openViewer([photo]);
		services.storage.remainingWriteCount = 0;

		await pressButton("Delete");

		expect(services.files.hasFile(photo.localPath)).toBe(true);
	});
});
