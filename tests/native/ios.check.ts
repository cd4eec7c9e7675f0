import { readOutput } from "./nativeOutput";

const infoPlist = readOutput("ios/Whittle/Info.plist");

function readArray(key: string): string[] {
	const [, items = ""] =
		new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s").exec(infoPlist) ?? [];
	return items.match(/(?<=<string>)[^<]*/g) ?? [];
}

test("Info.plist declares the whittle URL scheme", () => {
	expect(readArray("CFBundleURLSchemes")).toContain("whittle");
});

test("the only background modes are ambient sound and the daily task", () => {
	expect(readArray("UIBackgroundModes").sort()).toEqual(["audio", "fetch", "processing"]);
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
