import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { hasErrorCode } from "@/services/api/ApiError";
import { DEMO_LOGIN, seedAccount } from "./demo/seedAccount";
import { startDevServer } from "./server/startDevServer";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

async function exitIfPortIsBusy(port: number): Promise<void> {
	const server = createServer().listen(port);
	try {
		await once(server, "listening");
		server.close();
	} catch (error) {
		if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") {
			throw error;
		}
		console.error(`Port ${port} is in use. Stop the program that uses it, then run this again.`);
		process.exit(1);
	}
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
	const addresses = Object.values(networkInterfaces()).flat();
	return (
		addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ??
		"localhost"
	);
}

function startExpo(args: string[], stdio: StdioOptions, apiUrl: string): ChildProcess {
	const env = {
		...process.env,
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		EXPO_PUBLIC_API_URL: apiUrl,
	};
	return spawn(process.execPath, [require.resolve("expo/bin/cli"), "start", ...args], {
		env,
		stdio,
	});
}

async function runDevEnvironment(): Promise<void> {
	await exitIfPortIsBusy(METRO_PORT);
	await exitIfPortIsBusy(PREVIEW_PORT);
	const server = await startDevServer();
	await seedAccount(server.apiUrl, DEMO_LOGIN).catch((error) => {
		if (!hasErrorCode(error, "email_taken")) {
			throw error;
		}
	});

	const apiUrl =
		process.env.EXPO_PUBLIC_API_URL ?? server.apiUrl.replace("localhost", getLanAddress());
	console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Demo login       ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
  API              ${apiUrl}
  Mail inbox       ${server.inboxUrl}
`);

	const children = [
		startExpo(["--port", String(METRO_PORT)], "inherit", apiUrl),
		startExpo(
			["dev/preview", "--port", String(PREVIEW_PORT)],
			["ignore", "ignore", "inherit"],
			apiUrl,
		),
	];
	await Promise.race([
		once(process, "SIGINT"),
		once(process, "SIGTERM"),
		...children.map((child) => once(child, "exit")),
	]);
	children.forEach((child) => child.kill());
	await server.stop();
}

void runDevEnvironment();
