import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { widgetPlugins } from "./plugins/widgetPlugins";

const APP_ID = "app.whittle";
const BRAND_COLOR = "#BE3D0E";

const cameraPermission = "Whittle uses the camera to add photos and videos to your sessions.";
const microphonePermission = "Whittle uses the microphone for your voice memos and videos.";
const photosPermission = "Whittle adds the photos and videos that you pick to your sessions.";
const savePhotosPermission =
	"Whittle saves a session's photo or video to your library when you ask.";

/** Only a build for a server without TLS, such as one on a home network, may use plain HTTP. */
const usesCleartextTraffic = process.env.EXPO_PUBLIC_API_URL?.startsWith("http://") ?? false;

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
		infoPlist: {
			NSLocalNetworkUsageDescription:
				"Whittle backs up your practice to its server on this network.",
		},
	},
	android: {
		package: APP_ID,
		// The account is the backup. Android's own would copy notes and media to another provider.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/icons/adaptive.png",
			monochromeImage: "./assets/icons/adaptive.png",
			backgroundColor: BRAND_COLOR,
		},
		blockedPermissions: [
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
		],
	},
	plugins: [
		"./plugins/withAsyncStorageSize.js",
		"./plugins/withExactAlarms.js",
		...widgetPlugins,
		"expo-background-task",
		["expo-audio", { microphonePermission, enableBackgroundPlayback: true }],
		["expo-build-properties", { android: { usesCleartextTraffic } }],
		["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
		["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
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
