import { setTimeout } from "node:timers/promises";
import type { FastifyInstance } from "fastify";

/** `retryDelaysMs` holds the delay before each retry. By default a task is not retried. */
type BackgroundRunner = (
	taskName: string,
	runTask: () => Promise<void>,
	retryDelaysMs?: number[],
) => void;

/**
 * Runs tasks that no response waits for, and logs their failures. `app.close` awaits the running
 * attempts and cancels their retries.
 */
export function createBackgroundRunner(app: FastifyInstance): BackgroundRunner {
	const pendingTasks = new Set<Promise<void>>();
	const retryController = new AbortController();
	app.addHook("onClose", () => {
		retryController.abort();
		return Promise.all(pendingTasks);
	});

	return (taskName, runTask, retryDelaysMs = []) => {
		async function runAttempts(): Promise<void> {
			for (const delayMs of retryDelaysMs) {
				try {
					return await runTask();
				} catch (error) {
					app.log.warn({ err: error }, `${taskName} failed, retrying in ${delayMs} ms`);
					await setTimeout(delayMs, undefined, { signal: retryController.signal });
				}
			}
			return runTask();
		}

		const task = runAttempts()
			.catch((error) => app.log.error({ err: error }, `${taskName} failed`))
			.finally(() => pendingTasks.delete(task));
		pendingTasks.add(task);
	};
}
