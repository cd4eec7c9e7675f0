export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task when all earlier ones have settled. */
export function createTaskQueue(): EnqueueTask {
	let lastRun: Promise<unknown> = Promise.resolve();
	return (task) => {
		const run = lastRun.then(task, task);
		lastRun = run;
		return run;
	};
}
