import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { idSchema } from "@whittle/contract/primitives";

const TEMPORARY_PREFIX = "incoming";

/** Immutable files, each addressed by a key of the form `prefix/name`. */
export type MediaStorage = {
	initialize: () => Promise<void>;
	getPath: (key: string) => string;
	hasFile: (key: string) => boolean;
	/** Resolves to undefined if `key` has no file. */
	getModifiedAt: (key: string) => Promise<Date | undefined>;
	/** Returns the size in bytes, after the content is synced to disk. */
	writeFile: (key: string, content: Readable) => Promise<number>;
	/** Resolves after the new directory entries are synced to disk. */
	moveFile: (sourceKey: string, targetKey: string) => Promise<void>;
	/** Ignores a key that has no file. */
	removeFiles: (keys: string[]) => Promise<void>;
	removeUserFiles: (userId: string) => Promise<void>;
	/** Omits directories that the server did not create, such as lost+found. */
	listPrefixes: () => Promise<string[]>;
	listKeys: (prefix: string) => Promise<string[]>;
};

export function createTemporaryKey(): string {
	return `${TEMPORARY_PREFIX}/${randomUUID()}`;
}

export function createRemoteKey(userId: string, extension: string): string {
	return `${userId}/${randomUUID()}.${extension}`;
}

export function createMediaStorage(rootDirectory: string): MediaStorage {
	const getPath = (key: string): string => path.join(rootDirectory, key);

	return {
		getPath,
		hasFile: (key) => existsSync(getPath(key)),
		async getModifiedAt(key) {
			return (await stat(getPath(key)).catch(ignoreMissingPath))?.mtime;
		},
		async initialize() {
			await mkdir(getPath(TEMPORARY_PREFIX), { recursive: true });
		},
		async writeFile(key, content) {
			const file = createWriteStream(getPath(key), { flags: "wx", flush: true });
			await pipeline(content, file);
			return file.bytesWritten;
		},
		async moveFile(sourceKey, targetKey) {
			const targetDirectory = path.dirname(getPath(targetKey));
			await mkdir(targetDirectory, { recursive: true });
			await rename(getPath(sourceKey), getPath(targetKey));
			await Promise.all([targetDirectory, rootDirectory].map(syncDirectory));
		},
		async removeFiles(keys) {
			await Promise.all(keys.map((key) => rm(getPath(key), { force: true })));
		},
		async removeUserFiles(userId) {
			await rm(getPath(userId), { recursive: true, force: true });
		},
		async listPrefixes() {
			const names = await readdir(rootDirectory);
			return names.filter((name) => name === TEMPORARY_PREFIX || idSchema.safeParse(name).success);
		},
		async listKeys(prefix) {
			const names = (await readdir(getPath(prefix)).catch(ignoreMissingPath)) ?? [];
			return names.map((name) => `${prefix}/${name}`);
		},
	};
}

/** A concurrent request can move or remove a path after it was listed. */
function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
	if (error.code !== "ENOENT") {
		throw error;
	}
}

async function syncDirectory(directory: string): Promise<void> {
	const handle = await open(directory);
	try {
		await handle.sync();
	} finally {
		await handle.close();
	}
}
