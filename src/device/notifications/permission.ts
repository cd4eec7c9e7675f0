import {
	getPermissionsAsync,
	IosAllowsPreviews,
	requestPermissionsAsync,
} from "expo-notifications";
import type { NotificationPermission } from "@/services/notifications";
import type { KeyValueStorage } from "@/services/system";

/** Android reports the same permission before its first prompt as after one denial. */
const HAS_PROMPTED_KEY = "whittle/hasPromptedForNotifications";

export async function getPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
	const { granted, canAskAgain, ios } = await getPermissionsAsync();
	// Most Android phones show a notification in full on the lock screen, whatever the app sets.
	const isBodyHiddenWhenLocked = ios?.allowsPreviews === IosAllowsPreviews.WHEN_AUTHENTICATED;
	if (granted) {
		return { status: "granted", isBodyHiddenWhenLocked };
	}
	const hasPrompted = (await storage.getItem(HAS_PROMPTED_KEY)) !== null;
	return {
		status: canAskAgain && !hasPrompted ? "undetermined" : "denied",
		isBodyHiddenWhenLocked,
	};
}

export async function requestPermissionOnce(storage: KeyValueStorage): Promise<void> {
	const { status } = await getPermission(storage);
	if (status === "undetermined") {
		await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
		await storage.setItem(HAS_PROMPTED_KEY, "true");
	}
}
