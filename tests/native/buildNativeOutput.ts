import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { API_URL, OUTPUT_DIRECTORY } from "./nativeOutput";

const PREBUILD_INPUTS = [
	"package.json",
	"app.config.ts",
	"metro.config.js",
	"index.ts",
	"plugins",
	"assets",
];

function runExpo(args: string[], cwd: string): void {
	const env = {
		...process.env,
		CI: "1",
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		NODE_ENV: "production",
		EXPO_PUBLIC_API_URL: API_URL,
	} as const;
	execFileSync("npx", ["expo", ...args], { cwd, env, encoding: "utf8" });
}

/** Exports both bundles, and prebuilds in a copy so that the working tree stays unchanged. */
export default function buildNativeOutput(): void {
	rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

	const exportDirectory = path.join(OUTPUT_DIRECTORY, "export");
	runExpo(
		["export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", exportDirectory],
		".",
	);

	for (const input of PREBUILD_INPUTS) {
		cpSync(input, path.join(OUTPUT_DIRECTORY, input), { recursive: true });
	}
	symlinkSync(path.resolve("node_modules"), path.join(OUTPUT_DIRECTORY, "node_modules"));
	runExpo(["prebuild", "--no-install"], OUTPUT_DIRECTORY);
}
