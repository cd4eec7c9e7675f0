import { createNanoEvents } from "nanoevents";
import type {
	LocalNotification,
	NotificationPayload,
	NotificationPermission,
	NotificationService,
} from "@/services/notifications";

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
	const emitter = createNanoEvents<{
		tap: (payload: NotificationPayload) => void;
		delivery: (payload: NotificationPayload) => void;
	}>();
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
		subscribeToTaps: (listener) => emitter.on("tap", listener),
		emitTap: (payload) => emitter.emit("tap", payload),
		subscribeToDeliveries: (listener) => emitter.on("delivery", listener),
		emitDelivery: (payload) => emitter.emit("delivery", payload),
	};
}
