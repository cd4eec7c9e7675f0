import pLimit from "p-limit";
import { FOCUS_URL } from "@/domain/links";
import {
	type FocusTimerState,
	getDeadline,
	getRemainingSec,
	isFinished,
} from "@/domain/timing/focusTimer";
import { getText } from "@/i18n/getText";
import type { LocalNotification } from "@/services/notifications";
import type { Services } from "@/services/services";
import { finishExpiredCountdown } from "@/store/actions/focusActions";
import type { UserStore } from "@/store/userStore";
import type { AmbientPlayer } from "../audio/createAmbientPlayer";

const NOTIFICATION_ID = "countdown";

/**
 * Finishes the Focus countdown at its deadline, and keeps its notification scheduled for that
 * instant. Returns the function that stops observing.
 */
export function startCountdownObserver(
	store: UserStore,
	ambientPlayer: AmbientPlayer,
	services: Services,
): () => Promise<void> {
	const { notifications } = services;
	const enqueueUpdate = pLimit(1);
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function checkDeadline(): void {
		finishExpiredCountdown(store);
		const { countdown } = store.getState().focus;
		clearTimeout(timeout);
		if (countdown.running) {
			timeout = setTimeout(
				checkDeadline,
				Math.ceil(getRemainingSec(countdown, store.getNow()) * 1000),
			);
		}
	}

	async function setNotificationTime(fireAt: Date | null): Promise<void> {
		await notifications.cancelNotification(NOTIFICATION_ID);
		if (fireAt) {
			await notifications.scheduleNotification(buildNotification(fireAt));
		}
	}

	function handleCountdownChange(countdown: FocusTimerState, previous: FocusTimerState): void {
		const now = store.getNow();
		if (countdown.running && !previous.running) {
			void enqueueUpdate(notifications.requestPermission);
		}
		if (!previous.running || !isFinished(countdown)) {
			void enqueueUpdate(() => setNotificationTime(getDeadline(countdown)));
			return checkDeadline();
		}
		ambientPlayer.stopIfPreferred();
		// At its deadline the scheduled notification fires. An adjustment can end it before that.
		if (getRemainingSec(previous, now) > 0) {
			void enqueueUpdate(() => setNotificationTime(now));
		}
	}

	const subscriptions = [
		store.subscribe(({ focus }, previous) => {
			if (focus.countdown !== previous.focus.countdown) {
				handleCountdownChange(focus.countdown, previous.focus.countdown);
			}
		}),
		services.lifecycle.subscribeToForeground(checkDeadline),
		// Android suspends JS timers in the background, where only playback reports arrive.
		services.ambientOutput.subscribeToStatus(checkDeadline),
	];
	checkDeadline();
	// A sign-out, or a force-stop on Android, has removed the notification of a running countdown.
	const initialDeadline = getDeadline(store.getState().focus.countdown);
	if (initialDeadline) {
		void enqueueUpdate(() => setNotificationTime(initialDeadline));
	}

	return () => {
		clearTimeout(timeout);
		subscriptions.forEach((unsubscribe) => unsubscribe());
		return enqueueUpdate(async () => {});
	};
}

function buildNotification(fireAt: Date): LocalNotification {
	return {
		id: NOTIFICATION_ID,
		fireAt,
		title: getText("focus.finished"),
		body: getText("notifications.countdownBody"),
		payload: { kind: "countdown", url: FOCUS_URL, sessionIds: [] },
	};
}
