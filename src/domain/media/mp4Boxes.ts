// MP4, MOV and 3GP files are trees of boxes. A box starts with a 32-bit size and a 4-letter type.

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
/** This size means that the box extends to the end of its parent. */
const SIZE_TO_END = 0;
/** This size means that a 64-bit size follows the type. */
const SIZE_EXTENDED = 1;
const EXTENDED_HEADER_BYTES = 16;
const MAX_WRITE_BYTES = 64 * 1024;
const FREE_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));

export type RandomAccessFile = {
	sizeBytes: number;
	readBytes: (offset: number, length: number) => Uint8Array;
	writeBytes: (offset: number, bytes: Uint8Array) => void;
};

/** `endOffset` is excluded. */
export type ByteRange = { contentOffset: number; endOffset: number };
export type Box = ByteRange & { type: string; offset: number };

/** Returns the descendants of `parent` whose types, from the outermost, are `typePath`. */
export function findBoxes(file: RandomAccessFile, parent: ByteRange, typePath: string[]): Box[] {
	const [childType, ...remainingPath] = typePath;
	const children = listBoxes(file, parent).filter(({ type }) => type === childType);
	return remainingPath.length === 0
		? children
		: children.flatMap((child) => findBoxes(file, child, remainingPath));
}

/** Stops at the first invalid header, because some cameras append data after the last box. */
export function listBoxes(file: RandomAccessFile, { contentOffset, endOffset }: ByteRange): Box[] {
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
		return { headerBytes: EXTENDED_HEADER_BYTES, sizeBytes: getUint64(header, HEADER_BYTES) };
	}
	return { headerBytes: HEADER_BYTES, sizeBytes: size === SIZE_TO_END ? remainingBytes : size };
}

export function getUint64(view: DataView, byteOffset: number): number {
	return view.getUint32(byteOffset) * 2 ** 32 + view.getUint32(byteOffset + 4);
}

/** Replaces `box` with a zeroed `free` box of the same size, which players skip. */
export function eraseBox(file: RandomAccessFile, box: Box): void {
	file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE);
	eraseBytes(file, box);
}

export function eraseBytes(file: RandomAccessFile, { contentOffset, endOffset }: ByteRange): void {
	for (let offset = contentOffset; offset < endOffset; offset += MAX_WRITE_BYTES) {
		file.writeBytes(offset, new Uint8Array(Math.min(MAX_WRITE_BYTES, endOffset - offset)));
	}
}
