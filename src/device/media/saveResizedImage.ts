import { ImageManipulator, type SaveFormat } from "expo-image-manipulator";
import type { VideoThumbnail } from "expo-video";
import { throwUnreadableMediaError } from "@/domain/media/UnreadableMediaError";

const JPEG_COMPRESSION = 0.9;

/** Encoding again also converts HEIC, applies the orientation and drops the location. */
export async function saveResizedImage(
	source: string | VideoThumbnail,
	maxSizePx: number,
	format: SaveFormat,
): Promise<string> {
	const context = ImageManipulator.manipulate(source);
	const original = await context.renderAsync().catch(throwUnreadableMediaError);
	const scale = Math.min(1, maxSizePx / Math.max(original.width, original.height));
	const size = {
		width: Math.min(maxSizePx, Math.ceil(original.width * scale)),
		height: Math.min(maxSizePx, Math.ceil(original.height * scale)),
	};
	const resized = await context.resize(size).renderAsync();
	const { uri } = await resized.saveAsync({ format, compress: JPEG_COMPRESSION });
	[resized, original, context].forEach((resource) => resource.release());
	return uri;
}
