import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { appPrivacyManifest } from "./plugins/appPrivacyManifest";
import { readReleaseApiUrl } from "./plugins/readReleaseApiUrl";
import { widgetPlugins } from "./plugins/widgetPlugins";

const APP_ID = "app.whittle";
const BRAND_COLOR = "#BE3D0E";

/** Both stores require a higher number for each upload, also of the same version. */
const BUILD_NUMBER = 3;

const cameraPermission = "Whittle uses the camera to add photos and videos to your sessions.";
const microphonePermission = "Whittle uses the microphone for your voice memos and videos.";
const photosPermission = "Whittle adds the photos and videos that you pick to your sessions.";
const savePhotosPermission =
	"Whittle saves a session's photo or video to your library when you ask.";

/** Only a build for a server without TLS, such as one on a home network, may use plain HTTP. */
const usesCleartextTraffic = readReleaseApiUrl()?.startsWith("http://") ?? false;

const config: ExpoConfig = {
	name: "Whittle",
	slug: "whittle",
	scheme: "whittle",
	version,
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	primaryColor: BRAND_COLOR,
	icon: "./assets/icons/app.png",
	ios: {
		bundleIdentifier: APP_ID,
		buildNumber: String(BUILD_NUMBER),
		privacyManifests: appPrivacyManifest,
		infoPlist: {
			NSLocalNetworkUsageDescription:
				"Whittle backs up your practice to its server on this network.",
		},
	},
	android: {
		package: APP_ID,
		versionCode: BUILD_NUMBER,
		// The account is the backup. Android's own would copy notes and media to another provider.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/icons/adaptive.png",
			monochromeImage: "./assets/icons/adaptive.png",
			backgroundColor: BRAND_COLOR,
		},
		// Libraries declare these for features that the app does not use.
		blockedPermissions: [
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.USE_BIOMETRIC",
			"android.permission.USE_FINGERPRINT",
			"com.google.android.c2dm.permission.RECEIVE",
		],
	},
	plugins: [
		"./plugins/withoutUnusedCapabilities.js",
		"./plugins/withoutLinkReplay.js",
		"./plugins/withoutMediaBackup.js",
		"./plugins/withAsyncStorageSize.js",
		"./plugins/withBackgroundLaunch.js",
		"./plugins/withExactAlarms.js",
		"./plugins/withReleaseSigning.js",
		...widgetPlugins,
		"expo-background-task",
		["expo-audio", { microphonePermission, enableBackgroundPlayback: true }],
		[
			"expo-build-properties",
			{ android: { usesCleartextTraffic }, ios: { enableSceneSupport: true } },
		],
		["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
		["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
		// The app is in English only, so a right-to-left system language must not mirror it.
		["expo-localization", { supportsRTL: false }],
		["expo-media-library", { photosPermission, savePhotosPermission, granularPermissions: [] }],
		["expo-notifications", { icon: "./assets/icons/notification.png", color: BRAND_COLOR }],
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
		[
			"expo-splash-screen",
			{
				image: "./assets/icons/logo.png",
				imageWidth: 120,
				backgroundColor: "#F3F2F7",
				dark: { backgroundColor: "#1D1C2C" },
			},
		],
	],
};

export default config;
