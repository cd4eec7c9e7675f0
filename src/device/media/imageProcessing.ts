import type { MediaKind } from "@whittle/contract/records";
import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";
import { type Filter, FILTERS } from "@/domain/media/filters";
import { applyFilter } from "./applyFilter";
import { getTemporaryFile } from "./fileService";

const MAX_PHOTO_SIZE_PX = 2560;
const MAX_THUMBNAIL_SIZE_PX = 480;
const JPEG_COMPRESSION = 0.9;
const FRAME_POLL_INTERVAL_MS = 50;
const FRAME_TIMEOUT_MS = 5000;

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	const resizedUri = await saveResizedJpeg(uri, MAX_PHOTO_SIZE_PX);
	if (filter === FILTERS.original) {
		return resizedUri;
	}
	try {
		const filteredFile = getTemporaryFile(`${randomUUID()}.jpg`);
		const resizedFile = new File(resizedUri);
		filteredFile.write(applyFilter(await resizedFile.bytes(), filter));
		resizedFile.delete();
		return filteredFile.uri;
	} catch {
		// A photo without its filter is better than no photo.
		return resizedUri;
	}
}

export async function createThumbnail(uri: string, kind: MediaKind): Promise<string> {
	if (kind === "photo") {
		return saveResizedJpeg(uri, MAX_THUMBNAIL_SIZE_PX);
	}
	const player = createVideoPlayer(uri);
	try {
		return await saveResizedJpeg(await readFirstFrame(player), MAX_THUMBNAIL_SIZE_PX);
	} finally {
		player.release();
	}
}

/** On iOS the player returns no frames until it has loaded its source. */
async function readFirstFrame(player: VideoPlayer): Promise<VideoThumbnail> {
	for (let elapsedMs = 0; elapsedMs < FRAME_TIMEOUT_MS; elapsedMs += FRAME_POLL_INTERVAL_MS) {
		const [frame] = await player.generateThumbnailsAsync([0]);
		if (frame) {
			return frame;
		}
		await new Promise((resolve) => setTimeout(resolve, FRAME_POLL_INTERVAL_MS));
	}
	throw new Error(`player returned no frame within ${FRAME_TIMEOUT_MS} ms`);
}

/** Encoding again also converts HEIC, applies the orientation and drops the location. */
async function saveResizedJpeg(
	source: string | VideoThumbnail,
	maxSizePx: number,
): Promise<string> {
	const context = ImageManipulator.manipulate(source);
	const original = await context.renderAsync();
	const scale = Math.min(1, maxSizePx / Math.max(original.width, original.height));
	const size = {
		width: Math.ceil(original.width * scale),
		height: Math.ceil(original.height * scale),
	};
	const resized = await context.resize(size).renderAsync();
	const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_COMPRESSION });
	[resized, original, context].forEach((resource) => resource.release());
	return uri;
}
