import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.whittle";
const BRAND_COLOR = "#BE3D0E";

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
	ios: { bundleIdentifier: APP_ID },
	android: {
		package: APP_ID,
		adaptiveIcon: {
			foregroundImage: "./assets/icons/adaptive.png",
			monochromeImage: "./assets/icons/adaptive.png",
			backgroundColor: BRAND_COLOR,
		},
	},
	plugins: [
		"./plugins/withAsyncStorageSize.js",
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
