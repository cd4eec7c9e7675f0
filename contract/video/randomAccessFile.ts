export type RandomAccessFile = {
	sizeBytes: number;
	readBytes: (offset: number, length: number) => Uint8Array;
	writeBytes: (offset: number, bytes: Uint8Array) => void;
};

/** `endOffset` is excluded. */
export type ByteRange = { offset: number; endOffset: number };
