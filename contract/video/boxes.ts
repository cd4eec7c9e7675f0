import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

// MP4, MOV and 3GP files are trees of boxes. A box starts with a 32-bit size and a 4-letter type.

export const HEADER_BYTES = 8;
const TYPE_OFFSET = 4;
/** This size means that the box extends to the end of its parent. */
const SIZE_TO_END = 0;
/** This size means that a 64-bit size follows the type. */
const SIZE_EXTENDED = 1;
const EXTENDED_HEADER_BYTES = 16;

export type Box = ByteRange & { type: string; contentOffset: number };

export function getRootBox({ sizeBytes }: RandomAccessFile): Box {
	return { type: "root", offset: 0, contentOffset: 0, endOffset: sizeBytes };
}

/** Like findBoxes, for a box that must exist. */
export function getBox(file: RandomAccessFile, parent: Box, typePath: string[]): Box {
	const [box] = findBoxes(file, parent, typePath);
	if (!box) {
		throw new UnsupportedVideoError(
			`the ${parent.type} box at offset ${parent.offset} must contain ${typePath.join("/")}`,
		);
	}
	return box;
}

/** Returns the descendants of `parent` whose types, from the outermost, are `typePath`. */
export function findBoxes(file: RandomAccessFile, parent: Box, typePath: string[]): Box[] {
	const [childType, ...remainingPath] = typePath;
	const children = listChildren(file, parent).filter(({ type }) => type === childType);
	return remainingPath.length === 0
		? children
		: children.flatMap((child) => findBoxes(file, child, remainingPath));
}

/** Stops at the first invalid header, so the last child can end before `parent` does. */
export function listChildren(file: RandomAccessFile, parent: Box): Box[] {
	const children: Box[] = [];
	let child = readBox(file, parent.contentOffset, parent.endOffset);
	while (child) {
		children.push(child);
		child = readBox(file, child.endOffset, parent.endOffset);
	}
	return children;
}

export function readContent(file: RandomAccessFile, { contentOffset, endOffset }: Box): DataView {
	const bytes = file.readBytes(contentOffset, endOffset - contentOffset);
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function getUint64(view: DataView, byteOffset: number): number {
	return view.getUint32(byteOffset) * 2 ** 32 + view.getUint32(byteOffset + 4);
}

export function getFourCc(view: DataView, byteOffset: number): string {
	return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(byteOffset + index)));
}

/** Returns null unless a whole box lies between `offset` and `maxOffset`. */
function readBox(file: RandomAccessFile, offset: number, maxOffset: number): Box | null {
	if (maxOffset - offset < HEADER_BYTES) {
		return null;
	}
	const bytes = new Uint8Array(EXTENDED_HEADER_BYTES);
	bytes.set(file.readBytes(offset, Math.min(bytes.length, maxOffset - offset)));
	const header = new DataView(bytes.buffer);
	const { headerBytes, sizeBytes } = parseSize(header, maxOffset - offset);
	if (sizeBytes < headerBytes || offset + sizeBytes > maxOffset) {
		return null;
	}
	return {
		type: getFourCc(header, TYPE_OFFSET),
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
