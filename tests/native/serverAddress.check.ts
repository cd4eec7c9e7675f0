import { spawnSync } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { OUTPUT_DIRECTORY } from "./nativeOutput";

const EXPO_CLI = require.resolve("expo/bin/cli");
const ENV_FILE = path.join(OUTPUT_DIRECTORY, ".env.production");

/** Runs Node in the prebuilt copy of the project, with none of the shell's variables, as Xcode does. */
function runNode(args: string[], variables = {}) {
	const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...variables };
	return spawnSync(process.execPath, args, { cwd: OUTPUT_DIRECTORY, env, encoding: "utf8" });
}

function readCacheVersion(configPath: string, variables: object): string {
	const expression = `require(${JSON.stringify(path.resolve(configPath))}).cacheVersion`;
	return runNode(["--print", expression], variables).stdout;
}

afterEach(() => rmSync(ENV_FILE, { force: true }));

test.each([
	["no address", ""],
	["an address without a scheme", "api.example.com"],
])("the bundling step of a release fails when .env.production has %s", (_description, apiUrl) => {
	writeFileSync(ENV_FILE, `EXPO_PUBLIC_API_URL=${apiUrl}`);

	const { status, stderr } = runNode([
		EXPO_CLI,
		...["export:embed", "--platform", "ios", "--dev", "false", "--bundle-output", "main.jsbundle"],
	]);

	expect(status).toBe(1);
	expect(stderr).toContain(`must be the server's http or https URL, received "${apiUrl}"`);
});

test("an http address in .env.production allows plain HTTP in a development-mode prebuild", () => {
	writeFileSync(ENV_FILE, "EXPO_PUBLIC_API_URL=http://whittle.example.com");

	const { stdout } = runNode([EXPO_CLI, "config", "--json"]);

	expect(stdout).toContain('"usesCleartextTraffic":true');
});

test.each([
	["metro.config.js", "EXPO_PUBLIC_API_URL"],
	["dev/preview/metro.config.js", "EXPO_PUBLIC_API_PORT"],
])("%s keys Metro's cache by %s", (configPath, name) => {
	const firstVersion = readCacheVersion(configPath, { [name]: "1" });
	const secondVersion = readCacheVersion(configPath, { [name]: "2" });

	expect(firstVersion).not.toBe(secondVersion);
});
