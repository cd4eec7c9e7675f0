import pLimit from "p-limit";
import { buildMediaPath, buildThumbnailPath } from "@/domain/media/mediaPaths";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { updateFileState } from "@/store/actions/mediaActions";
import { selectMedia } from "@/store/selectors/mediaSelectors";
import type { StoredMedia } from "@/store/storedRecords";
import type { MediaContext } from "./mediaContext";

/** Each function resolves to a local URI, and downloads the file first if this phone lacks it. */
export type MediaLoader = {
	loadFile: (mediaId: string) => Promise<string>;
	loadThumbnail: (mediaId: string) => Promise<string>;
};

export function createMediaLoader(
	{ store, services, sendAuthorized }: MediaContext,
	signal: AbortSignal,
): MediaLoader {
	const { files, api } = services;
	const userId = store.getState().user.id;
	const activeDownloads = new Map<string, Promise<string>>();
	// Decoding a photo takes tens of megabytes, so thumbnails are made one at a time.
	const enqueueThumbnail = pLimit(1);

	function getMedia(mediaId: string): StoredMedia {
		const media = selectMedia(store.getState(), mediaId);
		if (!media || signal.aborted) {
			throw new RangeError(
				`mediaId must identify live media of the signed-in user, received ${mediaId}`,
			);
		}
		return media;
	}

	async function downloadFile(media: StoredMedia): Promise<string> {
		const url = `${api.baseUrl}/media/${media.id}/file`;
		const path = buildMediaPath(userId, media, media.remoteKey ?? "");
		await sendAuthorized((token) =>
			files.downloadFile({ url, headers: getAuthorizationHeaders(token), path, signal }),
		);
		updateFileState(store, media.id, { localPath: path });
		return files.getUri(path);
	}

	async function loadFile(mediaId: string): Promise<string> {
		const media = getMedia(mediaId);
		if (media.localPath !== null && files.hasFile(media.localPath)) {
			return files.getUri(media.localPath);
		}
		const download =
			activeDownloads.get(mediaId) ??
			downloadFile(media).finally(() => activeDownloads.delete(mediaId));
		activeDownloads.set(mediaId, download);
		return download;
	}

	async function loadThumbnail(mediaId: string): Promise<string> {
		const path = buildThumbnailPath(userId, mediaId);
		if (!files.hasFile(path)) {
			const uri = await loadFile(mediaId);
			await enqueueThumbnail(async () => {
				const thumbnailUri = await services.createThumbnail(uri, getMedia(mediaId).kind);
				// A deletion or a sign-out in the meantime must not leave a thumbnail behind.
				await files.importFile(thumbnailUri, buildThumbnailPath(userId, getMedia(mediaId).id));
			});
		}
		return files.getUri(path);
	}

	return { loadFile, loadThumbnail };
}
