import {
	type CalendarTriggerInput,
	type NotificationRequestInput,
	type NotificationTriggerInput,
	SchedulableTriggerInputTypes,
} from "expo-notifications";
import { Platform } from "react-native";
import { type LocalNotification, MIN_TRIGGER_DELAY_MS } from "@/services/notifications";

export function buildRequest(notification: LocalNotification): NotificationRequestInput {
	const { id, title, body, payload } = notification;
	return {
		identifier: id,
		content: {
			title,
			body,
			data: payload,
			sound: true,
			...(Platform.OS === "ios" && { categoryIdentifier: payload.kind }),
		},
		trigger: buildTrigger(notification),
	};
}

function buildTrigger({ fireAt, payload }: LocalNotification): NotificationTriggerInput {
	const channelId = payload.kind;
	const isDue = fireAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS;
	if (isDue) {
		return { channelId };
	}
	// Android has no one-time calendar trigger, so there a reload corrects it after travel.
	if (payload.kind === "reminder" && Platform.OS === "ios") {
		return buildCalendarTrigger(fireAt);
	}
	return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId };
}

/** Without a `timezone`, the trigger matches the phone's clock in whichever zone it is by then. */
function buildCalendarTrigger(fireAt: Date): CalendarTriggerInput {
	return {
		type: SchedulableTriggerInputTypes.CALENDAR,
		year: fireAt.getFullYear(),
		month: fireAt.getMonth() + 1,
		day: fireAt.getDate(),
		hour: fireAt.getHours(),
		minute: fireAt.getMinutes(),
	};
}
