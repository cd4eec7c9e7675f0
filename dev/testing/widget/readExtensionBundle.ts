import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import { dependencies } from "../../../package.json";

const PACKAGE_DIRECTORY = path.resolve("node_modules/expo-widgets");
const BUNDLE_PATH = path.resolve(
	`.cache/widget/extension-${dependencies["expo-widgets"]}-${dependencies["@expo/ui"]}.js`,
);

/** Returns the JavaScript runtime of the iOS widget extension, and builds it on first use. */
export function readExtensionBundle() {
	if (!existsSync(BUNDLE_PATH)) {
		buildBundle();
	}
	return readFileSync(BUNDLE_PATH, "utf8");
}

/** Runs the command of expo-widgets' build-bundle.mjs, with the output outside node_modules. */
function buildBundle() {
	// Another Jest worker must not read a partly written bundle.
	const temporaryPath = `${BUNDLE_PATH}.${process.pid}`;
	mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
	execFileSync(
		"npx",
		[
			...["expo", "export:embed", "--platform", "ios", "--dev", "false", "--skip-server"],
			...["--entry-file", path.join(PACKAGE_DIRECTORY, "bundle/index.ts")],
			...["--bundle-output", temporaryPath],
		],
		{
			env: {
				...process.env,
				NODE_ENV: "production",
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_DIRECTORY, "metro.config.js"),
			},
		},
	);
	renameSync(temporaryPath, BUNDLE_PATH);
}
