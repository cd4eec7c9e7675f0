import { createStore, type StoreApi } from "zustand/vanilla";
import { type FailureKind, getFailureKind } from "@/services/api/ApiError";
import { createRetryingTask } from "@/utils/createRetryingTask";
import { createMediaLoader, type MediaLoader } from "./createMediaLoader";
import {
	deleteObsoleteFiles,
	deleteStaleTemporaryFiles,
	recoverUnrecordedFiles,
} from "./fileMaintenance";
import type { MediaContext } from "./mediaContext";
import { uploadQueuedMedia } from "./uploadMedia";

/** Lets a burst of store changes, such as typing a note, read the upload queue once. */
const QUEUE_CHECK_DELAY_MS = 500;
/** Listing the media directory is synchronous, so it waits until Home is shown. */
const RECOVERY_DELAY_MS = 1000;

/** `failureKind` is set from a failed upload until a pass over the queue has no failure. */
type UploadStatus = { failureKind: FailureKind | null };

export type MediaTransfer = StoreApi<UploadStatus> &
	MediaLoader & { uploadNow: () => Promise<void>; stop: () => void };

/** Synchronizes the media files with their records. Uploads never delay the sync of records. */
export function startMediaTransfer(context: MediaContext): MediaTransfer {
	const { store, services } = context;
	const statusStore = createStore<UploadStatus>(() => ({ failureKind: null }));
	const downloadController = new AbortController();

	function setFailureKind(error: unknown): void {
		statusStore.setState({ failureKind: getFailureKind(error) });
	}

	const recoveryTask = createRetryingTask(
		async () => recoverUnrecordedFiles(store, services.files),
		services.reportError,
	);
	const deletionTask = createRetryingTask(
		() => deleteObsoleteFiles(store, services.files),
		services.reportError,
	);
	const uploadTask = createRetryingTask(
		async (signal) => {
			await uploadQueuedMedia(context, signal, setFailureKind);
			statusStore.setState({ failureKind: null });
		},
		(error) => {
			if (getFailureKind(error) === "unexpected") {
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
				uploadTask.scheduleRun(0);
			} else {
				// Other changes can queue a file too, such as the server's acknowledgement of its session.
				uploadTask.scheduleRun(QUEUE_CHECK_DELAY_MS);
			}
		}),
	];
	deleteStaleTemporaryFiles(services);
	recoveryTask.scheduleRun(RECOVERY_DELAY_MS);
	void deletionTask.runNow();
	void uploadTask.runNow();

	return {
		...statusStore,
		...createMediaLoader(context, downloadController.signal),
		uploadNow: uploadTask.runNow,
		stop() {
			tasks.forEach((task) => void task.stop());
			downloadController.abort();
			subscriptions.forEach((unsubscribe) => unsubscribe());
		},
	};
}
