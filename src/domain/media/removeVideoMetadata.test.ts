import fc from "fast-check";
import { sumBy } from "lodash";
import { createFakeRandomAccessFile } from "@dev/fakes/createFakeRandomAccessFile";
import { buildBox, buildVideoFile, LOCATION } from "@dev/testing/buildVideoFile";
import { removeVideoMetadata } from "./removeVideoMetadata";
import { UnreadableMediaError } from "./UnreadableMediaError";

function removeMetadata(content) {
	removeVideoMetadata(createFakeRandomAccessFile(content));
	return content;
}

test.each([
	["Android's ©xyz tag", "movieBoxes", buildBox("udta", buildBox("©xyz", LOCATION))],
	["the 3GPP loci tag", "movieBoxes", buildBox("udta", buildBox("loci", LOCATION))],
	["Apple's location key", "movieBoxes", buildBox("meta", buildBox("ilst", LOCATION))],
	["a track's tag", "trackBoxes", buildBox("udta", buildBox("©xyz", LOCATION))],
	["a 180 kB XMP packet", "fileBoxes", buildBox("uuid", LOCATION.repeat(10_000))],
])("replaces %s with a zeroed free box, and changes no other byte", (_name, level, box) => {
	const freeBox = buildBox("free", Buffer.alloc(box.length - 8));

	const content = removeMetadata(buildVideoFile({ [level]: [box] }));

	expect(content.toString("hex")).toBe(buildVideoFile({ [level]: [freeBox] }).toString("hex"));
});

test("removes a location that follows an mdat box with a 64-bit size", () => {
	const mediaDataBox = buildBox("mdat", Buffer.alloc(8), "samples");
	mediaDataBox.writeUInt32BE(1);
	mediaDataBox.writeBigUInt64BE(BigInt(mediaDataBox.length), 8);

	const content = removeMetadata(
		buildVideoFile({ mediaDataBox, fileBoxes: [buildBox("uuid", LOCATION)] }),
	);

	expect(content.includes(LOCATION)).toBe(false);
});

test("accepts an mdat box that extends to the end of the file", () => {
	const mediaDataBox = buildBox("mdat", "samples");
	mediaDataBox.writeUInt32BE(0);

	expect(() => removeMetadata(buildVideoFile({ mediaDataBox }))).not.toThrow();
});

test("accepts trailing data after the last box", () => {
	const content = buildVideoFile({ fileBoxes: [Buffer.from("vendor trailer")] });

	expect(() => removeMetadata(content)).not.toThrow();
});

test("reads less than 200 bytes of a 10 MB video", () => {
	const file = createFakeRandomAccessFile(
		buildVideoFile({ mediaDataBox: buildBox("mdat", Buffer.alloc(10_000_000)) }),
	);
	const readBytes = jest.spyOn(file, "readBytes");

	removeVideoMetadata(file);

	expect(sumBy(readBytes.mock.calls, ([, length]) => length)).toBeLessThan(200);
});

test("rejects an AVI file", () => {
	const content = Buffer.from("RIFF\x24\0\0\0AVI LIST", "latin1");

	expect(() => removeMetadata(content)).toThrow(UnreadableMediaError);
});

test("rejects a video that is truncated at any length", () => {
	const content = buildVideoFile();
	fc.assert(
		fc.property(fc.nat(content.length - 1), (length) => {
			expect(() => removeMetadata(content.subarray(0, length))).toThrow(UnreadableMediaError);
		}),
	);
});
