import { homedir } from "node:os";
import path from "node:path";
import { parseConfig } from "../../server/src/config";
import { startServer } from "../../server/src/startServer";
import { createFakePushGateway } from "./createFakePushGateway";
import { ensureDatabase } from "./databaseServer";
import { registerPreviewCors } from "./registerPreviewCors";

const LOOPBACK_ADDRESS = "127.0.0.1";
const API_PORT = 3000;
const SMTP_PORT = 1025;
const INBOX_PORT = 1080;
/** Outside the checkout, because the dev database that refers to these files outlives it. */
const DATA_DIRECTORY = path.join(homedir(), ".whittle-dev");

export type DevServer = { apiUrl: string; inboxUrl: string; stop: () => Promise<void> };

/** Starts the API and the mail inbox. If either cannot start, it prints one line and exits. */
export function startDevServer(): Promise<DevServer> {
	return startServices().catch((error: Error) => {
		console.error(error.message);
		// MailDev cannot be stopped after a partial start, and its SMTP port keeps the process alive.
		process.exit(1);
	});
}

async function startServices(): Promise<DevServer> {
	const apiUrl = `http://localhost:${API_PORT}`;
	const server = await startServer({
		config: parseConfig({
			DATABASE_URL: await ensureDatabase("whittle_dev"),
			SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${SMTP_PORT}`,
			MAIL_FROM: "Whittle <no-reply@whittle.example>",
			MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, "media"),
			PUBLIC_URL: apiUrl,
			HOST: "0.0.0.0",
			PORT: API_PORT,
			AUTH_REQUESTS_PER_MINUTE: 100,
			LOG_LEVEL: "warn",
		}),
		pushGateway: createFakePushGateway(),
		registerPlugins: registerPreviewCors,
	});

	// maildev has no CommonJS export.
	const { MailDev } = await import("maildev");
	const inbox = new MailDev({
		ip: LOOPBACK_ADDRESS,
		smtp: SMTP_PORT,
		webIp: LOOPBACK_ADDRESS,
		web: INBOX_PORT,
		mailDirectory: path.join(DATA_DIRECTORY, "mail"),
		silent: true,
	});
	await inbox.start();

	return {
		apiUrl,
		inboxUrl: `http://localhost:${INBOX_PORT}`,
		async stop() {
			await server.stop();
			await inbox.stop();
		},
	};
}
