import { closeSync, fstatSync, fsyncSync, openSync, readSync, writeSync } from "node:fs";
import path from "node:path";
import { removeVideoMetadata } from "@whittle/contract/video/removeVideoMetadata";
import { EXTENSIONS } from "./detectExtension";
import type { MediaStorage } from "./storage";

const VIDEO_EXTENSIONS = Object.values(EXTENSIONS.video);

type Report = { videoCount: number; failures: { key: string; error: unknown }[] };

/** Removes the metadata of every stored video in place. A video without any is not written to. */
export async function sanitizeStoredVideos(storage: MediaStorage): Promise<Report> {
	const keyLists = await Promise.all((await storage.listPrefixes()).map(storage.listKeys));
	const videoKeys = keyLists
		.flat()
		.filter((key) => VIDEO_EXTENSIONS.includes(path.extname(key).slice(1)));

	const failures: Report["failures"] = [];
	for (const key of videoKeys) {
		try {
			removeFileMetadata(storage.getPath(key));
		} catch (error) {
			failures.push({ key, error });
		}
	}
	return { videoCount: videoKeys.length, failures };
}

function removeFileMetadata(filePath: string): void {
	const descriptor = openSync(filePath, "r+");
	try {
		removeVideoMetadata({
			sizeBytes: fstatSync(descriptor).size,
			readBytes(offset, length) {
				const bytes = new Uint8Array(length);
				return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
			},
			writeBytes: (offset, bytes) => writeSync(descriptor, bytes, 0, bytes.length, offset),
		});
		fsyncSync(descriptor);
	} finally {
		closeSync(descriptor);
	}
}
