import { readOutput } from "./nativeOutput";

const manifest = readOutput("android/app/src/main/AndroidManifest.xml");

test("the manifest declares the whittle URL scheme", () => {
	expect(manifest).toContain('android:scheme="whittle"');
});

test("AsyncStorage may grow past its default of 6 MB", () => {
	expect(readOutput("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=256");
});
