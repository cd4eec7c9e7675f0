import { readFileSync } from "node:fs";
import fc from "fast-check";
import { attempt, sumBy } from "lodash";
import { createFakeRandomAccessFile } from "@dev/fakes/createFakeRandomAccessFile";
import {
	buildBox,
	buildSampleTables,
	buildTrack,
	buildVideoFile,
	buildVideoWithLocation,
	LOCATION,
	MEDIA_DATA_OFFSET,
} from "@dev/testing/buildVideoFile";
import { removeVideoMetadata } from "./removeVideoMetadata";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

function removeMetadata(content) {
	const result = Buffer.from(content);
	removeVideoMetadata(createFakeRandomAccessFile(result));
	return result;
}

function listWrites(content) {
	const file = createFakeRandomAccessFile(Buffer.from(content));
	const writeBytes = jest.spyOn(file, "writeBytes");
	attempt(removeVideoMetadata, file);
	return writeBytes.mock.calls;
}

/** Returns the content of the last mdat box, with "_" for each zero. */
function formatMediaData(content) {
	const offset = content.lastIndexOf("mdat") - 4;
	const endOffset = offset + content.readUInt32BE(offset);
	return content.toString("latin1", offset + 8, endOffset).replaceAll("\0", "_");
}

describe("boxes", () => {
	test.each([
		["Android's ©xyz tag", "movieBoxes", buildBox("udta", buildBox("©xyz", LOCATION))],
		["Apple's location key", "movieBoxes", buildBox("meta", buildBox("ilst", LOCATION))],
		["a track's tag", "trackBoxes", buildBox("udta", buildBox("loci", LOCATION))],
		["a 180 kB XMP packet", "fileBoxes", buildBox("uuid", LOCATION.repeat(10_000))],
		["Samsung's sefd box", "fileBoxes", buildBox("sefd", LOCATION)],
		["a dashcam's gps box", "movieBoxes", buildBox("gps ", LOCATION)],
		["a free box with content", "fileBoxes", buildBox("free", LOCATION)],
		["a known box in the wrong parent", "trackBoxes", buildBox("mdat", LOCATION)],
		["data after the last box", "fileBoxes", Buffer.from(LOCATION)],
	])("replaces %s with a zeroed free box, and changes no other byte", (_name, level, box) => {
		const freeBox = buildBox("free", Buffer.alloc(box.length - 8));

		const content = removeMetadata(buildVideoFile({ [level]: [box] }));

		expect(content.toString("hex")).toBe(buildVideoFile({ [level]: [freeBox] }).toString("hex"));
	});

	test("zeroes trailing data that is too short for a free box", () => {
		const content = removeMetadata(buildVideoFile({ fileBoxes: [Buffer.from("38N 9W")] }));

		expect(content).toEqual(buildVideoFile({ fileBoxes: [Buffer.alloc(6)] }));
	});

	test.each([
		["has a 64-bit size", Buffer.from("\0\0\0\x01mdat\0\0\0\0\0\0\0\x10")],
		["extends to the end of the file", Buffer.from("\0\0\0\0mdat")],
	])("keeps the header of an mdat box that %s", (_name, box) => {
		const content = buildVideoFile({ fileBoxes: [box] });

		expect(removeMetadata(content)).toEqual(content);
	});
});

describe("samples", () => {
	const [first, second, third] = [2, 7, 12].map((index) => MEDIA_DATA_OFFSET + index);
	// Chunks of 2, 1 and 1 samples.
	const sampleTables = {
		stco: buildBox("stco", 0, 3, first, second, third),
		stsc: buildBox("stsc", 0, 2, ...[1, 2, 1], ...[2, 1, 1]),
		stsz: buildBox("stsz", 0, 0, 4, ...[1, 2, 3, 1]),
	};

	test.each([
		["32-bit offsets", {}, "__vvv__vvv__v__"],
		[
			"64-bit offsets",
			{ stco: buildBox("co64", 0, 3, 0, first, 0, second, 0, third) },
			"__vvv__vvv__v__",
		],
		["one sample size", { stsz: buildBox("stsz", 0, 1, 4) }, "__vv___v____v__"],
	])("keeps exactly the samples of a track with %s", (_name, tables, expected) => {
		const content = buildVideoFile({
			mediaData: "##vvv##vvv##v##",
			sampleTables: { ...sampleTables, ...tables },
		});

		expect(formatMediaData(removeMetadata(content))).toBe(expected);
	});

	test("keeps all media data of a file that FFmpeg wrote", () => {
		const content = readFileSync("dev/demo/media/shelf.mp4");

		expect(formatMediaData(removeMetadata(content))).toBe(formatMediaData(content));
	});

	test("reads less than 1 kB of a 10 MB video", () => {
		const file = createFakeRandomAccessFile(buildVideoFile({ mediaData: "v".repeat(10_000_000) }));
		const readBytes = jest.spyOn(file, "readBytes");

		removeVideoMetadata(file);

		expect(sumBy(readBytes.mock.calls, ([, length]) => length)).toBeLessThan(1000);
	});
});

