import type { FastifyInstance } from "fastify";

type BackgroundRunner = (taskName: string, runTask: () => Promise<void>) => void;

/** Runs tasks that no response waits for. It logs their failures, and `app.close` awaits them. */
export function createBackgroundRunner(app: FastifyInstance): BackgroundRunner {
	const pendingTasks = new Set<Promise<void>>();
	app.addHook("onClose", () => Promise.all(pendingTasks));

	return (taskName, runTask) => {
		const task = runTask()
			.catch((error) => app.log.error({ err: error }, `${taskName} failed`))
			.finally(() => pendingTasks.delete(task));
		pendingTasks.add(task);
	};
}
