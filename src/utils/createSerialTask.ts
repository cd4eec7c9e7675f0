import pLimit from "p-limit";

/**
 * Returns a function that runs `task` after any run in progress. Calls made during one run share
 * the run that follows it, so each caller's promise covers the state at the time of its call.
 */
export function createSerialTask<T>(task: () => Promise<T>): () => Promise<T> {
	const enqueueTask = pLimit(1);
	let queuedRun: Promise<T> | null = null;

	return () => {
		queuedRun ??= enqueueTask(() => {
			queuedRun = null;
			return task();
		});
		return queuedRun;
	};
}
