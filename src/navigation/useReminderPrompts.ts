import { useEffect } from "react";
import { parseLink } from "@/domain/links";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { formatNamedReminder } from "@/observers/reminders/reminderContent";
import type { NotificationPayload } from "@/services/notifications";
import { selectHasReminders } from "@/store/selectors/hobbySelectors";

/**
 * Asks for permission once a reminder is on, and shows a reminder that fires while the app is open
 * as a quiet toast.
 */
export function useReminderPrompts(): void {
	const { services, toasts, links } = useRuntime();
	const { store, reminders } = useUserRuntime();
	const hasReminders = useUserState(selectHasReminders);

	useEffect(() => {
		if (hasReminders) {
			void reminders.requestPermission();
		}
	}, [hasReminders, reminders]);

	useEffect(() => {
		function showReminderToast({ kind, url, sessionIds }: NotificationPayload): void {
			if (kind !== "reminder") {
				return;
			}
			toasts.showToast({
				message: formatNamedReminder(store.getState(), sessionIds),
				action: {
					label: getText("sessionActions.open"),
					onPress: () => links.setState({ pendingLink: parseLink(url) }),
				},
			});
		}

		const unsubscribe = services.notifications.subscribeToDeliveries(showReminderToast);
		return () => unsubscribe();
	}, [services, store, toasts, links]);
}
