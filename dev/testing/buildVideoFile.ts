export const LOCATION = "+38.7223-009.1393/";

/** Builds an MP4 box. A string in `contents` is encoded as Latin-1. */
export function buildBox(type: string, ...contents: (Buffer | string)[]) {
	const box = Buffer.concat(
		[Buffer.alloc(4), type, ...contents].map((part) => Buffer.from(part, "latin1")),
	);
	box.writeUInt32BE(box.length);
	return box;
}

/** Builds the box tree of a one-track MP4 file, with extra boxes at each level. */
export function buildVideoFile({
	fileBoxes = [],
	movieBoxes = [],
	trackBoxes = [],
	mediaDataBox = buildBox("mdat", "samples"),
} = {}) {
	const trackBox = buildBox("trak", buildBox("tkhd", "rotation matrix"), ...trackBoxes);
	return Buffer.concat([
		buildBox("ftyp", "isom"),
		buildBox("moov", trackBox, ...movieBoxes),
		mediaDataBox,
		...fileBoxes,
	]);
}
