import { UnreadableMediaError } from "./UnreadableMediaError";

// MP4, MOV and 3GP files are trees of boxes. A box starts with a 32-bit size and a 4-letter type.

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
/** This size means that the box extends to the end of its parent. */
const SIZE_TO_END = 0;
/** This size means that a 64-bit size follows the type. */
const SIZE_EXTENDED = 1;
const EXTENDED_HEADER_BYTES = 16;
const ERASE_CHUNK_BYTES = 64 * 1024;

/** These hold the location: `udta` as ©xyz or loci, `meta` as Apple's key, and `uuid` as XMP. */
const METADATA_TYPES = ["udta", "meta", "uuid"];
const FREE_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));

export type RandomAccessFile = {
	sizeBytes: number;
	readBytes: (offset: number, length: number) => Uint8Array;
	writeBytes: (offset: number, bytes: Uint8Array) => void;
};

type Container = { contentOffset: number; endOffset: number };
type Box = Container & { type: string; offset: number };

/**
 * Overwrites each metadata box with a zeroed `free` box of the same size, so that sample offsets
 * and the rotation stay valid. Reads only box headers. Throws UnreadableMediaError unless `file` is
 * a complete MP4, MOV or 3GP file.
 */
export function removeVideoMetadata(file: RandomAccessFile): void {
	const fileBoxes = listBoxes(file, { contentOffset: 0, endOffset: file.sizeBytes });
	const movieBoxes = listChildBoxes(file, fileBoxes, "moov");
	const trackBoxes = listChildBoxes(file, movieBoxes, "trak");
	if (trackBoxes.length === 0 || !fileBoxes.some(({ type }) => type === "mdat")) {
		throw new UnreadableMediaError("file must contain complete moov, trak and mdat boxes");
	}
	[...fileBoxes, ...movieBoxes, ...trackBoxes]
		.filter(({ type }) => METADATA_TYPES.includes(type))
		.forEach((box) => eraseBox(file, box));
}

function listChildBoxes(file: RandomAccessFile, boxes: Box[], parentType: string): Box[] {
	return boxes.filter(({ type }) => type === parentType).flatMap((box) => listBoxes(file, box));
}

/** Stops at the first invalid header, because some cameras append data after the last box. */
function listBoxes(file: RandomAccessFile, { contentOffset, endOffset }: Container): Box[] {
	const boxes: Box[] = [];
	let box = readBox(file, contentOffset, endOffset);
	while (box) {
		boxes.push(box);
		box = readBox(file, box.endOffset, endOffset);
	}
	return boxes;
}

/** Returns null unless a whole box lies between `offset` and `maxOffset`. */
function readBox(file: RandomAccessFile, offset: number, maxOffset: number): Box | null {
	if (maxOffset - offset < HEADER_BYTES) {
		return null;
	}
	const header = new Uint8Array(EXTENDED_HEADER_BYTES);
	header.set(file.readBytes(offset, Math.min(header.length, maxOffset - offset)));
	const { headerBytes, sizeBytes } = parseSize(new DataView(header.buffer), maxOffset - offset);
	if (sizeBytes < headerBytes || offset + sizeBytes > maxOffset) {
		return null;
	}
	return {
		type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES)),
		offset,
		contentOffset: offset + headerBytes,
		endOffset: offset + sizeBytes,
	};
}

function parseSize(
	header: DataView,
	remainingBytes: number,
): { headerBytes: number; sizeBytes: number } {
	const size = header.getUint32(0);
	if (size === SIZE_EXTENDED) {
		const highWord = header.getUint32(HEADER_BYTES);
		const lowWord = header.getUint32(HEADER_BYTES + 4);
		return { headerBytes: EXTENDED_HEADER_BYTES, sizeBytes: highWord * 2 ** 32 + lowWord };
	}
	return { headerBytes: HEADER_BYTES, sizeBytes: size === SIZE_TO_END ? remainingBytes : size };
}

function eraseBox(file: RandomAccessFile, box: Box): void {
	file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE);
	for (let offset = box.contentOffset; offset < box.endOffset; offset += ERASE_CHUNK_BYTES) {
		file.writeBytes(offset, new Uint8Array(Math.min(ERASE_CHUNK_BYTES, box.endOffset - offset)));
	}
}
