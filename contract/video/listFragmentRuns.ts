import { type Box, findBoxes, getBox, getRootBox, readContent } from "./boxes";
import { parseFragmentHeader, parseRun } from "./fragmentFields";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { readTrackId } from "./tracks";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

// A fragmented file describes samples in moof boxes. Each has a traf box for each track, which has
// a trun box for each run of consecutive samples. A trex box holds the defaults of a track.

const TREX_SAMPLE_SIZE_OFFSET = 16;

type Track = { id: number; defaultSampleBytes: number };

/** Returns the byte ranges of the samples that the tracks `trackIds` have in fragments. */
export function listFragmentRuns(file: RandomAccessFile, trackIds: number[]): ByteRange[] {
	const root = getRootBox(file);
	const defaultsBoxes = findBoxes(file, root, ["moov", "mvex", "trex"]);
	const tracks = trackIds.map((id) => {
		const box = defaultsBoxes.find((defaultsBox) => readTrackId(file, defaultsBox) === id);
		const defaultSampleBytes = box ? readContent(file, box).getUint32(TREX_SAMPLE_SIZE_OFFSET) : 0;
		return { id, defaultSampleBytes };
	});
	return findBoxes(file, root, ["moof"]).flatMap((moof) => listMoofRuns(file, moof, tracks));
}

function listMoofRuns(file: RandomAccessFile, moof: Box, tracks: Track[]): ByteRange[] {
	const runs: ByteRange[] = [];
	// Null after a traf box that will be erased, because players can then no longer calculate it.
	let previousEndOffset: number | null = moof.offset;
	for (const traf of findBoxes(file, moof, ["traf"])) {
		const trackId = readTrackId(file, traf);
		const track = tracks.find(({ id }) => id === trackId);
		if (!track) {
			previousEndOffset = null;
			continue;
		}
		const header = parseFragmentHeader(readContent(file, getBox(file, traf, ["tfhd"])));
		const baseOffset: number | null =
			header.baseOffset ?? (header.isBaseMoof ? moof.offset : previousEndOffset);
		if (baseOffset === null) {
			throw new UnsupportedVideoError(
				`the base offset of the traf box at offset ${traf.offset} depends on a metadata track`,
			);
		}
		const sampleBytes = header.defaultSampleBytes ?? track.defaultSampleBytes;
		const trafRuns = listTrafRuns(file, traf, baseOffset, sampleBytes);
		runs.push(...trafRuns);
		previousEndOffset = trafRuns.at(-1)?.endOffset ?? baseOffset;
	}
	return runs;
}

function listTrafRuns(
	file: RandomAccessFile,
	traf: Box,
	baseOffset: number,
	defaultSampleBytes: number,
): ByteRange[] {
	const runs: ByteRange[] = [];
	for (const trun of findBoxes(file, traf, ["trun"])) {
		const { dataOffset, sizeBytes } = parseRun(readContent(file, trun), defaultSampleBytes);
		const previousEndOffset = runs.at(-1)?.endOffset ?? baseOffset;
		const offset = dataOffset === null ? previousEndOffset : baseOffset + dataOffset;
		runs.push({ offset, endOffset: offset + sizeBytes });
	}
	return runs;
}
