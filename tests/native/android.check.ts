import { listModulesBuiltFromSource, readOutput, readVersionCode } from "./nativeOutput";

const manifest = readOutput("android/app/src/main/AndroidManifest.xml");
const buildScript = readOutput("android/app/build.gradle");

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
		"RECORD_AUDIO",
		"SCHEDULE_EXACT_ALARM",
		"USE_EXACT_ALARM",
		"VIBRATE",
		"WRITE_EXTERNAL_STORAGE",
	]);
});

test.each(["SCHEDULE_EXACT_ALARM", "WRITE_EXTERNAL_STORAGE"])(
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

test("each patched Expo module is built from source", () => {
	expect(listModulesBuiltFromSource("android")).toEqual(["expo-audio", "expo-camera"]);
});

test("the release build type uses the release signing config", () => {
	const [, signingConfigName] = /release \{[^{}]*signingConfig signingConfigs\.(\w+)/.exec(
		buildScript,
	);

	expect(signingConfigName).toBe("release");
});

test("the release signing config reads its key from Gradle properties", () => {
	expect(buildScript).toMatch(
		/signingConfigs \{[^{}]*release \{[^}]*storeFile file\(WHITTLE_UPLOAD_STORE_FILE\)/,
	);
});

test("versionCode is above the template's default of 1", () => {
	expect(readVersionCode()).toBeGreaterThan(1);
});

test("a right-to-left system language does not mirror the layout", () => {
	expect(readOutput("android/app/src/main/res/values/strings.xml")).toMatch(
		/name="ExpoLocalization_supportsRTL"[^>]*>false</,
	);
});

test("an activity restored from Recents clears its link before expo-linking reads it", () => {
	expect(readOutput("android/app/src/main/java/app/whittle/MainActivity.kt")).toMatch(
		/fun onCreate\(.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate\(/s,
	);
});

test("a process without an activity can reload the app", () => {
	const coreModule = readOutput(
		"node_modules/expo-modules-core/android/src/main/java/expo/modules/kotlin/defaultmodules/CoreModule.kt",
	);

	expect(coreModule).toMatch(/currentActivity == null\) \{\s*.*reactHost\?\.reload\(/);
});
