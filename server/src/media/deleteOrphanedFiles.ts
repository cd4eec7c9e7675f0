import type { FastifyInstance } from "fastify";
import { createBackgroundRunner } from "../http/backgroundRunner";
import { filterUnreferencedKeys } from "./repository";

const HOUR_MS = 60 * 60 * 1000;
/** A newer file can belong to a running upload, which has no record yet. */
const MIN_FILE_AGE_MS = 24 * HOUR_MS;

export function scheduleOrphanedFileDeletion(app: FastifyInstance): void {
	const runInBackground = createBackgroundRunner(app);
	const timer = setInterval(
		() => runInBackground("orphaned file deletion", () => deleteOrphanedFiles(app)),
		HOUR_MS,
	);
	app.addHook("onClose", async () => clearInterval(timer));
}

/** Removes the unreferenced files that a crash during an upload or a deletion leaves behind. */
export async function deleteOrphanedFiles({ database, storage }: FastifyInstance): Promise<void> {
	for (const prefix of await storage.listPrefixes()) {
		for (const key of await filterUnreferencedKeys(database, await storage.listKeys(prefix))) {
			const modifiedAt = await storage.getModifiedAt(key);
			if (modifiedAt && Date.now() - modifiedAt.getTime() > MIN_FILE_AGE_MS) {
				await storage.removeFiles([key]);
			}
		}
	}
}
