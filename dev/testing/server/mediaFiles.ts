import { randomBytes } from "node:crypto";

/** Builds a file from a format's signature, given as Latin-1 text, and zero padding. */
export function buildFile(signature: string) {
	return new Blob([Buffer.from(signature.padEnd(64, "\0"), "latin1")]);
}

/** Builds the start of an ISO base media file: MP4, MOV, 3GP, M4A or HEIC. */
export function buildIsoFile(majorBrand: string) {
	return buildFile(`\0\0\0\x18ftyp${majorBrand}\0\0\0\0isommp42`);
}

export function buildJpegFile(sizeBytes = 1000) {
	const signature = Buffer.from("ffd8ffe0", "hex");
	return new Blob([signature, randomBytes(sizeBytes - signature.length)]);
}

export async function readBytes(file: Blob) {
	return Buffer.from(await file.arrayBuffer());
}
