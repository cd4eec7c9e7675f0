import type {
	LocalNotification,
	NotificationPayload,
	NotificationPermission,
	NotificationService,
} from "@/services/notifications";
import { createEmitter } from "@/utils/createEmitter";

export type FakeNotifications = NotificationService & {
	permission: NotificationPermission;
	listScheduled: () => LocalNotification[];
	emitTap: (payload: NotificationPayload) => void;
	emitDelivery: (payload: NotificationPayload) => void;
};

export function createFakeNotifications(): FakeNotifications {
	const scheduled = new Map<string, LocalNotification>();
	const permission: NotificationPermission = {
		status: "undetermined",
		isBodyHiddenWhenLocked: false,
	};
	const taps = createEmitter<NotificationPayload>();
	const deliveries = createEmitter<NotificationPayload>();
	return {
		permission,
		getPermission: async () => ({ ...permission }),
		async requestPermission() {
			if (permission.status === "undetermined") {
				permission.status = "granted";
			}
		},
		scheduleNotification: async (notification) => void scheduled.set(notification.id, notification),
		cancelNotification: async (id) => void scheduled.delete(id),
		listScheduledIds: async () => [...scheduled.keys()],
		listScheduled: () => [...scheduled.values()],
		clearNotifications: async () => scheduled.clear(),
		subscribeToTaps: taps.subscribe,
		emitTap: taps.emit,
		subscribeToDeliveries: deliveries.subscribe,
		emitDelivery: deliveries.emit,
	};
}
