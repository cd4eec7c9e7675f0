import nativePicker from "expo-image-picker/src/ExponentImagePicker";
import { UnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { pickFromLibrary } from "./pickFromLibrary";

const launchPicker = jest.spyOn(nativePicker, "launchImageLibraryAsync");

test("picked assets become captures, with a video's duration in seconds", async () => {
	launchPicker.mockResolvedValue({
		canceled: false,
		assets: [
			{ type: "image", uri: "file:///cache/photo.heic", duration: null },
			{ type: "video", uri: "file:///cache/video.mov", duration: 75_400 },
		],
	});

	expect(await pickFromLibrary()).toEqual([
		{ kind: "photo", uri: "file:///cache/photo.heic", durationSec: null },
		{ kind: "video", uri: "file:///cache/video.mov", durationSec: 75.4 },
	]);
});

test("a cancelled picker gives no captures", async () => {
	launchPicker.mockResolvedValue({ canceled: true, assets: null });

	expect(await pickFromLibrary()).toEqual([]);
});

test.each(["ERR_FAILED_TO_READ_IMAGE", "ERR_FAILED_TO_EXTRACT_VIDEO_METADATA"])(
	"%s is an UnreadableMediaError",
	async (code) => {
		launchPicker.mockRejectedValue({ code });

		await expect(pickFromLibrary()).rejects.toThrow(UnreadableMediaError);
	},
);

test("a write error is passed on unchanged", async () => {
	const error = { code: "ERR_FAILED_TO_WRITE_FILE" };
	launchPicker.mockRejectedValue(error);

	await expect(pickFromLibrary()).rejects.toBe(error);
});
