import difference from "lodash/difference";
import differenceWith from "lodash/differenceWith";
import isEqual from "lodash/isEqual";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
	type LocalNotification,
	MIN_TRIGGER_DELAY_MS,
	type NotificationPermission,
} from "@/services/notifications";
import type { Services } from "@/services/services";
import type { UserStore } from "@/store/userStore";
import { createRetryingTask } from "@/utils/createRetryingTask";
import { subscribeToPlan } from "../subscribeToPlan";
import { isReminderId, selectReminderNotifications } from "./reminderContent";

type ReminderState = { permissionStatus: NotificationPermission["status"] | null };
type ReminderServices = Pick<Services, "notifications" | "lifecycle" | "reportError">;

export type ReminderController = StoreApi<ReminderState> & {
	refreshReminders: () => Promise<void>;
	/** Never rejects. */
	requestPermission: () => Promise<void>;
	/** Resolves when no call to the notification service is in progress. */
	stop: () => Promise<void>;
};

/** Keeps the phone's scheduled reminders synchronized with the plan. */
export function startReminders(
	store: UserStore,
	{ notifications, lifecycle, reportError }: ReminderServices,
): ReminderController {
	const stateStore = createStore<ReminderState>(() => ({ permissionStatus: null }));
	let permission: NotificationPermission | undefined;
	// Null while unknown: during an update, and at launch, since a force-stop removes Android's alarms.
	let scheduledNotifications: LocalNotification[] | null = null;

	function listExpectedNotifications(): LocalNotification[] {
		return permission?.status === "granted"
			? selectReminderNotifications(store.getState(), store.getNow(), permission)
			: [];
	}

	async function cancelObsoleteReminders(
		expectedNotifications: LocalNotification[],
	): Promise<void> {
		const scheduledIds = (await notifications.listScheduledIds()).filter(isReminderId);
		const expectedIds = expectedNotifications.map(({ id }) => id);
		for (const id of difference(scheduledIds, expectedIds)) {
			await notifications.cancelNotification(id);
		}
	}

	async function scheduleReminders(changedNotifications: LocalNotification[]): Promise<void> {
		for (const notification of changedNotifications) {
			const delayMs = notification.fireAt.getTime() - store.getNow().getTime();
			if (delayMs >= MIN_TRIGGER_DELAY_MS) {
				await notifications.scheduleNotification(notification);
			}
		}
	}

	async function synchronizeReminders(): Promise<void> {
		permission = await notifications.getPermission();
		stateStore.setState({ permissionStatus: permission.status });

		const expectedNotifications = listExpectedNotifications();
		const previousNotifications = scheduledNotifications ?? [];
		scheduledNotifications = null;
		await cancelObsoleteReminders(expectedNotifications);
		await scheduleReminders(differenceWith(expectedNotifications, previousNotifications, isEqual));
		scheduledNotifications = expectedNotifications;
	}

	const task = createRetryingTask(synchronizeReminders, reportError);
	const unsubscribeFromForeground = lifecycle.subscribeToForeground(task.runNow);
	const unsubscribeFromStore = subscribeToPlan(store, () => {
		if (!isEqual(listExpectedNotifications(), scheduledNotifications)) {
			void task.runNow();
		}
	});

	async function requestPermission(): Promise<void> {
		await notifications.requestPermission().catch(reportError);
		await task.runNow();
	}

	function stop(): Promise<void> {
		unsubscribeFromForeground();
		unsubscribeFromStore();
		return task.stop();
	}

	void task.runNow();
	return { ...stateStore, refreshReminders: task.runNow, requestPermission, stop };
}
