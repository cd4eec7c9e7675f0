import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState, Linking } from "react-native";
import type { Lifecycle } from "@/services/system";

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
	getTimeZone: () => getCalendars()[0].timeZone,
	reloadApp: () => reloadAppAsync(),
	openSystemSettings: () => Linking.openSettings(),
};
