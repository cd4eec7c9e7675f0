import { removeVideoMetadata } from "@whittle/contract/video/removeVideoMetadata";
import { randomUUID } from "expo-crypto";
import { File, FileMode, Paths } from "expo-file-system";
import { getTemporaryFile, isTemporaryUri } from "./temporaryFiles";

export async function processVideo(uri: string): Promise<string> {
	// A file outside the cache can be the user's original, which must not change.
	const file = isTemporaryUri(uri) ? new File(uri) : await copyToCache(new File(uri));
	removeFileMetadata(file);
	return file.uri;
}

export async function sanitizeStoredVideo(path: string): Promise<void> {
	removeFileMetadata(new File(Paths.document, path));
}

function removeFileMetadata(file: File): void {
	const handle = file.open(FileMode.ReadWrite);
	try {
		removeVideoMetadata({
			sizeBytes: file.size,
			readBytes(offset, length) {
				handle.offset = offset;
				return handle.readBytes(length);
			},
			writeBytes(offset, bytes) {
				handle.offset = offset;
				handle.writeBytes(bytes);
			},
		});
	} finally {
		handle.close();
	}
}

async function copyToCache(source: File): Promise<File> {
	const copy = getTemporaryFile(`${randomUUID()}${source.extension}`);
	await source.copy(copy);
	return copy;
}
