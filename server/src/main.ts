import { parseConfig } from "./config";
import { startServer } from "./startServer";

async function main(): Promise<void> {
	const server = await startServer({ config: parseConfig(process.env) });
	process.on("SIGINT", server.stop).on("SIGTERM", server.stop);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
