import { readdirSync } from "node:fs";
import path from "node:path";
import { WIDGET_NAME } from "@/device/widget/widgetName";
import { FONT_FAMILIES } from "@/theme/typography";
import { listBundleSources, OUTPUT_DIRECTORY, readOutput } from "./nativeOutput";

const APP_GROUP = "group.app.whittle";

describe("the iOS widget", () => {
	test("is an app extension with its own bundle identifier", () => {
		const project = readOutput("ios/Whittle.xcodeproj/project.pbxproj");

		expect(project).toContain("com.apple.product-type.app-extension");
		expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.whittle\.widget"?;/);
	});

	test("has the name that the app publishes to, in the medium and large sizes", () => {
		const source = readOutput(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);

		expect(source).toContain(`let name: String = "${WIDGET_NAME}"`);
		expect(source).toContain(".supportedFamilies([.systemMedium, .systemLarge])");
	});

	test("merges the props of a press into the later timeline entries", () => {
		expect(readOutput("node_modules/expo-widgets/ios/Widgets/AppIntent.swift")).toContain(
			'newTimeline[laterIndex]["props"] = laterProps.merging(newProps)',
		);
	});

	test.each(["Whittle", "ExpoWidgetsTarget"])("has the app group in the %s target", (target) => {
		expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain(APP_GROUP);
		expect(readOutput(`ios/${target}/Info.plist`)).toContain(APP_GROUP);
	});
});

describe("the Android widget", () => {
	const mainDirectory = "android/app/src/main";
	const manifest = readOutput(`${mainDirectory}/AndroidManifest.xml`);
	const resourceName = WIDGET_NAME.toLowerCase();

	test("has a receiver with the name that the app publishes to", () => {
		expect(manifest).toContain(`<receiver android:name=".widget.${WIDGET_NAME}"`);
	});

	test("serves an image only for a URI with the installation's random token", () => {
		const provider = readOutput(
			"node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java",
		);

		expect(provider).toMatch(
			/!getAccessToken\(getContext\(\)\)\.equals\(uri\.getQueryParameter\("token"\)\)\) \{\s*throw/,
		);
	});

	test("has the service that fills its lists", () => {
		expect(manifest).toContain("com.reactnativeandroidwidget.RNWidgetCollectionService");
	});

	test.each([
		["updatePeriodMillis", "1800000"],
		["resizeMode", "horizontal|vertical"],
		["previewImage", `@drawable/${resourceName}_preview`],
	])("sets %s to %s", (attribute, expectedValue) => {
		const provider = readOutput(`${mainDirectory}/res/xml/widgetprovider_${resourceName}.xml`);

		expect(provider).toContain(`android:${attribute}="${expectedValue}"`);
	});

	test.each([FONT_FAMILIES.regular, FONT_FAMILIES.semibold])("bundles the font %s", (family) => {
		const fileNames = readdirSync(path.join(OUTPUT_DIRECTORY, mainDirectory, "assets/fonts"));

		expect(fileNames).toContain(`${family}.ttf`);
	});
});

test.each([
	["ios", "expo-widgets", /\/react-native-android-widget\//],
	["android", "react-native-android-widget", /\/expo-widgets\//],
])("the %s bundle has %s as its only widget library", (platform, library, excludedPattern) => {
	const sources = listBundleSources(platform);

	expect(sources).toContainEqual(expect.stringContaining(`/node_modules/${library}/`));
	expect(sources.filter((source) => excludedPattern.test(source))).toEqual([]);
});
