import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the Chromium executable, or exits with a one-line message if there is none. */
export function findChromium(): string {
	const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
	const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) {
		console.error(
			"Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.",
		);
		process.exit(1);
	}
	return executablePath;
}
