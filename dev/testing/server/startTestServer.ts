import { createTestResources, type ResourceOptions } from "./createTestResources";
import { startProcess } from "./startProcess";

export type TestServerOptions = ResourceOptions & {
	/** Adds the CORS headers that the browser preview needs. */
	hasCors?: boolean;
	/** Defaults to a free port. */
	port?: number;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the server in its own process, so the caller's mocks and fake timers do not affect it. */
export async function startTestServer({ hasCors, port = 0, ...options }: TestServerOptions = {}) {
	const resources = await createTestResources(options);
	const startServerProcess = (listenPort: number) =>
		startProcess({
			entryPath: hasCors ? "dev/testing/server/previewMain.ts" : "server/src/main.ts",
			settings: { ...resources.settings, HOST: "127.0.0.1", PORT: listenPort, LOG_LEVEL: "info" },
			readyPattern: /http:\/\/127\.0\.0\.1:\d+/,
		});

	let serverProcess = await startServerProcess(port).catch(async (error) => {
		await resources.stop();
		throw error;
	});
	const { url } = serverProcess;

	return {
		...resources,
		url,
		getPid: () => serverProcess.pid,
		kill: (signal: NodeJS.Signals) => serverProcess.kill(signal),
		/** Kills the process, and starts another on the same port, database and media directory. */
		async restart() {
			await serverProcess.kill("SIGKILL");
			serverProcess = await startServerProcess(Number(new URL(url).port));
		},
		async stop() {
			await serverProcess.kill("SIGKILL");
			await resources.stop();
		},
	};
}
