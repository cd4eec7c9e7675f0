import type { MediaKind } from "@whittle/contract/records";
import { randomUUID } from "expo-crypto";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";
import { type Filter, FILTERS } from "@/domain/media/filters";
import {
	throwUnreadableMediaError,
	UnreadableMediaError,
} from "@/domain/media/UnreadableMediaError";
import { reportError } from "../reportError";
import { applyFilter } from "./applyFilter";
import { getTemporaryFile } from "./fileService";

const MAX_PHOTO_SIZE_PX = 2560;
const MAX_THUMBNAIL_SIZE_PX = 960;
const JPEG_COMPRESSION = 0.9;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const FRAME_POLL_INTERVAL_MS = 50;
const FRAME_TIMEOUT_MS = 5000;

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	// Android's JPEG encoder makes transparent pixels black. So a source that can have any stays a
	// PNG until applyFilter has drawn it on white.
	const format = isJpegFile(new File(uri)) ? SaveFormat.JPEG : SaveFormat.PNG;
	const resizedFile = new File(await saveResizedImage(uri, MAX_PHOTO_SIZE_PX, format));
	if (format === SaveFormat.JPEG && filter === FILTERS.original) {
		return resizedFile.uri;
	}
	try {
		const filteredFile = getTemporaryFile(`${randomUUID()}.jpg`);
		filteredFile.write(applyFilter(await resizedFile.bytes(), filter));
		resizedFile.delete();
		return filteredFile.uri;
	} catch (error) {
		// The unfiltered photo is kept, so that the capture is not lost.
		reportError(error);
		return resizedFile.uri;
	}
}

export async function createThumbnail(uri: string, kind: MediaKind): Promise<string> {
	if (kind === "photo") {
		return saveResizedImage(uri, MAX_THUMBNAIL_SIZE_PX, SaveFormat.JPEG);
	}
	const player = createVideoPlayer(uri);
	try {
		const frame = await readFirstFrame(player);
		return await saveResizedImage(frame, MAX_THUMBNAIL_SIZE_PX, SaveFormat.JPEG);
	} finally {
		player.release();
	}
}

function isJpegFile(file: File): boolean {
	const handle = file.open(FileMode.ReadOnly);
	try {
		const bytes = handle.readBytes(JPEG_SIGNATURE.length);
		return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
	} finally {
		handle.close();
	}
}

/** On iOS the player returns no frames until it has loaded its source. */
async function readFirstFrame(player: VideoPlayer): Promise<VideoThumbnail> {
	for (let elapsedMs = 0; elapsedMs < FRAME_TIMEOUT_MS; elapsedMs += FRAME_POLL_INTERVAL_MS) {
		const [frame] = await player.generateThumbnailsAsync([0]).catch(throwUnreadableMediaError);
		if (frame) {
			return frame;
		}
		await new Promise((resolve) => setTimeout(resolve, FRAME_POLL_INTERVAL_MS));
	}
	throw new UnreadableMediaError(`player returned no frame within ${FRAME_TIMEOUT_MS} ms`);
}

/** Encoding again also converts HEIC, applies the orientation and drops the location. */
async function saveResizedImage(
	source: string | VideoThumbnail,
	maxSizePx: number,
	format: SaveFormat,
): Promise<string> {
	const context = ImageManipulator.manipulate(source);
	const original = await context.renderAsync().catch(throwUnreadableMediaError);
	const scale = Math.min(1, maxSizePx / Math.max(original.width, original.height));
	const size = {
		width: Math.ceil(original.width * scale),
		height: Math.ceil(original.height * scale),
	};
	const resized = await context.resize(size).renderAsync();
	const { uri } = await resized.saveAsync({ format, compress: JPEG_COMPRESSION });
	[resized, original, context].forEach((resource) => resource.release());
	return uri;
}
