import { type Box, HEADER_BYTES, listChildren } from "./boxes";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { readTrackId } from "./tracks";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

const SAMPLE_GROUP_TYPES = ["sdtp", "sbgp", "sgpd"];
const SAMPLE_TIMING_TYPES = ["stts", "ctts", "cslg", "stss", "stps"];

/** The children that playback needs, by container type. A box of any other type is kept whole. */
const ALLOWED_CHILD_TYPES: Record<string, string[]> = {
	root: ["ftyp", "moov", "mdat", "moof", "sidx", "mfra"],
	moov: ["mvhd", "trak", "mvex"],
	trak: ["tkhd", "tapt", "edts", "mdia"],
	edts: ["elst"],
	mdia: ["mdhd", "hdlr", "minf"],
	minf: ["vmhd", "smhd", "hdlr", "dinf", "stbl"],
	dinf: ["dref"],
	stbl: ["stsd", "stsc", "stsz", "stco", "co64", ...SAMPLE_TIMING_TYPES, ...SAMPLE_GROUP_TYPES],
	mvex: ["mehd", "trex"],
	moof: ["mfhd", "traf"],
	traf: ["tfhd", "tfdt", "trun", ...SAMPLE_GROUP_TYPES],
	mfra: ["tfra", "mfro"],
};

/**
 * Lists the descendants of `parent` that the playback of `trackIds` does not need. The bytes after
 * the last child of a container count as one more box.
 */
export function listUnusedBoxes(
	file: RandomAccessFile,
	parent: Box,
	trackIds: number[],
): ByteRange[] {
	const allowedTypes = ALLOWED_CHILD_TYPES[parent.type];
	if (!allowedTypes) {
		return [];
	}
	const children = listChildren(file, parent);
	const unusedBoxes = children.flatMap((child) =>
		allowedTypes.includes(child.type) && !describesOtherTrack(file, child, trackIds)
			? listUnusedBoxes(file, child, trackIds)
			: [child],
	);
	return [...unusedBoxes, getTrailingRange(parent, children)];
}

function describesOtherTrack(file: RandomAccessFile, box: Box, trackIds: number[]): boolean {
	const trackId = readTrackId(file, box);
	return trackId !== null && !trackIds.includes(trackId);
}

function getTrailingRange({ type, contentOffset, endOffset }: Box, children: Box[]): ByteRange {
	const offset = children.at(-1)?.endOffset ?? contentOffset;
	// Some cameras append data to a file. Inside a box, it can be a corrupt child that players use.
	if (type !== "root" && endOffset - offset >= HEADER_BYTES) {
		throw new UnsupportedVideoError(`a ${type} box has an invalid child at offset ${offset}`);
	}
	return { offset, endOffset };
}
