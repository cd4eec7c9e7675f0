const { existsSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { parseEnv } = require("node:util");

/**
 * Returns the server address that a release will be bundled with. `expo prebuild` runs in
 * development mode, so it does not load .env.production itself.
 * @returns {string | undefined}
 */
function readReleaseApiUrl() {
	const filePath = path.join(__dirname, "../.env.production");
	const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
	return process.env.EXPO_PUBLIC_API_URL ?? fileVariables.EXPO_PUBLIC_API_URL;
}

module.exports = { readReleaseApiUrl };
