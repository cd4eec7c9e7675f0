export const LOCATION = "+38.7223-009.1393/";

/** The offset of `mediaData` in a built file, after the ftyp box and the header of the mdat box. */
export const MEDIA_DATA_OFFSET = 20;

/** Builds an MP4 box. A string in `contents` is encoded as Latin-1, and a number in 32 bits. */
export function buildBox(type: string, ...contents: (Buffer | string | number)[]) {
	const box = Buffer.concat([0, type, ...contents].map(encodeField));
	box.writeUInt32BE(box.length);
	return box;
}

function encodeField(field: Buffer | string | number) {
	return typeof field === "number"
		? Buffer.from(Uint32Array.of(field).buffer).swap32()
		: Buffer.from(field, "latin1");
}

/** Builds the tables of a track that has one sample for each run of `marker` in `mediaData`. */
export function buildSampleTables(mediaData: string, marker: string) {
	const runs = [...mediaData.matchAll(new RegExp(`${marker}+`, "g"))];
	return {
		stco: buildBox("stco", 0, runs.length, ...runs.map(({ index }) => MEDIA_DATA_OFFSET + index)),
		stsc: buildBox("stsc", 0, 1, 1, 1, 1),
		stsz: buildBox("stsz", 0, 0, runs.length, ...runs.map(([run]) => run.length)),
	};
}

export function buildTrack({ trackId = 1, handlerType = "vide", sampleTables, trackBoxes = [] }) {
	const mediaBox = buildBox(
		"mdia",
		buildBox("hdlr", 0, 0, handlerType),
		buildBox("minf", buildBox("stbl", ...Object.values(sampleTables))),
	);
	return buildBox("trak", buildBox("tkhd", 0, 0, 0, trackId), mediaBox, ...trackBoxes);
}

/** Builds an MP4 file whose video samples are the runs of "v", with extra boxes at each level. */
export function buildVideoFile({
	mediaData = "vvvv",
	sampleTables = buildSampleTables(mediaData, "v"),
	fileBoxes = [],
	movieBoxes = [],
	trackBoxes = [],
} = {}) {
	return Buffer.concat([
		buildBox("ftyp", "isom"),
		buildBox("mdat", mediaData),
		buildBox("moov", buildTrack({ sampleTables, trackBoxes }), ...movieBoxes),
		...fileBoxes,
	]);
}

export function buildVideoWithLocation() {
	return buildVideoFile({ movieBoxes: [buildBox("udta", buildBox("©xyz", LOCATION))] });
}
