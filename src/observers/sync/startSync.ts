import debounce from "lodash/debounce";
import throttle from "lodash/throttle";
import { createStore, type StoreApi } from "zustand/vanilla";
import { ApiError, type FailureKind, getFailureKind } from "@/services/api/ApiError";
import type { Services } from "@/services/services";
import { selectHasQueuedChanges, selectHasQueuedEdits } from "@/store/selectors/syncSelectors";
import { createRetryingTask } from "@/utils/createRetryingTask";
import type { SyncContext } from "./syncContext";
import { synchronizeRecords } from "./synchronizeRecords";

/** Lets a burst of edits, such as typing a note, become one request. */
const PUSH_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 5 * 60_000;
const EDITABLE_KEYS = ["user", "hobbies", "timeOff", "sessions"] as const;

type SyncStatus = "idle" | "syncing" | "failed";

/** `failureKind` describes the last finished attempt, and is null if that succeeded. */
type SyncState = { status: SyncStatus; failureKind: FailureKind | null };

export type SyncController = StoreApi<SyncState> & {
	syncNow: () => Promise<void>;
	stop: () => void;
};

/** Syncs now, after each change, on foreground, on reconnect and periodically. */
export function startSync(
	context: SyncContext,
	services: Pick<Services, "lifecycle" | "subscribeToReconnect" | "reportError">,
): SyncController {
	const statusStore = createStore<SyncState>(() => ({ status: "idle", failureKind: null }));

	const task = createRetryingTask(
		async () => {
			statusStore.setState({ status: "syncing" });
			await synchronizeRecords(context);
			statusStore.setState({ status: "idle", failureKind: null });
		},
		(error) => {
			statusStore.setState({ status: "failed", failureKind: getFailureKind(error) });
			if (!(error instanceof ApiError)) {
				services.reportError(error);
			}
		},
	);

	const pushAfterEdits = debounce(() => task.scheduleRun(0), PUSH_DELAY_MS);
	// Each finished upload queues a media record. That must not postpone a push.
	const pushAfterUploads = throttle(() => task.scheduleRun(0), PUSH_DELAY_MS, { leading: false });
	const pollInterval = setInterval(task.runNow, POLL_INTERVAL_MS);
	const subscriptions = [
		services.lifecycle.subscribeToForeground(task.runNow),
		services.subscribeToReconnect(task.runNow),
		context.store.subscribe((state, previous) => {
			const isEdited = EDITABLE_KEYS.some((key) => state[key] !== previous[key]);
			if (isEdited && selectHasQueuedEdits(state)) {
				pushAfterEdits();
			} else if (selectHasQueuedChanges(state) && !selectHasQueuedEdits(state)) {
				pushAfterUploads();
			}
		}),
	];
	void task.runNow();

	return {
		...statusStore,
		syncNow: task.runNow,
		stop() {
			task.stop();
			pushAfterEdits.cancel();
			pushAfterUploads.cancel();
			clearInterval(pollInterval);
			subscriptions.forEach((unsubscribe) => unsubscribe());
		},
	};
}
