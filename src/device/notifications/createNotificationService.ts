import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { getText } from "@/i18n/getText";
import type { NotificationPayload, NotificationService } from "@/services/notifications";
import type { KeyValueStorage, Unsubscribe } from "@/services/system";
import { buildRequest } from "./buildRequest";
import { getPermission, requestPermissionOnce } from "./permission";

/** Each kind is an Android channel and an iOS category with the same id. */
const KINDS = ["reminder", "countdown"] as const;

export function createNotificationService(storage: KeyValueStorage): NotificationService {
	let registration: Promise<void> | null = null;

	/** All calls share one registration, unless it fails. */
	function registerKindsOnce(): Promise<void> {
		registration ??= registerKinds().catch((error) => {
			registration = null;
			throw error;
		});
		return registration;
	}

	// The app draws its own quiet banner for a reminder, because Android shows none without sound.
	Notifications.setNotificationHandler({
		async handleNotification(notification) {
			const isAudible = getPayload(notification).kind === "countdown";
			return {
				shouldShowBanner: isAudible,
				shouldPlaySound: isAudible,
				shouldShowList: true,
				shouldSetBadge: false,
			};
		},
	});

	return {
		getPermission: () => getPermission(storage),
		async requestPermission() {
			// Android 13 shows its prompt only once a channel exists.
			await registerKindsOnce();
			await requestPermissionOnce(storage);
		},
		async scheduleNotification(notification) {
			await registerKindsOnce();
			await Notifications.scheduleNotificationAsync(buildRequest(notification));
		},
		cancelNotification: Notifications.cancelScheduledNotificationAsync,
		listScheduledIds: async () =>
			(await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
		async clearNotifications() {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
		},
		subscribeToTaps,
		subscribeToDeliveries(listener) {
			const subscription = Notifications.addNotificationReceivedListener((notification) =>
				listener(getPayload(notification)),
			);
			return () => subscription.remove();
		},
	};
}

/** One at a time, because on iOS a concurrent registration overwrites the other category. */
async function registerKinds(): Promise<void> {
	for (const kind of KINDS) {
		await registerKind(kind);
	}
}

async function registerKind(kind: NotificationPayload["kind"]): Promise<void> {
	if (Platform.OS === "ios") {
		// With previews hidden, iOS would otherwise replace the title with "Notification".
		await Notifications.setNotificationCategoryAsync(kind, [], {
			showTitle: true,
			previewPlaceholder: getText("notifications.hiddenBody"),
		});
		return;
	}
	const { DEFAULT, HIGH } = Notifications.AndroidImportance;
	await Notifications.setNotificationChannelAsync(kind, {
		name: getText(`notifications.channels.${kind}`),
		importance: kind === "countdown" ? HIGH : DEFAULT,
	});
}

function subscribeToTaps(listener: (payload: NotificationPayload) => void): Unsubscribe {
	function handleResponse(response: Notifications.NotificationResponse | null): void {
		if (response) {
			// The native module outlives a reload of the app, which would otherwise repeat the tap.
			Notifications.clearLastNotificationResponse();
			listener(getPayload(response.notification));
		}
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	handleResponse(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

/** Every notification is local and scheduled by this module, so its data needs no validation. */
function getPayload(notification: Notifications.Notification): NotificationPayload {
	return notification.request.content.data as NotificationPayload;
}
