import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { getMediaDirectory, parseMediaPath } from "@/domain/media/mediaPaths";
import type { Services } from "@/services/services";
import { listStoredUserIds } from "@/store/persistence/storedUsers";

const IS_COMPLETE_KEY = "whittle/hasSanitizedVideos";

/**
 * Removes the location that versions up to 2.0.0 left in the videos of any account on this phone.
 * Once a run has completed without an error, a later call does nothing.
 */
export async function sanitizeLegacyVideos(services: Services): Promise<void> {
	const { storage, files } = services;
	if ((await storage.getItem(IS_COMPLETE_KEY)) !== null) {
		return;
	}
	const videoPaths = (await listStoredUserIds(storage))
		.flatMap((userId) => files.listFilePaths(getMediaDirectory(userId)))
		.filter((path) => parseMediaPath(path)?.kind === "video");

	const errors: unknown[] = [];
	for (const path of videoPaths) {
		// File access is synchronous, so this lets the app handle input between two files.
		await new Promise((resolve) => setTimeout(resolve));
		if (files.hasFile(path)) {
			await sanitizeLegacyVideo(services, path).catch((error) => errors.push(error));
		}
	}
	if (errors.length > 0) {
		throw errors[0];
	}
	await storage.setItem(IS_COMPLETE_KEY, "true");
}

/** Leaves an unsupported video as it is. It still plays, but is neither uploaded nor exported. */
export async function sanitizeLegacyVideo(services: Services, path: string): Promise<void> {
	try {
		await services.sanitizeStoredVideo(path);
	} catch (error) {
		if (!(error instanceof UnsupportedVideoError)) {
			throw error;
		}
	}
}
