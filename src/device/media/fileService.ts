import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import type { FileService } from "@/services/files";
import { getTemporaryFile, isTemporaryUri, TEMPORARY_DIRECTORY_NAMES } from "./temporaryFiles";

function getFile(path: string): File {
	return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
	if (entry.exists) {
		entry.delete();
	}
}

async function importFile(sourceUri: string, path: string): Promise<void> {
	const destination = getFile(path);
	destination.parentDirectory.create({ intermediates: true, idempotent: true });
	await new File(sourceUri).move(destination, { overwrite: true });
}

export const fileService: FileService = {
	getUri: (path) => getFile(path).uri,
	getSizeBytes: async (uri) => new File(uri).size,
	hasFile: (path) => getFile(path).exists,
	listFilePaths(directoryPath) {
		const directory = new Directory(Paths.document, directoryPath);
		const entries = directory.exists ? directory.list() : [];
		return entries
			.filter((entry) => entry instanceof File)
			.map(({ name }) => `${directoryPath}/${name}`);
	},
	importFile,
	deleteFile: (path) => deleteIfPresent(getFile(path)),
	deleteDirectory: (directoryPath) => deleteIfPresent(new Directory(Paths.document, directoryPath)),
	deleteTemporaryFile(uri) {
		if (isTemporaryUri(uri)) {
			deleteIfPresent(new File(uri));
		}
	},
	clearTemporaryFiles: () =>
		TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
	// axios would buffer the whole file in memory on iOS.
	uploadFile: ({ url, headers, path, fields, signal, onProgress }) =>
		getFile(path).upload(url, {
			uploadType: UploadType.MULTIPART,
			fieldName: "file",
			parameters: fields,
			headers,
			signal,
			onProgress,
		}),
	async downloadFile({ url, headers, path, signal, onProgress }) {
		const temporaryFile = getTemporaryFile(randomUUID());
		try {
			await File.downloadFileAsync(url, temporaryFile, { headers, signal, onProgress });
			await importFile(temporaryFile.uri, path);
		} finally {
			deleteIfPresent(temporaryFile);
		}
	},
};
