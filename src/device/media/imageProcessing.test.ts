import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { FILTERS } from "@/domain/media/filters";
import { applyFilter } from "./applyFilter";
import { createThumbnail, processPhoto } from "./imageProcessing";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("./applyFilter", () => ({ applyFilter: jest.fn() }));

const resizedFile = new File(Paths.cache, "resized.jpg");

function mockSourceImage(width, height) {
	async function saveAsync() {
		resizedFile.write("resized");
		return resizedFile;
	}
	const context = {
		resize: jest.fn(() => context),
		renderAsync: async () => ({ width, height, saveAsync, release() {} }),
		release() {},
	};
	ImageManipulator.manipulate.mockReturnValue(context);
	return context;
}

test.each([
	[3024, 4032, { width: 1920, height: 2560 }],
	[800, 600, { width: 800, height: 600 }],
])("a photo of %i × %i px is saved at %j", async (width, height, expected) => {
	const context = mockSourceImage(width, height);

	await processPhoto("file:///capture.heic", FILTERS.original);

	expect(context.resize).toHaveBeenCalledWith(expected);
});

test("the baked photo replaces the resized one", async () => {
	mockSourceImage(800, 600);
	applyFilter.mockReturnValue(new TextEncoder().encode("baked"));

	const uri = await processPhoto("file:///capture.jpg", FILTERS.warm);

	expect([await new File(uri).text(), resizedFile.exists]).toEqual(["baked", false]);
});

test("the photo is kept without its filter when baking fails", async () => {
	mockSourceImage(800, 600);
	applyFilter.mockImplementation(() => {
		throw new Error("out of memory");
	});

	const uri = await processPhoto("file:///capture.jpg", FILTERS.warm);

	expect(await new File(uri).text()).toBe("resized");
});

test("a video's thumbnail waits until the player has a frame", async () => {
	const frame = { width: 720 };
	mockSourceImage(720, 1280);
	createVideoPlayer.mockReturnValue({
		generateThumbnailsAsync: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([frame]),
		release() {},
	});

	await createThumbnail("file:///capture.mov", "video");

	expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
});
