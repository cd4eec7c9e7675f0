import uniq from "lodash/uniq";
import { buildSessionUrl, HOME_URL } from "@/domain/links";
import { buildReminders, type Reminder } from "@/domain/reminders/buildReminders";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import type { LocalNotification, NotificationPermission } from "@/services/notifications";
import { selectRemindableSessions } from "@/store/selectors/planSelectors";
import { selectSessionHobby } from "@/store/selectors/sessionSelectors";
import type { UserState } from "@/store/userStore";

const REMINDER_ID_PREFIX = "reminder-";

/** iOS holds 64 pending notifications, and the Focus countdown needs one. */
const MAX_REMINDER_COUNT = 60;

export function isReminderId(notificationId: string): boolean {
	return notificationId.startsWith(REMINDER_ID_PREFIX);
}

/** Returns the notifications of the reminders after `now`, earliest first. */
export function selectReminderNotifications(
	state: UserState,
	now: Date,
	{ isBodyHiddenWhenLocked }: NotificationPermission,
): LocalNotification[] {
	const reminders = buildReminders({
		hobbies: state.hobbies,
		sessions: selectRemindableSessions(state),
		dailyReminderTime: state.user.dailyReminderTime,
		now,
	});
	return reminders
		.slice(0, MAX_REMINDER_COUNT)
		.map((reminder) => buildReminderNotification(state, reminder, isBodyHiddenWhenLocked));
}

export function formatNamedReminder(state: UserState, sessionIds: readonly string[]): string {
	const names = uniq(sessionIds.flatMap((id) => selectSessionHobby(state, id)?.name ?? []));
	return names.length === 0
		? getText("notifications.reminderTitle")
		: getText("notifications.namedBody", { names: formatList(names) });
}

/** The title never names a hobby, and the body only where the lock screen will not show it. */
function buildReminderNotification(
	state: UserState,
	{ fireAt, sessionIds }: Reminder,
	isBodyHiddenWhenLocked: boolean,
): LocalNotification {
	const [sessionId] = sessionIds;
	const url = sessionId && sessionIds.length === 1 ? buildSessionUrl(sessionId) : HOME_URL;
	return {
		id: REMINDER_ID_PREFIX + Date.parse(fireAt),
		fireAt: new Date(fireAt),
		title: getText("notifications.reminderTitle"),
		body: isBodyHiddenWhenLocked
			? formatNamedReminder(state, sessionIds)
			: getText("notifications.privateBody", { count: sessionIds.length }),
		payload: { kind: "reminder", url, sessionIds },
	};
}
