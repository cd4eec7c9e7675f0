import type { FileService } from "@/services/files";

type Options = {
	/** The stored files by path. */
	blobs: Map<string, Blob>;
	readTemporaryFile: (uri: string) => Promise<Blob>;
	getUri: FileService["getUri"];
};

/** Holds files as blobs, and transfers them with fetch, which reports no progress. */
export function createFakeFiles({ blobs, readTemporaryFile, getUri }: Options): FileService {
	const listPaths = (directoryPath: string): string[] =>
		[...blobs.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

	return {
		getUri,
		getSizeBytes: async (uri) => (await readTemporaryFile(uri)).size,
		hasFile: (path) => blobs.has(path),
		listFilePaths: (directoryPath) =>
			listPaths(directoryPath).filter((path) => path.lastIndexOf("/") === directoryPath.length),
		importFile: async (sourceUri, path) => void blobs.set(path, await readTemporaryFile(sourceUri)),
		deleteFile: (path) => void blobs.delete(path),
		deleteDirectory: (directoryPath) =>
			listPaths(directoryPath).forEach((path) => blobs.delete(path)),
		deleteTemporaryFile: () => {},
		clearTemporaryFiles: () => {},
		async uploadFile({ url, headers, path, fields, signal }) {
			const body = new FormData();
			Object.entries(fields).forEach(([name, value]) => body.append(name, value));
			body.append("file", blobs.get(path) ?? new Blob());
			const response = await fetch(url, { method: "POST", headers, body, signal });
			return {
				status: response.status,
				headers: Object.fromEntries(response.headers),
				body: await response.text(),
			};
		},
		async downloadFile({ url, headers, path, signal }) {
			const response = await fetch(url, { headers, signal });
			if (!response.ok) {
				throw new Error(`GET ${url} returned status ${response.status}`);
			}
			blobs.set(path, await response.blob());
		},
	};
}
