import { MAX_MEDIA_FILE_BYTES } from "@whittle/contract/limits";
import { type FilterId, getFilter } from "@/domain/media/filters";
import { buildMediaPath } from "@/domain/media/mediaPaths";
import type { Capture } from "@/services/media";
import type { Services } from "@/services/services";
import { addMedia } from "@/store/actions/mediaActions";
import type { MediaContext } from "./mediaContext";

export type Attachment = { sessionId: string; capture: Capture; filterId?: FilterId };

export class FileTooLargeError extends RangeError {}

type Context = Omit<MediaContext, "sendAuthorized">;

/** Attaches a capture to its session. Its source, which can hold a location, is always deleted. */
export async function attachCapture(context: Context, attachment: Attachment): Promise<void> {
	try {
		await storeCapture(context, attachment);
	} finally {
		deleteSourceFile(context.services, attachment.capture);
	}
}

/** Moves the file into the documents directory, and only then writes its record. */
async function storeCapture(
	{ store, services }: Context,
	{ sessionId, capture, filterId = "original" }: Attachment,
): Promise<void> {
	const { kind, durationSec } = capture;
	const uri = await processCapture(services, capture, filterId);
	const sizeBytes = await services.files.getSizeBytes(uri);
	if (sizeBytes > MAX_MEDIA_FILE_BYTES) {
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
}

async function processCapture(
	services: Services,
	{ kind, uri, isCameraVideo }: Capture,
	filterId: FilterId,
): Promise<string> {
	switch (kind) {
		case "photo":
			return services.processPhoto(uri, getFilter(filterId));
		case "video":
			// A recording has no other copy, so a rejection would lose it.
			return isCameraVideo ? uri : services.processVideo(uri);
		case "audio":
			return uri;
	}
}

/** A failure does not undo the attachment. The next launch deletes the file. */
function deleteSourceFile({ files, reportError }: Services, { uri }: Capture): void {
	try {
		files.deleteTemporaryFile(uri);
	} catch (error) {
		reportError(error);
	}
}
