import pLimit from "p-limit";
import { buildMediaPath, buildThumbnailPath } from "@/domain/media/mediaPaths";
import { UnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { ApiError } from "@/services/api/ApiError";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { updateFileState } from "@/store/actions/mediaActions";
import { selectMedia } from "@/store/selectors/mediaSelectors";
import type { StoredMedia } from "@/store/storedRecords";
import type { MediaContext } from "./mediaContext";
import { runTransfer } from "./runTransfer";
import { sanitizeLegacyVideo } from "./sanitizeLegacyVideos";

const MAX_THUMBNAIL_DOWNLOAD_COUNT = 3;

/** Each function resolves to a local URI, and downloads the file first if this phone lacks it. */
export type MediaLoader = {
	loadFile: (mediaId: string) => Promise<string>;
	/** For a file that leaves the app. Rejects with UnsupportedVideoError if it can hold a location. */
	loadFileForExport: (mediaId: string) => Promise<string>;
	loadThumbnail: (mediaId: string) => Promise<string>;
};

class MediaUnavailableError extends Error {
	constructor(mediaId: string) {
		super(`media ${mediaId} was deleted, or its user has signed out`);
	}
}

/** A load is expected to fail when offline, after a deletion and for a corrupt file. */
export function isExpectedLoadError(error: unknown): boolean {
	return (
		error instanceof ApiError ||
		error instanceof MediaUnavailableError ||
		error instanceof UnreadableMediaError
	);
}

export function createMediaLoader(
	{ store, services, sendAuthorized }: MediaContext,
	signal: AbortSignal,
): MediaLoader {
	const { files, api } = services;
	const userId = store.getState().user.id;
	const activeDownloads = new Map<string, Promise<string>>();
	// The limit leaves connections free for the file that the user opens.
	const enqueueThumbnailDownload = pLimit(MAX_THUMBNAIL_DOWNLOAD_COUNT);
	// Decoding a photo takes tens of megabytes, so thumbnails are created one at a time.
	const enqueueThumbnail = pLimit(1);

	function findMedia(mediaId: string): StoredMedia | undefined {
		return signal.aborted ? undefined : selectMedia(store.getState(), mediaId);
	}

	function getMedia(mediaId: string): StoredMedia {
		const media = findMedia(mediaId);
		if (!media) {
			throw new MediaUnavailableError(mediaId);
		}
		return media;
	}

	async function downloadFile(media: StoredMedia): Promise<string> {
		const url = `${api.baseUrl}/media/${media.id}/file`;
		const path = buildMediaPath(userId, media, media.remoteKey ?? "");
		await sendAuthorized((token) =>
			runTransfer(signal, (control) =>
				files.downloadFile({ url, headers: getAuthorizationHeaders(token), path, ...control }),
			),
		);
		if (media.kind === "video") {
			await sanitizeLegacyVideo(services, path);
		}
		updateFileState(store, media.id, { localPath: path });
		return path;
	}

	function findLocalPath({ localPath }: StoredMedia): string | null {
		return localPath !== null && files.hasFile(localPath) ? localPath : null;
	}

	async function loadPath(mediaId: string): Promise<string> {
		const media = getMedia(mediaId);
		const localPath = findLocalPath(media);
		if (localPath !== null) {
			return localPath;
		}
		const download =
			activeDownloads.get(mediaId) ??
			downloadFile(media).finally(() => activeDownloads.delete(mediaId));
		activeDownloads.set(mediaId, download);
		return download;
	}

	async function loadFile(mediaId: string): Promise<string> {
		return files.getUri(await loadPath(mediaId));
	}

	async function loadFileForExport(mediaId: string): Promise<string> {
		const path = await loadPath(mediaId);
		if (getMedia(mediaId).kind === "video") {
			await services.sanitizeStoredVideo(path);
		}
		return files.getUri(path);
	}

	async function storeThumbnail(mediaId: string, sourceUri: string, path: string): Promise<void> {
		// An earlier task in the queue can have stored it.
		if (files.hasFile(path)) {
			return;
		}
		const thumbnailUri = await services.createThumbnail(sourceUri, getMedia(mediaId).kind);
		if (!findMedia(mediaId)) {
			files.deleteTemporaryFile(thumbnailUri);
			throw new MediaUnavailableError(mediaId);
		}
		await files.importFile(thumbnailUri, path);
	}

	async function loadThumbnail(mediaId: string): Promise<string> {
		const path = buildThumbnailPath(userId, mediaId);
		if (!files.hasFile(path)) {
			const sourcePath =
				findLocalPath(getMedia(mediaId)) ??
				(await enqueueThumbnailDownload(() => loadPath(mediaId)));
			await enqueueThumbnail(() => storeThumbnail(mediaId, files.getUri(sourcePath), path));
		}
		return files.getUri(path);
	}

	return { loadFile, loadFileForExport, loadThumbnail };
}
