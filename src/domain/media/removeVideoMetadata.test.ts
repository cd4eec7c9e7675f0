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

describe("a timed metadata track", () => {
	function buildWords(...values) {
		return Buffer.from(Uint32Array.from(values).buffer).swap32();
	}

	/** The mdat content starts at offset 8, and holds chunks of 2, 1 and 1 samples, marked "#". */
	function buildFileWithTrack({
		handlerType = "meta",
		offsetBox = buildBox("stco", buildWords(0, 3, 10, 15, 20)),
		sizeBox = buildBox("stsz", buildWords(0, 0, 4, 1, 2, 3, 1)),
	} = {}) {
		const runBox = buildBox("stsc", buildWords(0, 2, 1, 2, 1, 2, 1, 1));
		const mediaBox = buildBox(
			"mdia",
			buildBox("hdlr", buildWords(0, 0), handlerType),
			buildBox("minf", buildBox("stbl", offsetBox, runBox, sizeBox)),
		);
		return Buffer.concat([
			buildBox("mdat", "vv###vv###vv#vv"),
			buildBox("moov", buildBox("trak", mediaBox)),
		]);
	}

	function formatSamples(content) {
		return content.toString("latin1", 8, 23).replaceAll("\0", "_");
	}

	test.each([
		["32-bit offsets", {}, "vv___vv___vv_vv"],
		[
			"64-bit offsets",
			{ offsetBox: buildBox("co64", buildWords(0, 3, 0, 10, 0, 15, 0, 20)) },
			"vv___vv___vv_vv",
		],
		["1-byte samples", { sizeBox: buildBox("stsz", buildWords(0, 1, 4)) }, "vv__#vv_##vv_vv"],
	])("with %s has exactly its samples zeroed", (_name, options, expected) => {
		expect(formatSamples(removeMetadata(buildFileWithTrack(options)))).toBe(expected);
	});

	test("is removed from the movie", () => {
		expect(removeMetadata(buildFileWithTrack()).includes("trak")).toBe(false);
	});

	test.each(["vide", "soun"])("is not confused with a track of the handler %p", (handlerType) => {
		const content = removeMetadata(buildFileWithTrack({ handlerType }));

		expect(content).toEqual(buildFileWithTrack({ handlerType }));
	});

	test.each([
		["a truncated table", buildWords(0, 0xffffffff, 10)],
		["a chunk beyond the file", buildWords(0, 1, 1_000_000)],
	])("with %s is rejected", (_name, offsetTable) => {
		const content = buildFileWithTrack({ offsetBox: buildBox("stco", offsetTable) });

		expect(() => removeMetadata(content)).toThrow(UnreadableMediaError);
	});
});

test("reads less than 1 kB of a 10 MB video", () => {
	const file = createFakeRandomAccessFile(
		buildVideoFile({ mediaDataBox: buildBox("mdat", Buffer.alloc(10_000_000)) }),
	);
	const readBytes = jest.spyOn(file, "readBytes");

	removeVideoMetadata(file);

	expect(sumBy(readBytes.mock.calls, ([, length]) => length)).toBeLessThan(1000);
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
