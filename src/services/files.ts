export type TransferControl = {
	signal: AbortSignal;
	/** Called whenever bytes have been sent or received. */
	onProgress: () => void;
};
export type TransferRequest = TransferControl & {
	url: string;
	headers: Record<string, string>;
	path: string;
};
export type UploadRequest = TransferRequest & { fields: Record<string, string> };
export type UploadResult = { status: number; headers: Record<string, string>; body: string };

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
	/** Deletes the cached copies of captured, picked, uploaded, shared and exported files. */
	clearTemporaryFiles: () => void;
	/** Streams a file as the multipart part `file`. Resolves for any HTTP status. */
	uploadFile: (request: UploadRequest) => Promise<UploadResult>;
	/** A file appears at `path` only when it is complete. */
	downloadFile: (request: TransferRequest) => Promise<void>;
};
