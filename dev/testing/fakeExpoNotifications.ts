import { IosAllowsPreviews } from "expo-notifications/build/NotificationPermissions.types";
import { parseTrigger } from "expo-notifications/build/scheduleNotificationAsync";
import { Platform } from "react-native";

export { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
export { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";
export { IosAllowsPreviews };

/** After this many denials the system shows no further prompt. */
export const MAX_DENIAL_COUNT = Platform.select({ ios: 1, android: 2 });

function createDefaultState() {
	return {
		isGranted: false,
		denialCount: 0,
		/** The user's answer to the next permission prompt. */
		willGrant: true,
		promptCount: 0,
		allowsPreviews: IosAllowsPreviews.WHEN_AUTHENTICATED,
		lastResponse: null,
		requests: new Map(),
		/** Android channels and iOS categories, by id. */
		kinds: new Map(),
		handler: null,
		receivedListener: null,
	};
}

/** The phone's side of expo-notifications, with each platform's default settings. */
export const system = {
	...createDefaultState(),
	reset: () => void Object.assign(system, createDefaultState()),
	listRequests: () => [...system.requests.values()],
	listFireDates: () => system.listRequests().map(({ trigger }) => getFireDate(trigger)),
	readLockScreen({ content: { title, body, categoryIdentifier } }) {
		if (Platform.OS === "android" || system.allowsPreviews === IosAllowsPreviews.ALWAYS) {
			return { title, body };
		}
		const { showTitle, previewPlaceholder = "Notification" } = system.kinds.get(categoryIdentifier);
		return { title: showTitle ? title : "Whittle", body: previewPlaceholder };
	},
	deliverInForeground(request) {
		system.receivedListener({ request });
		return system.handler.handleNotification({ request });
	},
};

/** A calendar trigger without a time zone matches the clock of the phone's current one. */
function getFireDate({ type, date, year, month, day, hour, minute }) {
	return type === "calendar" ? new Date(year, month - 1, day, hour, minute) : date;
}

export async function getPermissionsAsync() {
	const ios = Platform.OS === "ios" ? { allowsPreviews: system.allowsPreviews } : undefined;
	return { granted: system.isGranted, canAskAgain: system.denialCount < MAX_DENIAL_COUNT, ios };
}

export async function requestPermissionsAsync() {
	system.promptCount += 1;
	system.isGranted = system.willGrant;
	system.denialCount += system.willGrant ? 0 : 1;
}

export async function scheduleNotificationAsync(request) {
	if (Platform.OS === "android" && parseTrigger(request.trigger).type === "calendar") {
		throw new Error("Android has no calendar trigger");
	}
	const kindId =
		Platform.OS === "ios" ? request.content.categoryIdentifier : request.trigger.channelId;
	if (!system.kinds.has(kindId)) {
		throw new Error(`the channel or category ${kindId} is not registered`);
	}
	system.requests.set(request.identifier, request);
}

export function addNotificationReceivedListener(receivedListener) {
	Object.assign(system, { receivedListener });
	return { remove() {} };
}

export const setNotificationHandler = (handler) => Object.assign(system, { handler });
export const setNotificationChannelAsync = async (id, options) => system.kinds.set(id, options);
export const setNotificationCategoryAsync = async (id, _actions, options) =>
	system.kinds.set(id, options);
export const getAllScheduledNotificationsAsync = async () => system.listRequests();
export const cancelScheduledNotificationAsync = async (id) => system.requests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.requests.clear();
export const dismissAllNotificationsAsync = async () => {};
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => Object.assign(system, { lastResponse: null });