describe("tracks", () => {
	const mediaData = "vv########vv";

	function buildFileWithTrack(handlerType, tables = {}) {
		const sampleTables = { ...buildSampleTables(mediaData, "#"), ...tables };
		const track = buildTrack({ trackId: 2, handlerType, sampleTables });
		return buildVideoFile({ mediaData, movieBoxes: [track] });
	}

	test.each(["vide", "soun"])("keeps a track of the handler %p", (handlerType) => {
		const content = buildFileWithTrack(handlerType);

		expect(removeMetadata(content)).toEqual(content);
	});

	test.each(["meta", "sbtl", "gps0"])("zeroes the samples of the handler %p", (handlerType) => {
		const content = removeMetadata(buildFileWithTrack(handlerType));

		expect(formatMediaData(content)).toBe("vv________vv");
	});

	test("erases the trak box of a metadata track", () => {
		expect(removeMetadata(buildFileWithTrack("meta")).includes("meta")).toBe(false);
	});

	// Each entry has 2 channels of 16 bits. The fields of its version follow the sample rate.
	test.each([
		["16-bit PCM", "sowt", 0, [], 2],
		["8-bit µ-law", "ulaw", 0, [], 4],
		["a version 1 description", "ima4", 1, [64, 2, 4, 2], 128],
		["a version 2 description", "lpcm", 2, [72, 0, 0, 2, 0, 32, 0, 8, 1], 1],
	])(
		"keeps QuickTime sound with a sample size of 1 and %s",
		(_name, format, version, fields, sampleCount) => {
			const entry = buildBox(format, 0, 1, version << 16, 0, (2 << 16) | 16, 0, 0, ...fields);
			const content = buildFileWithTrack("soun", {
				stsd: buildBox("stsd", 0, 1, entry),
				stsc: buildBox("stsc", 0, 1, 1, sampleCount, 1),
				stsz: buildBox("stsz", 0, 1, sampleCount),
			});

			expect(formatMediaData(removeMetadata(content))).toBe(mediaData);
		},
	);
});

describe("fragments", () => {
	const [VIDEO_ID, GPS_ID] = [1, 2];
	const [BASE_OFFSET, DEFAULT_DURATION, DEFAULT_SIZE, BASE_IS_MOOF] = [0x1, 0x8, 0x10, 0x20000];
	const [DATA_OFFSET, FIRST_FLAGS, DURATIONS, SIZES] = [0x1, 0x4, 0x100, 0x200];
	/** From the start of the moof box to the content of its mdat box. */
	const DATA_START = 256;

	const emptyTables = buildSampleTables("", "#");
	const initializationSegment = buildVideoFile({
		mediaData: "",
		movieBoxes: [
			buildTrack({ trackId: GPS_ID, handlerType: "meta", sampleTables: emptyTables }),
			buildBox("mvex", ...[GPS_ID, VIDEO_ID].map((id) => buildBox("trex", 0, id, 1, 0, id, 0))),
		],
	});
	const videoHeader = buildBox("tfhd", BASE_IS_MOOF, VIDEO_ID);
	const implicitVideoHeader = buildBox("tfhd", 0, VIDEO_ID);
	const gpsFragment = [
		buildBox("tfhd", BASE_IS_MOOF, GPS_ID),
		buildBox("trun", DATA_OFFSET | SIZES, 1, DATA_START, 2),
	];

	/** Each of `trackFragments` lists the children of a traf box. */
	function buildFragmentedFile(...trackFragments) {
		const boxes = trackFragments.map((children) => buildBox("traf", ...children));
		const padding = buildBox("free", Buffer.alloc(DATA_START - sumBy(boxes, "length") - 3 * 8));
		return Buffer.concat([
			initializationSegment,
			buildBox("moof", ...boxes, padding),
			buildBox("mdat", "##vvvv##"),
		]);
	}

	test.each([
		[
			"a size for each sample",
			[videoHeader, buildBox("trun", DATA_OFFSET | SIZES, 2, DATA_START + 2, 1, 3)],
		],
		[
			"other fields before each size",
			[
				videoHeader,
				buildBox(
					"trun",
					DATA_OFFSET | FIRST_FLAGS | DURATIONS | SIZES,
					2,
					DATA_START + 2,
					9,
					9,
					1,
					9,
					3,
				),
			],
		],
		[
			"the default size of its track",
			[videoHeader, buildBox("trun", DATA_OFFSET, 4, DATA_START + 2)],
		],
		[
			"its own base offset and default size",
			[
				buildBox(
					"tfhd",
					BASE_OFFSET | DEFAULT_DURATION | DEFAULT_SIZE,
					VIDEO_ID,
					...[0, initializationSegment.length + DATA_START + 2],
					...[9, 2],
				),
				buildBox("trun", 0, 2),
			],
		],
		[
			"a run that follows the previous one",
			[videoHeader, buildBox("trun", DATA_OFFSET, 1, DATA_START + 2), buildBox("trun", 0, 3)],
		],
	])("keeps only the video samples of a fragment with %s", (_name, videoFragment) => {
		const content = removeMetadata(buildFragmentedFile(gpsFragment, videoFragment));

		expect(formatMediaData(content)).toBe("__vvvv__");
	});

	test("a traf box without a base offset continues after the previous one", () => {
		const content = buildFragmentedFile(
			[implicitVideoHeader, buildBox("trun", DATA_OFFSET, 1, DATA_START + 2)],
			[implicitVideoHeader, buildBox("trun", 0, 3)],
		);

		expect(formatMediaData(removeMetadata(content))).toBe("__vvvv__");
	});

	test.each(["trak", "trex", "traf"])("only the video track keeps its %s box", (type) => {
		const videoFragment = [videoHeader, buildBox("trun", DATA_OFFSET, 4, DATA_START + 2)];

		const content = removeMetadata(buildFragmentedFile(gpsFragment, videoFragment));

		expect(content.toString("latin1").match(new RegExp(type, "g"))).toHaveLength(1);
	});

	test("rejects video samples whose offset depends on a metadata fragment", () => {
		const content = buildFragmentedFile(gpsFragment, [implicitVideoHeader, buildBox("trun", 0, 4)]);

		expect(() => removeMetadata(content)).toThrow(UnsupportedVideoError);
	});
});

