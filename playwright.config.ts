import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/findChromium";

// These differ from the ports of `npm run dev`, so both can run at once.
export const API_PORT = 3093;
const PREVIEW_PORT = 8093;

export default defineConfig({
	testDir: "tests/e2e",
	reporter: "list",
	workers: 1,
	timeout: 60_000,
	expect: { timeout: 15_000 },
	projects: [
		{ name: "flows", testMatch: "*.spec.ts" },
		{
			name: "screenshots",
			testMatch: "*.screenshots.ts",
			timeout: 300_000,
			use: { actionTimeout: 15_000 },
		},
	],
	use: {
		baseURL: `http://localhost:${PREVIEW_PORT}`,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		permissions: ["camera", "microphone"],
		launchOptions: {
			executablePath: findChromium(),
			args: [
				"--use-fake-device-for-media-stream",
				"--use-fake-ui-for-media-stream",
				"--use-file-for-fake-video-capture=tests/e2e/camera.mjpeg",
			],
		},
	},
	webServer: {
		cwd: "dev/preview",
		command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
		port: PREVIEW_PORT,
		timeout: 600_000,
		env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_PORT: String(API_PORT) },
	},
});
