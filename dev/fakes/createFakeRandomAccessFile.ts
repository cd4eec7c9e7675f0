import type { RandomAccessFile } from "@whittle/contract/video/randomAccessFile";

/** Reads and writes `content` in place. */
export function createFakeRandomAccessFile(content: Uint8Array): RandomAccessFile {
	return {
		sizeBytes: content.length,
		readBytes: (offset, length) => content.subarray(offset, offset + length),
		writeBytes: (offset, bytes) => content.set(bytes, offset),
	};
}
