import { IOSConfig } from "expo/config-plugins";
import {
	listModulesBuiltFromSource,
	OUTPUT_DIRECTORY,
	readOutput,
	readVersionCode,
} from "./nativeOutput";

const infoPlist = readOutput("ios/Whittle/Info.plist");
const appDelegate = readOutput("ios/Whittle/AppDelegate.swift");

function readArray(key: string): string[] {
	const [, items = ""] =
		new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s").exec(infoPlist) ?? [];
	return items.match(/(?<=<string>)[^<]*/g) ?? [];
}

/** Lists the entries of a target's Resources build phase. */
function listResources(targetName: string): string[] {
	const project = IOSConfig.XcodeUtils.getPbxproj(OUTPUT_DIRECTORY);
	const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
	const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
	return target.buildPhases
		.flatMap(({ value }) => resourcePhases[value]?.files ?? [])
		.map(({ comment }) => comment);
}

test("Info.plist declares the whittle URL scheme", () => {
	expect(readArray("CFBundleURLSchemes")).toContain("whittle");
});

test("the only background modes are ambient sound and the daily task", () => {
	expect(readArray("UIBackgroundModes").sort()).toEqual(["audio", "processing"]);
});

test("the app adopts the scene life cycle", () => {
	expect(infoPlist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
	expect(appDelegate).toContain(
		"class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider",
	);
	expect(appDelegate).not.toContain("startReactNative");
});

test("a launch without a scene starts JavaScript for the daily task", () => {
	expect(appDelegate).toMatch(
		/connectedScenes\.isEmpty \{\s*factory\.rootViewFactory\.initializeReactHost\(/,
	);
});

test("each launch excludes the media directory from iCloud backups", () => {
	expect(appDelegate).toMatch(
		/URL\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
	);
});

test("the app group is the only entitlement", () => {
	expect(readOutput("ios/Whittle/Whittle.entitlements").match(/(?<=<key>)[^<]+/g)).toEqual([
		"com.apple.security.application-groups",
	]);
});

test("Live Activities are not declared", () => {
	expect(infoPlist).not.toContain("NSSupportsLiveActivities");
});

test("a right-to-left system language does not mirror the layout", () => {
	expect(infoPlist).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

describe.each(["Whittle", "ExpoWidgetsTarget"])("the %s target", (targetName) => {
	test("has Android's versionCode as its build number", () => {
		const targetPlist = readOutput(`ios/${targetName}/Info.plist`);

		const [, buildNumber] = /CFBundleVersion<\/key>\s*<string>([^<]*)/.exec(targetPlist);

		expect(buildNumber).toBe(String(readVersionCode()));
	});

	test("declares its use of the app group's user defaults", () => {
		expect(readOutput(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toMatch(
			/NSPrivacyAccessedAPICategoryUserDefaults.*1C8F\.1/s,
		);
	});

	test("bundles one privacy manifest", () => {
		const manifests = listResources(targetName).filter((name) => name.includes(".xcprivacy"));

		expect(manifests).toHaveLength(1);
	});
});

test("expo-audio removes its headset handlers when playback stops", () => {
	expect(readOutput("node_modules/expo-audio/ios/MediaController.swift")).toContain(
		"togglePlayPauseCommand.removeTarget(nil)",
	);
});

test("each patched Expo module is built from source", () => {
	expect(listModulesBuiltFromSource("apple")).toEqual(["expo-audio", "expo-widgets"]);
});

test("the daily task's identifier is permitted", () => {
	expect(readArray("BGTaskSchedulerPermittedIdentifiers")).toEqual([
		"com.expo.modules.backgroundtask.processing",
	]);
});

test("the app explains each permission that it uses, and no other", () => {
	const matches = infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g);
	const ownText = expect.stringMatching(/^Whittle /);

	expect(Object.fromEntries([...matches].map(([, name, text]) => [name, text]))).toEqual({
		Camera: ownText,
		LocalNetwork: ownText,
		Microphone: ownText,
		PhotoLibrary: ownText,
		PhotoLibraryAdd: ownText,
	});
});
