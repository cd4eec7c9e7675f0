import { parseConfig } from "./config";
import { SHUTDOWN_TIMEOUT_MS, startServer } from "./startServer";

/** Below the 10 seconds after which Docker kills a process. */
const EXIT_TIMEOUT_MS = SHUTDOWN_TIMEOUT_MS + 1000;

async function main(): Promise<void> {
	const server = await startServer({ config: parseConfig(process.env) });

	function handleSignal(): void {
		setTimeout(forceExit, EXIT_TIMEOUT_MS).unref();
		server.stop().catch(handleFatalError);
	}
	process.on("SIGINT", handleSignal).on("SIGTERM", handleSignal);
}

/** No acknowledged write is lost, because each is committed before its response. */
function forceExit(): never {
	console.error(`Shutdown exceeded ${EXIT_TIMEOUT_MS} ms. Check the database and the SMTP server.`);
	process.exit(1);
}

function handleFatalError(error: Error): void {
	console.error(error.message);
	process.exitCode = 1;
}

main().catch(handleFatalError);
