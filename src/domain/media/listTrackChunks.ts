import { type Box, type ByteRange, findBoxes, getUint64, type RandomAccessFile } from "./mp4Boxes";

// Byte offsets in the content of a sample table box, which starts with 4 bytes of version and flags.
const ENTRY_COUNT_OFFSET = 4;
const ENTRIES_OFFSET = 8;
const UNIFORM_SIZE_OFFSET = 4;
const SIZES_OFFSET = 12;

/**
 * Returns the byte ranges of the samples of `track`. A chunk is a run of consecutive samples. Throws
 * a RangeError if a sample table is shorter than it declares.
 */
export function listTrackChunks(file: RandomAccessFile, track: Box): ByteRange[] {
	function readTable(type: string): DataView | undefined {
		const [box] = findBoxes(file, track, ["mdia", "minf", "stbl", type]);
		const bytes = box && file.readBytes(box.contentOffset, box.endOffset - box.contentOffset);
		return bytes && new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	}

	const sizeTable = readTable("stsz");
	if (!sizeTable) {
		return [];
	}
	const chunkOffsets = [
		...listEntries(readTable("stco"), 4, (table, offset) => table.getUint32(offset)),
		...listEntries(readTable("co64"), 8, getUint64),
	];
	// Each run applies from its first chunk, numbered from 1, until the next run.
	const chunkRuns = listEntries(readTable("stsc"), 12, (table, offset) => ({
		firstChunkIndex: table.getUint32(offset) - 1,
		sampleCount: table.getUint32(offset + 4),
	}));

	const chunks: ByteRange[] = [];
	let sampleIndex = 0;
	for (const [chunkIndex, contentOffset] of chunkOffsets.entries()) {
		const run = chunkRuns.findLast(({ firstChunkIndex }) => firstChunkIndex <= chunkIndex);
		const sampleCount = run?.sampleCount ?? 0;
		const sizeBytes = sumSampleSizes(sizeTable, sampleIndex, sampleCount);
		chunks.push({ contentOffset, endOffset: contentOffset + sizeBytes });
		sampleIndex += sampleCount;
	}
	return chunks;
}

function listEntries<T>(
	table: DataView | undefined,
	entryBytes: number,
	readEntry: (table: DataView, byteOffset: number) => T,
): T[] {
	if (!table) {
		return [];
	}
	const entries: T[] = [];
	for (let index = 0; index < table.getUint32(ENTRY_COUNT_OFFSET); index++) {
		entries.push(readEntry(table, ENTRIES_OFFSET + index * entryBytes));
	}
	return entries;
}

function sumSampleSizes(sizeTable: DataView, firstIndex: number, sampleCount: number): number {
	const uniformSizeBytes = sizeTable.getUint32(UNIFORM_SIZE_OFFSET);
	if (uniformSizeBytes > 0) {
		return uniformSizeBytes * sampleCount;
	}
	let sizeBytes = 0;
	for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
		sizeBytes += sizeTable.getUint32(SIZES_OFFSET + index * 4);
	}
	return sizeBytes;
}
