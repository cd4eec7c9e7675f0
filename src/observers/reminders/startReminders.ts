import differenceWith from "lodash/differenceWith";
import isEqual from "lodash/isEqual";
import { createStore, type StoreApi } from "zustand/vanilla";
import { buildReminders } from "@/domain/reminders/buildReminders";
import {
	type LocalNotification,
	MIN_TRIGGER_DELAY_MS,
	type NotificationPermission,
} from "@/services/notifications";
import type { Services } from "@/services/services";
import { selectUpcomingSessions } from "@/store/selectors/planSelectors";
import type { UserStore } from "@/store/userStore";
import { createRetryingTask } from "@/utils/createRetryingTask";
import { buildReminderNotification, REMINDER_ID_PREFIX } from "./reminderContent";

/** iOS holds 64 pending notifications, and the Focus countdown needs one. */
const MAX_REMINDER_COUNT = 60;

type ReminderState = { permissionStatus: NotificationPermission["status"] | null };

export type ReminderController = StoreApi<ReminderState> & {
	refreshReminders: () => Promise<void>;
	requestPermission: () => Promise<void>;
	/** Resolves when no call to the system is in progress any more. */
	stop: () => Promise<void>;
};

/** Keeps the phone's scheduled reminders synchronized with the plan. */
export function startReminders(
	store: UserStore,
	{
		notifications,
		lifecycle,
		reportError,
	}: Pick<Services, "notifications" | "lifecycle" | "reportError">,
): ReminderController {
	const stateStore = createStore<ReminderState>(() => ({ permissionStatus: null }));
	// Null means unknown, as at launch: a force-stop on Android removes the alarms.
	let registered: LocalNotification[] | null = null;
	let isBodyHiddenWhenLocked = false;

	function buildExpectedNotifications(): LocalNotification[] {
		const state = store.getState();
		const { dailyReminderTime } = state.user;
		const sessions =
			stateStore.getState().permissionStatus === "granted" ? selectUpcomingSessions(state) : [];
		return buildReminders({
			hobbies: state.hobbies,
			sessions,
			dailyReminderTime,
			now: store.getNow(),
		})
			.slice(0, MAX_REMINDER_COUNT)
			.map((reminder) => buildReminderNotification(state, reminder, isBodyHiddenWhenLocked));
	}

	const task = createRetryingTask(async () => {
		const permission = await notifications.getPermission();
		isBodyHiddenWhenLocked = permission.isBodyHiddenWhenLocked;
		stateStore.setState({ permissionStatus: permission.status });

		const expected = buildExpectedNotifications();
		const changed = differenceWith(expected, registered ?? [], isEqual);
		registered = null;
		for (const id of await notifications.listScheduledIds()) {
			if (
				id.startsWith(REMINDER_ID_PREFIX) &&
				!expected.some((notification) => notification.id === id)
			) {
				await notifications.cancelNotification(id);
			}
		}
		for (const notification of changed) {
			if (notification.fireAt.getTime() - store.getNow().getTime() >= MIN_TRIGGER_DELAY_MS) {
				await notifications.scheduleNotification(notification);
			}
		}
		registered = expected;
	}, reportError);

	const subscriptions = [
		lifecycle.subscribeToForeground(task.runNow),
		store.subscribe(() => {
			if (!isEqual(buildExpectedNotifications(), registered)) {
				void task.runNow();
			}
		}),
	];
	void task.runNow();

	return {
		...stateStore,
		refreshReminders: task.runNow,
		requestPermission: () => notifications.requestPermission().then(task.runNow),
		stop() {
			subscriptions.forEach((unsubscribe) => unsubscribe());
			return task.stop();
		},
	};
}