describe("writes", () => {
	const original = buildVideoFile({
		mediaData: "vv##vv",
		movieBoxes: [buildBox("udta", LOCATION)],
		fileBoxes: [Buffer.from(LOCATION)],
	});

	test("a second run writes nothing", () => {
		expect(listWrites(removeMetadata(original))).toEqual([]);
	});

	test("a run that was interrupted after any write is completed by the next one", () => {
		const content = Buffer.from(original);

		for (const [offset, bytes] of listWrites(original)) {
			content.set(bytes, offset);

			expect(removeMetadata(content)).toEqual(removeMetadata(original));
		}
	});
});

describe("unsupported files", () => {
	function buildFileWithTables(tables) {
		return buildVideoFile({
			sampleTables: { ...buildSampleTables("vvvv", "v"), ...tables },
			movieBoxes: [buildBox("udta", LOCATION)],
		});
	}

	describe.each([
		["an AVI file", Buffer.from("RIFF\x24\0\0\0AVI LIST", "latin1")],
		["a file without samples", buildVideoFile({ mediaData: "####" })],
		["a corrupt box in the moov box", buildVideoFile({ movieBoxes: [Buffer.from(LOCATION)] })],
		["a truncated table", buildFileWithTables({ stco: buildBox("stco", 0, 0xffffffff, 20) })],
		["a chunk outside the mdat box", buildFileWithTables({ stco: buildBox("stco", 0, 1, 21) })],
		["a chunk without a sample count", buildFileWithTables({ stsc: buildBox("stsc", 0, 0) })],
		["a compact size table", buildFileWithTables({ stsz: buildBox("stz2", 0, 8, 1, "\x04") })],
	])("%s", (_name, content) => {
		test("is rejected", () => {
			expect(() => removeMetadata(content)).toThrow(UnsupportedVideoError);
		});

		test("is not changed", () => {
			expect(listWrites(content)).toEqual([]);
		});
	});

	test("unordered chunk groups are rejected before they are expanded", () => {
		const entries = [1, 2, 1].flatMap((firstChunk) => [firstChunk, 1, 1]);
		const content = buildFileWithTables({ stsc: buildBox("stsc", 0, 3, ...entries) });

		expect(() => removeMetadata(content)).toThrow("must be ordered");
	});

	test("a video that is truncated at any length is rejected", () => {
		const content = buildVideoWithLocation();
		fc.assert(
			fc.property(fc.nat(content.length - 1), (length) => {
				expect(() => removeMetadata(content.subarray(0, length))).toThrow(UnsupportedVideoError);
			}),
		);
	});
});
