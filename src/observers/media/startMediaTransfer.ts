import { ApiError } from "@/services/api/ApiError";
import { selectUploadQueue } from "@/store/selectors/syncSelectors";
import { createRetryingTask } from "@/utils/createRetryingTask";
import { createMediaLoader, type MediaLoader } from "./createMediaLoader";
import { deleteObsoleteFiles, recoverUnrecordedFiles } from "./fileMaintenance";
import type { MediaContext } from "./mediaContext";
import { uploadQueuedMedia } from "./uploadMedia";

export type MediaTransfer = MediaLoader & { uploadNow: () => Promise<void>; stop: () => void };

/** Synchronizes the media files with their records. Uploads never delay the sync of records. */
export function startMediaTransfer(context: MediaContext): MediaTransfer {
	const { store, services } = context;
	const downloadController = new AbortController();
	const recoveryTask = createRetryingTask(
		async () => recoverUnrecordedFiles(store, services.files),
		services.reportError,
	);
	const deletionTask = createRetryingTask(
		() => deleteObsoleteFiles(store, services.files),
		services.reportError,
	);
	const uploadTask = createRetryingTask(
		(signal) => uploadQueuedMedia(context, signal),
		(error) => {
			if (!(error instanceof ApiError)) {
				services.reportError(error);
			}
		},
	);
	const tasks = [recoveryTask, deletionTask, uploadTask];

	const subscriptions = [
		services.lifecycle.subscribeToForeground(uploadTask.runNow),
		services.subscribeToReconnect(uploadTask.runNow),
		store.subscribe((state, previous) => {
			if (state.media !== previous.media) {
				void deletionTask.runNow();
			}
			if (selectUploadQueue(state).length > 0) {
				uploadTask.scheduleRun(0);
			}
		}),
	];
	tasks.forEach((task) => task.runNow());

	return {
		...createMediaLoader(context, downloadController.signal),
		uploadNow: uploadTask.runNow,
		stop() {
			tasks.forEach((task) => task.stop());
			downloadController.abort();
			subscriptions.forEach((unsubscribe) => unsubscribe());
		},
	};
}
