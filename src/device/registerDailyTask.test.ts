import { InjectedError } from "@dev/fakes/InjectedError";
import { backgroundTaskModule, executeTask, registeredTasks } from "@dev/testing/fakeTaskModules";
import { reportError, takeReportedErrors } from "@dev/testing/reportedErrors";
import { registerDailyTask } from "./registerDailyTask";

const TASK_NAME = "whittle-daily";
const NATIVE_RESULTS = { success: 1, failed: 2 };
const error = new InjectedError("native error");

async function registerTask(runTask = async () => {}) {
	jest.useFakeTimers();
	registerDailyTask(runTask, reportError);
	await jest.advanceTimersByTimeAsync(0);
}

test("registers one task with a minimum interval of 12 hours", async () => {
	await registerTask();

	expect([...registeredTasks]).toEqual([[TASK_NAME, { minimumInterval: 720 }]]);
});

test("reports a failed registration", async () => {
	backgroundTaskModule.registerTaskAsync.mockRejectedValueOnce(error);

	await registerTask();

	expect(takeReportedErrors()).toEqual([error]);
});

test("returns success to the system only after runTask has resolved", async () => {
	await registerTask(() => new Promise((resolve) => setTimeout(resolve, 1000)));
	const startTimeMs = Date.now();

	const outcome = executeTask(TASK_NAME).then((result) => ({
		result,
		elapsedMs: Date.now() - startTimeMs,
	}));
	await jest.runAllTimersAsync();

	expect(await outcome).toEqual({ result: NATIVE_RESULTS.success, elapsedMs: 1000 });
});

test("returns failure to the system when runTask rejects", async () => {
	await registerTask(() => Promise.reject(error));

	expect(await executeTask(TASK_NAME)).toBe(NATIVE_RESULTS.failed);
});

test("reports the error with which runTask rejects", async () => {
	await registerTask(() => Promise.reject(error));

	await executeTask(TASK_NAME);

	expect(takeReportedErrors()).toEqual([error]);
});
