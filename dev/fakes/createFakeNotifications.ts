import type {
	LocalNotification,
	NotificationPermission,
	NotificationService,
} from "@/services/notifications";

export type FakeNotifications = NotificationService & {
	permission: NotificationPermission;
	listScheduled: () => LocalNotification[];
};

export function createFakeNotifications(): FakeNotifications {
	const scheduled = new Map<string, LocalNotification>();
	const permission: NotificationPermission = {
		status: "undetermined",
		isBodyHiddenWhenLocked: false,
	};
	return {
		permission,
		getPermission: async () => ({ ...permission }),
		async requestPermission() {
			if (permission.status === "undetermined") {
				permission.status = "granted";
			}
		},
		async scheduleNotification(notification) {
			scheduled.set(notification.id, notification);
		},
		async cancelNotification(id) {
			scheduled.delete(id);
		},
		listScheduledIds: async () => [...scheduled.keys()],
		listScheduled: () => [...scheduled.values()],
		clearNotifications: async () => scheduled.clear(),
		subscribeToTaps: () => () => {},
		subscribeToDeliveries: () => () => {},
	};
}
