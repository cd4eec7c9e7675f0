import { HEADER_BYTES } from "./boxes";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";

const MAX_WRITE_BYTES = 64 * 1024;
/** The ASCII codes of "free". */
const FREE_TYPE = 0x66726565;

/** Replaces a range with a zeroed `free` box, which players skip, or with zeros if none fits. */
export function eraseBox(file: RandomAccessFile, { offset, endOffset }: ByteRange): void {
	if (endOffset - offset < HEADER_BYTES) {
		eraseBytes(file, { offset, endOffset });
		return;
	}
	const header = new DataView(new ArrayBuffer(HEADER_BYTES));
	header.setUint32(0, endOffset - offset);
	header.setUint32(4, FREE_TYPE);
	// The header is written first, so that an interruption leaves no box with half its content.
	writeIfDifferent(file, offset, new Uint8Array(header.buffer));
	eraseBytes(file, { offset: offset + HEADER_BYTES, endOffset });
}

export function eraseBytes(file: RandomAccessFile, { offset, endOffset }: ByteRange): void {
	for (let blockOffset = offset; blockOffset < endOffset; blockOffset += MAX_WRITE_BYTES) {
		const zeros = new Uint8Array(Math.min(MAX_WRITE_BYTES, endOffset - blockOffset));
		writeIfDifferent(file, blockOffset, zeros);
	}
}

function writeIfDifferent(file: RandomAccessFile, offset: number, bytes: Uint8Array): void {
	if (file.readBytes(offset, bytes.length).some((byte, index) => byte !== bytes[index])) {
		file.writeBytes(offset, bytes);
	}
}
