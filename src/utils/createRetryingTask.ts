import { createSerialTask } from "./createSerialTask";

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

export type RetryingTask = {
	/** Runs the task without delay, and resolves when that run has succeeded or failed. */
	runNow: () => Promise<void>;
	/** Runs the task once no call has come for `delayMs`. A pending backoff takes precedence. */
	scheduleRun: (delayMs: number) => void;
	/** Prevents further runs, and resolves when any run in progress has ended. */
	stop: () => Promise<void>;
};

/** Returns an exponential delay with a cap, randomly shortened by up to half. */
export function getBackoffMs(failureCount: number): number {
	const delayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
	return delayMs * (1 - Math.random() / 2);
}

/** Runs `task` serially. Each rejection is passed to `onError`, and retried with backoff. */
export function createRetryingTask(
	task: (signal: AbortSignal) => Promise<void>,
	onError: (error: unknown) => void,
): RetryingTask {
	const abortController = new AbortController();
	const { signal } = abortController;
	let timeout: ReturnType<typeof setTimeout> | undefined;
	let latestRun = Promise.resolve();
	let failureCount = 0;
	let isBackingOff = false;

	function setRunTimeout(delayMs: number): void {
		clearTimeout(timeout);
		if (!signal.aborted) {
			timeout = setTimeout(runNow, delayMs);
		}
	}

	const enqueueRun = createSerialTask(async () => {
		clearTimeout(timeout);
		isBackingOff = false;
		if (signal.aborted) {
			return;
		}
		try {
			await task(signal);
			failureCount = 0;
		} catch (error) {
			failureCount += 1;
			isBackingOff = true;
			setRunTimeout(getBackoffMs(failureCount));
			onError(error);
		}
	});

	function runNow(): Promise<void> {
		latestRun = enqueueRun();
		return latestRun;
	}

	return {
		runNow,
		scheduleRun(delayMs) {
			if (!isBackingOff) {
				setRunTimeout(delayMs);
			}
		},
		stop() {
			abortController.abort();
			clearTimeout(timeout);
			return latestRun;
		},
	};
}
