export type TransferRequest = {
	url: string;
	headers: Record<string, string>;
	path: string;
	signal: AbortSignal;
};
export type UploadRequest = TransferRequest & { fields: Record<string, string> };
export type UploadResult = { status: number; body: string };

/** Each `path` is relative to the documents directory. */
export type FileService = {
	getUri: (path: string) => string;
	getSizeBytes: (uri: string) => Promise<number>;
	hasFile: (path: string) => boolean;
	/** Lists the files directly in a directory, which need not exist. */
	listFilePaths: (directoryPath: string) => string[];
	/** Moves a temporary file to `path`. */
	importFile: (sourceUri: string, path: string) => Promise<void>;
	deleteFile: (path: string) => void;
	deleteDirectory: (directoryPath: string) => void;
	/** Ignores a `uri` outside the app's cache, which can be the user's own library file. */
	deleteTemporaryFile: (uri: string) => void;
	/** Deletes whatever captures, picks, uploads and exports have left in the cache. */
	clearTemporaryFiles: () => void;
	/** Streams a file as the multipart part `file`. Resolves for any HTTP status. */
	uploadFile: (request: UploadRequest) => Promise<UploadResult>;
	/** A file appears at `path` only when it is complete. */
	downloadFile: (request: TransferRequest) => Promise<void>;
};
