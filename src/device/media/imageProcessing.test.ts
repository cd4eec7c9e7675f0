import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { FILTERS } from "@/domain/media/filters";
import { UnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { InjectedError } from "@dev/fakes/InjectedError";
import { applyFilter } from "./applyFilter";
import { createThumbnail } from "./createThumbnail";
import { processPhoto } from "./processPhoto";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("./applyFilter", () => ({ applyFilter: jest.fn() }));
jest.mock("../reportError", () => jest.requireActual("@dev/testing/reportedErrors"));

const jpegFile = new File(Paths.cache, "capture.jpg");
const pngFile = new File(Paths.cache, "drawing.png");
const resizedFile = new File(Paths.cache, "resized.jpg");

beforeEach(() => {
	jpegFile.write(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
	pngFile.write(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
	applyFilter.mockImplementation((bytes) =>
		new TextEncoder().encode(`filtered ${new TextDecoder().decode(bytes)}`),
	);
});

function mockSourceImage(width, height) {
	async function saveAsync({ format }) {
		resizedFile.write(`resized ${format}`);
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
	[4496, 3000, { width: 2560, height: 1709 }],
	[800, 600, { width: 800, height: 600 }],
])("a photo of %i × %i px is saved at %j", async (width, height, expected) => {
	const context = mockSourceImage(width, height);

	await processPhoto(jpegFile.uri, FILTERS.original);

	expect(context.resize).toHaveBeenCalledWith(expected);
});

test("the filtered photo replaces the resized one", async () => {
	mockSourceImage(800, 600);

	const uri = await processPhoto(jpegFile.uri, FILTERS.warm);

	expect([await new File(uri).text(), resizedFile.exists]).toEqual([
		"filtered resized jpeg",
		false,
	]);
});

test("the photo is kept without its filter when applyFilter throws", async () => {
	mockSourceImage(800, 600);
	applyFilter.mockImplementation(() => {
		throw new InjectedError("out of memory");
	});

	const uri = await processPhoto(jpegFile.uri, FILTERS.warm);

	expect(await new File(uri).text()).toBe("resized jpeg");
});

test("a PNG without a filter keeps its alpha channel until applyFilter adds the background", async () => {
	mockSourceImage(800, 600);

	const uri = await processPhoto(pngFile.uri, FILTERS.original);

	expect(await new File(uri).text()).toBe("filtered resized png");
});

test("a photo that cannot be decoded is an UnreadableMediaError", async () => {
	const context = mockSourceImage(800, 600);
	jest.spyOn(context, "renderAsync").mockRejectedValue(new InjectedError("corrupt image"));

	await expect(processPhoto(jpegFile.uri, FILTERS.original)).rejects.toThrow(UnreadableMediaError);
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
