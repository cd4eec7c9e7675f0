import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { ReportError } from "@/services/system";

const TASK_NAME = "whittle-daily";

/** The system treats the interval as a minimum, so half a day gives about one run a day. */
const MINIMUM_INTERVAL_MIN = 12 * 60;

/** Must be called at module scope of the entry file, because a background launch renders nothing. */
export function registerDailyTask(runTask: () => Promise<void>, reportError: ReportError): void {
	defineTask(TASK_NAME, async () => {
		try {
			await runTask();
			return BackgroundTaskResult.Success;
		} catch (error) {
			reportError(error);
			return BackgroundTaskResult.Failed;
		}
	});
	registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(reportError);
}
