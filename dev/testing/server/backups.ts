import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import type { TestServer } from "./startTestServer";

const HOSTING_GUIDE_PATH = path.join(__dirname, "../../../docs/hosting.md");

type Installation = Pick<TestServer, "databaseUrl" | "mediaDirectory" | "rootDirectory">;

/** Runs the backup commands of docs/hosting.md. The backup goes under `rootDirectory`. */
export function backUpServer(server: Installation) {
	return runDocumentedCommands("Backup", server);
}

/** Kills the server, runs the restore commands of docs/hosting.md, and starts it again. */
export async function restoreServer(server: TestServer) {
	await server.kill("SIGKILL");
	try {
		await runDocumentedCommands("Restore", server);
	} finally {
		await server.restart();
	}
}

/** Runs the first `sh` block under `heading`. Rejects if its exit status is not 0. */
async function runDocumentedCommands(heading: string, installation: Installation) {
	const guide = await readFile(HOSTING_GUIDE_PATH, "utf8");
	const section = guide.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
	const commands = section?.match(/```sh\n(.+?)```/s)?.[1];
	if (!commands) {
		throw new Error(`${HOSTING_GUIDE_PATH} has no sh block under the heading "${heading}"`);
	}
	const { databaseUrl, mediaDirectory, rootDirectory } = installation;
	await promisify(execFile)("sh", ["-c", commands], {
		cwd: rootDirectory,
		env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
	});
}
