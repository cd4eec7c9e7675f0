import { MAX_MEDIA_FILE_BYTES } from "@whittle/contract/limits";
import { type FilterId, getFilter } from "@/domain/media/filters";
import { buildMediaPath } from "@/domain/media/mediaPaths";
import type { Capture } from "@/services/media";
import { addMedia } from "@/store/actions/mediaActions";
import type { MediaContext } from "./mediaContext";

export type Attachment = { sessionId: string; capture: Capture; filterId?: FilterId };

export class FileTooLargeError extends RangeError {}

/** Moves a capture into the documents directory, and only then writes its record. */
export async function attachCapture(
	{ store, services }: Omit<MediaContext, "sendAuthorized">,
	{ sessionId, capture, filterId = "original" }: Attachment,
): Promise<void> {
	const { kind, durationSec } = capture;
	const uri =
		kind === "photo" ? await services.processPhoto(capture.uri, getFilter(filterId)) : capture.uri;
	const sizeBytes = await services.files.getSizeBytes(uri);
	if (sizeBytes > MAX_MEDIA_FILE_BYTES) {
		services.files.deleteTemporaryFile(uri);
		throw new FileTooLargeError(
			`sizeBytes must be at most ${MAX_MEDIA_FILE_BYTES}, received ${sizeBytes}`,
		);
	}

	const identity = { id: store.createId(), sessionId, kind };
	const localPath = buildMediaPath(store.getState().user.id, identity, uri);
	await services.files.importFile(uri, localPath);
	addMedia(store, {
		...identity,
		localPath,
		durationSec: durationSec === null ? null : Math.round(durationSec),
		filterId: kind === "video" && filterId !== "original" ? filterId : null,
	});
	// A photo's full-size source, with its location data, is still in the cache.
	services.files.deleteTemporaryFile(capture.uri);
}
