/** Must equal WIDGET_NAME in src/device/widget/widgetName.ts. */
const WIDGET_NAME = "PlanWidget";
const DISPLAY_NAME = "Next few days";
const DESCRIPTION = "See what's coming up, tick off today's sessions and open the camera.";
const FONT_DIRECTORY = "./node_modules/@expo-google-fonts/figtree";

const iosOptions = {
	bundleIdentifier: "app.whittle.widget",
	groupIdentifier: "group.app.whittle",
	widgets: [
		{
			name: WIDGET_NAME,
			displayName: DISPLAY_NAME,
			description: DESCRIPTION,
			// The layout sets its own margins, so that its touch targets extend into them.
			ios: { supportedFamilies: ["systemMedium", "systemLarge"], contentMarginsDisabled: true },
		},
	],
};

/** @type {import("react-native-android-widget").WithAndroidWidgetsParams} */
const androidOptions = {
	fonts: [
		`${FONT_DIRECTORY}/400Regular/Figtree_400Regular.ttf`,
		`${FONT_DIRECTORY}/600SemiBold/Figtree_600SemiBold.ttf`,
	],
	widgets: [
		{
			name: WIDGET_NAME,
			label: DISPLAY_NAME,
			description: DESCRIPTION,
			previewImage: "./assets/widget/preview.png",
			minWidth: "250dp",
			minHeight: "110dp",
			targetCellWidth: 4,
			targetCellHeight: 2,
			resizeMode: "horizontal|vertical",
			// Android's shortest period. The first update after midnight starts the new day.
			updatePeriodMillis: 30 * 60 * 1000,
		},
	],
};

/** @type {(string | [string, object])[]} */
const widgetPlugins = [
	"./plugins/withWidgetPrivacyManifest.js",
	["expo-widgets", iosOptions],
	["react-native-android-widget", androidOptions],
];

module.exports = { widgetPlugins };
