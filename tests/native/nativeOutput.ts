import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

export const OUTPUT_DIRECTORY = path.resolve(".cache/native");
export const API_URL = "https://api.example.com";

export function readOutput(relativePath: string, encoding: BufferEncoding = "utf8"): string {
	return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), encoding);
}

export function readVersionCode(): number {
	const [, versionCode] = /versionCode (\d+)/.exec(readOutput("android/app/build.gradle"));
	return Number(versionCode);
}

/** Returns the path of the exported bundle, relative to OUTPUT_DIRECTORY. */
export function getBundlePath(platform: string): string {
	return `export/${JSON.parse(readOutput("export/metadata.json")).fileMetadata[platform].bundle}`;
}

export function listBundleSources(platform: string): string[] {
	return JSON.parse(readOutput(`${getBundlePath(platform)}.map`)).sources;
}

/** Lists the Expo modules that are compiled with the app, in place of a prebuilt archive. */
export function listModulesBuiltFromSource(platform: "android" | "apple"): string[] {
	const args = ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"];
	const { configuration } = JSON.parse(execFileSync("npx", args, { encoding: "utf8" }));
	return configuration?.buildFromSource ?? [];
}
