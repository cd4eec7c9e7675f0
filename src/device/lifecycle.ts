import { reloadAppAsync } from "expo";
import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { getCalendars } from "expo-localization";
import { AppState, Linking } from "react-native";
import type { Lifecycle } from "@/services/system";

const launchTimeZone = getCalendars()[0].timeZone;

export const lifecycle: Lifecycle = {
	subscribeToForeground(listener) {
		const subscription = AppState.addEventListener("change", (status) => {
			if (status === "active") {
				listener();
			}
		});
		return () => subscription.remove();
	},
	isInForeground: () => AppState.currentState === "active",
	hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
	reloadApp: () => reloadAppAsync(),
	openSystemSettings: () => Linking.openSettings(),
	openWebPage: (url) => Linking.openURL(url),
	getAppVersion: () => `${nativeApplicationVersion} (${nativeBuildVersion})`,
};
