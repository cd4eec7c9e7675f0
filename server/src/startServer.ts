import { type AppOptions, buildApp } from "./app";

export const SHUTDOWN_TIMEOUT_MS = 8000;

export type RunningServer = {
	/** Waits for running requests, and disconnects those that exceed the shutdown timeout. */
	stop: () => Promise<void>;
};

/** Rejects with a one-line message when the database or the port is unavailable. */
export async function startServer(options: AppOptions): Promise<RunningServer> {
	const app = buildApp(options);
	try {
		await app.listen({ host: options.config.HOST, port: options.config.PORT });
	} catch (error) {
		await app.close();
		throw error;
	}

	return {
		async stop() {
			const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
			await app.close();
			clearTimeout(timer);
		},
	};
}
