import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "whittle-daily";

/** The system treats the interval as a minimum, so half a day gives about one run a day. */
const MINIMUM_INTERVAL_MIN = 12 * 60;

/** Must be called at module scope of the entry file, because a background launch renders nothing. */
export function registerDailyTask(runTask: () => Promise<void>): void {
	defineTask(TASK_NAME, () =>
		runTask().then(
			() => BackgroundTaskResult.Success,
			() => BackgroundTaskResult.Failed,
		),
	);
	void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
