import { MAX_MEDIA_FILE_BYTES } from "@whittle/contract/limits";
import attempt from "lodash/attempt";
import { type FilterId, getFilter } from "@/domain/media/filters";
import { buildMediaPath } from "@/domain/media/mediaPaths";
import type { Capture } from "@/services/media";
import { addMedia } from "@/store/actions/mediaActions";
import type { MediaContext } from "./mediaContext";

export type Attachment = { sessionId: string; capture: Capture; filterId?: FilterId };

export class FileTooLargeError extends RangeError {}

type Context = Omit<MediaContext, "sendAuthorized">;

/** Attaches a capture to its session, and deletes its temporary file whether or not that works. */
export async function attachCapture(context: Context, attachment: Attachment): Promise<void> {
	try {
		await storeCapture(context, attachment);
	} finally {
		// A photo's source holds its location. A failure to delete it does not undo the attachment.
		attempt(() => context.services.files.deleteTemporaryFile(attachment.capture.uri));
	}
}

/** Moves the file into the documents directory, and only then writes its record. */
async function storeCapture(
	{ store, services }: Context,
	{ sessionId, capture, filterId = "original" }: Attachment,
): Promise<void> {
	const { kind, durationSec } = capture;
	const uri =
		kind === "photo" ? await services.processPhoto(capture.uri, getFilter(filterId)) : capture.uri;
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
