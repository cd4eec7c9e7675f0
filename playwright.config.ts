import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/findChromium";

const PREVIEW_PORT = 8093;

export default defineConfig({
	testDir: "e2e",
	reporter: "list",
	workers: 2,
	use: {
		baseURL: `http://localhost:${PREVIEW_PORT}`,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		timezoneId: "Europe/Berlin",
		launchOptions: { executablePath: findChromium() },
	},
	webServer: {
		cwd: "dev/preview",
		command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
		port: PREVIEW_PORT,
		timeout: 600_000,
		env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	},
});
