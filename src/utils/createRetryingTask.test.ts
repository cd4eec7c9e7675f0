import { createRetryingTask, getBackoffMs } from "./createRetryingTask";

beforeEach(() => jest.useFakeTimers());

test.each([
	[1, 2000],
	[4, 16_000],
	[5000, 300_000],
])(
	"the backoff after %i failures is from half of %i ms to all of it",
	(failureCount, maximumMs) => {
		const backoffMs = getBackoffMs(failureCount);

		expect(backoffMs).toBeGreaterThanOrEqual(maximumMs / 2);
		expect(backoffMs).toBeLessThanOrEqual(maximumMs);
	},
);

test("a failing task is repeated until it succeeds", async () => {
	const task = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

	await createRetryingTask(task, jest.fn()).runNow();
	await jest.runAllTimersAsync();

	expect(task).toHaveBeenCalledTimes(3);
});

test("calls during a run share one following run", async () => {
	const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
	const { runNow } = createRetryingTask(task, jest.fn());
	runNow();
	await jest.advanceTimersByTimeAsync(50);

	runNow();
	runNow();
	await jest.runAllTimersAsync();

	expect(task).toHaveBeenCalledTimes(2);
});

test("scheduling a run does not postpone a pending retry", async () => {
	const task = jest.fn().mockRejectedValueOnce(new Error());
	const { runNow, scheduleRun } = createRetryingTask(task, jest.fn());
	await runNow();

	scheduleRun(60_000);
	await jest.advanceTimersByTimeAsync(2000);

	expect(task).toHaveBeenCalledTimes(2);
});

test("a stopped task is not retried", async () => {
	const task = jest.fn().mockRejectedValue(new Error());
	const { runNow, stop } = createRetryingTask(task, jest.fn());
	await runNow();

	stop();
	await jest.runAllTimersAsync();

	expect(task).toHaveBeenCalledTimes(1);
});

test("passes each rejection to onError", async () => {
	const error = new TypeError("undefined is not a function");
	const onError = jest.fn();

	await createRetryingTask(() => Promise.reject(error), onError).runNow();

	expect(onError).toHaveBeenCalledWith(error);
});
