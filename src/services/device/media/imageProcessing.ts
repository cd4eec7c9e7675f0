import type { MediaKind } from "@whittle/contract/records";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoThumbnail } from "expo-video";
import { type Filter, FILTERS } from "@/domain/media/filters";
import { bakeFilter } from "./bakeFilter";

const MAX_PHOTO_SIZE_PX = 2560;
const MAX_THUMBNAIL_SIZE_PX = 480;
const JPEG_COMPRESSION = 0.9;

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	const resizedUri = await saveResizedJpeg(uri, MAX_PHOTO_SIZE_PX);
	if (filter === FILTERS.original) {
		return resizedUri;
	}
	try {
		const bakedFile = new File(Paths.cache, `${randomUUID()}.jpg`);
		bakedFile.write(bakeFilter(await new File(resizedUri).bytes(), filter));
		return bakedFile.uri;
	} catch {
		// A photo without its filter is better than no photo.
		return resizedUri;
	}
}

export async function createThumbnail(uri: string, kind: MediaKind): Promise<string> {
	if (kind === "photo") {
		return saveResizedJpeg(uri, MAX_THUMBNAIL_SIZE_PX);
	}
	const player = createVideoPlayer(null);
	try {
		await player.replaceAsync(uri);
		const [frame] = await player.generateThumbnailsAsync([0]);
		if (!frame) {
			throw new Error(`the video at ${uri} has no frame at 0 s`);
		}
		return await saveResizedJpeg(frame, MAX_THUMBNAIL_SIZE_PX);
	} finally {
		player.release();
	}
}

/** Encoding again also converts HEIC, applies the orientation and drops the location. */
async function saveResizedJpeg(
	source: string | VideoThumbnail,
	maxSizePx: number,
): Promise<string> {
	const context = ImageManipulator.manipulate(source);
	const original = await context.renderAsync();
	const scale = Math.min(1, maxSizePx / Math.max(original.width, original.height));
	const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
	const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_COMPRESSION });
	[resized, original, context].forEach((resource) => resource.release());
	return uri;
}
