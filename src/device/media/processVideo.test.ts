import { File, Paths } from "expo-file-system";
import { buildVideoWithLocation, LOCATION } from "@dev/testing/buildVideoFile";
import { processVideo, sanitizeStoredVideo } from "./processVideo";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

function writeVideo(directory) {
	const file = new File(directory, "picked.mov");
	file.write(new Uint8Array(buildVideoWithLocation()));
	return file.uri;
}

async function hasLocation(uri) {
	return Buffer.from(await new File(uri).bytes()).includes(LOCATION);
}

test.each(["cache", "document"])(
	"the result for a video in the %s directory has no location",
	async (directoryName) => {
		const uri = await processVideo(writeVideo(Paths[directoryName]));

		expect(await hasLocation(uri)).toBe(false);
	},
);

test("a source outside the cache is not changed", async () => {
	const sourceUri = writeVideo(Paths.document);

	await processVideo(sourceUri);

	expect(await hasLocation(sourceUri)).toBe(true);
});

test("sanitizeStoredVideo removes the location in place", async () => {
	const uri = writeVideo(Paths.document);

	await sanitizeStoredVideo("picked.mov");

	expect(await hasLocation(uri)).toBe(false);
});
