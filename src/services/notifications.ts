import type { Unsubscribe } from "./system";

export type NotificationPayload = {
	kind: "reminder" | "countdown";
	/** The link that a tap opens. */
	url: string;
	sessionIds: string[];
};

export type LocalNotification = {
	id: string;
	/** A reminder keeps this local time after travel where the platform can. A countdown does not. */
	fireAt: Date;
	title: string;
	body: string;
	payload: NotificationPayload;
};

export type NotificationPermission = {
	status: "granted" | "denied" | "undetermined";
	/** True only if the system hides a notification's body until the phone is unlocked. */
	isBodyHiddenWhenLocked: boolean;
};

export type NotificationService = {
	getPermission: () => Promise<NotificationPermission>;
	/** Shows the system's prompt, unless the user has answered it before. */
	requestPermission: () => Promise<void>;
	/** Replaces any scheduled notification with the same id. One that is due is shown at once. */
	scheduleNotification: (notification: LocalNotification) => Promise<void>;
	cancelNotification: (id: string) => Promise<void>;
	listScheduledIds: () => Promise<string[]>;
	/** Cancels the scheduled notifications and dismisses the delivered ones. */
	clearNotifications: () => Promise<void>;
	/** Reports each tap, starting with the one that launched the app. */
	subscribeToTaps: (listener: (payload: NotificationPayload) => void) => Unsubscribe;
	/** Reports each notification that fires while the app is in the foreground. */
	subscribeToDeliveries: (listener: (payload: NotificationPayload) => void) => Unsubscribe;
};

/** iOS rejects a date trigger that is in the past by the time it is registered. */
export const MIN_TRIGGER_DELAY_MS = 2000;
