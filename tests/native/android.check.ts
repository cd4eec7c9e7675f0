import { execSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { readOutput } from "./nativeOutput";

const manifest = readOutput("android/app/src/main/AndroidManifest.xml");

test("the manifest declares the whittle URL scheme", () => {
	expect(manifest).toContain('android:scheme="whittle"');
});

test("the manifest requests only the permissions that the app uses", () => {
	const names = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
		.filter(([element]) => !element.includes('tools:node="remove"'))
		.map(([, name]) => name);

	expect(names.sort()).toEqual([
		"CAMERA",
		"FOREGROUND_SERVICE",
		"FOREGROUND_SERVICE_MEDIA_PLAYBACK",
		"INTERNET",
		"MODIFY_AUDIO_SETTINGS",
		"READ_EXTERNAL_STORAGE",
		"RECORD_AUDIO",
		"SCHEDULE_EXACT_ALARM",
		"USE_EXACT_ALARM",
		"VIBRATE",
		"WRITE_EXTERNAL_STORAGE",
	]);
});

test.each(["SCHEDULE_EXACT_ALARM", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
	"%s is requested only up to API 32",
	(name) => {
		expect(manifest).toContain(`${name}" android:maxSdkVersion="32"`);
	},
);

test("the app cannot appear over the lock screen", () => {
	expect(manifest).not.toMatch(/USE_FULL_SCREEN_INTENT|showWhenLocked|turnScreenOn/);
});

test("a build for an HTTPS server refuses plain HTTP", () => {
	expect(manifest).toContain('android:usesCleartextTraffic="false"');
});

test("AsyncStorage may grow past its default of 6 MB", () => {
	expect(readOutput("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=256");
});

test("each patched library is built from source, not from its prebuilt archive", () => {
	const patchedNames = readdirSync("patches").map((fileName) => fileName.split("+")[0]);
	const output = execSync("npx expo-modules-autolinking resolve --platform android --json", {
		encoding: "utf8",
	});

	expect(JSON.parse(output).configuration.buildFromSource).toEqual(patchedNames);
});
