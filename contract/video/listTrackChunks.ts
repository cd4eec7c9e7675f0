import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";
import { type Box, findBoxes, getBox, getUint64, readContent } from "./boxes";
import { getSoundSampleBytes } from "./getSoundSampleBytes";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { readHandlerType } from "./tracks";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

// Offsets in the content of a table's box. A table is an entry count followed by the entries.
const TABLE_OFFSET = 4;
const UNIFORM_SIZE_OFFSET = 4;
const SIZE_TABLE_OFFSET = 8;

/** QuickTime declares this size for sound samples whose real size is in the sample description. */
const PLACEHOLDER_SIZE_BYTES = 1;

type Chunk = { offset: number; sampleCount: number };

/** Returns the byte ranges of the samples of `track`. A chunk is a run of consecutive samples. */
export function listTrackChunks(file: RandomAccessFile, track: Box): ByteRange[] {
	const tables = getBox(file, track, ["mdia", "minf", "stbl"]);
	const chunks = readChunks(file, tables);
	const sizeTable = readContent(file, getBox(file, tables, ["stsz"]));
	const uniformSizeBytes = sizeTable.getUint32(UNIFORM_SIZE_OFFSET);
	if (uniformSizeBytes === 0) {
		return measureChunks(chunks, listEntries(sizeTable, SIZE_TABLE_OFFSET, 4, getUint32));
	}

	const sampleBytes =
		uniformSizeBytes === PLACEHOLDER_SIZE_BYTES && readHandlerType(file, track) === "soun"
			? getSoundSampleBytes(readContent(file, getBox(file, tables, ["stsd"])))
			: uniformSizeBytes;
	return chunks.map(({ offset, sampleCount }) => ({
		offset,
		endOffset: offset + Math.ceil(sampleCount * sampleBytes),
	}));
}

function measureChunks(chunks: Chunk[], sampleSizes: number[]): ByteRange[] {
	const ranges: ByteRange[] = [];
	let sampleIndex = 0;
	for (const { offset, sampleCount } of chunks) {
		const sizeBytes = sum(sampleSizes.slice(sampleIndex, sampleIndex + sampleCount));
		ranges.push({ offset, endOffset: offset + sizeBytes });
		sampleIndex += sampleCount;
	}
	return ranges;
}

function readChunks(file: RandomAccessFile, tables: Box): Chunk[] {
	const offsets = readChunkOffsets(file, tables);
	// Each group applies from its first chunk, numbered from 1, until the next group.
	const groupTable = readContent(file, getBox(file, tables, ["stsc"]));
	const groups = listEntries(groupTable, TABLE_OFFSET, 12, (table, byteOffset) => ({
		firstIndex: table.getUint32(byteOffset) - 1,
		sampleCount: table.getUint32(byteOffset + 4),
	}));
	// Unordered groups overlap, so `chunks` could get groups.length × offsets.length items.
	if (!isEqual(groups, sortBy(groups, "firstIndex"))) {
		throw new UnsupportedVideoError("the entries of the stsc box must be ordered by first chunk");
	}
	const chunks = groups.flatMap(({ firstIndex, sampleCount }, groupIndex) =>
		offsets
			.slice(firstIndex, groups[groupIndex + 1]?.firstIndex)
			.map((offset) => ({ offset, sampleCount })),
	);
	if (chunks.length !== offsets.length) {
		throw new UnsupportedVideoError(
			`the stsc box must describe ${offsets.length} chunks, but describes ${chunks.length}`,
		);
	}
	return chunks;
}

function readChunkOffsets(file: RandomAccessFile, tables: Box): number[] {
	const [extendedBox] = findBoxes(file, tables, ["co64"]);
	return extendedBox
		? listEntries(readContent(file, extendedBox), TABLE_OFFSET, 8, getUint64)
		: listEntries(readContent(file, getBox(file, tables, ["stco"])), TABLE_OFFSET, 4, getUint32);
}

function listEntries<T>(
	content: DataView,
	tableOffset: number,
	entryBytes: number,
	getEntry: (content: DataView, byteOffset: number) => T,
): T[] {
	const entryCount = content.getUint32(tableOffset);
	const entries: T[] = [];
	for (let index = 0; index < entryCount; index++) {
		entries.push(getEntry(content, tableOffset + 4 + index * entryBytes));
	}
	return entries;
}

function getUint32(view: DataView, byteOffset: number): number {
	return view.getUint32(byteOffset);
}
