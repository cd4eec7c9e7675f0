import type { MediaKind } from "@whittle/contract/records";
import { SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";
import {
	throwUnreadableMediaError,
	UnreadableMediaError,
} from "@/domain/media/UnreadableMediaError";
import { saveResizedImage } from "./saveResizedImage";

const MAX_THUMBNAIL_SIZE_PX = 960;
const FRAME_POLL_INTERVAL_MS = 50;
const FRAME_TIMEOUT_MS = 5000;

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
