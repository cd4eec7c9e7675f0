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
	const { notifications, reportError } = services;
	const runSerially = pLimit(1);
	let latestUpdate = Promise.resolve();
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function enqueueUpdate(update: () => Promise<void>): void {
		latestUpdate = runSerially(update).catch(reportError);
	}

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
		if (previous.running && isFinished(countdown)) {
			handleFinish(previous);
			return;
		}
		if (countdown.running && !previous.running) {
			enqueueUpdate(notifications.requestPermission);
		}
		enqueueUpdate(() => setNotificationTime(getDeadline(countdown)));
		checkDeadline();
	}

	function handleFinish(previous: FocusTimerState): void {
		const now = store.getNow();
		ambientPlayer.stopIfPreferred();
		// At its deadline the scheduled notification fires. An adjustment can end it before that.
		if (getRemainingSec(previous, now) > 0) {
			enqueueUpdate(() => setNotificationTime(now));
		}
	}

	const subscriptions = [
		store.subscribe(({ focus }, previous) => {
			if (focus.countdown !== previous.focus.countdown) {
				handleCountdownChange(focus.countdown, previous.focus.countdown);
			}
		}),
		services.lifecycle.subscribeToForeground(checkDeadline),
		// Android suspends JS timers in the background, where only the player's status events arrive.
		services.ambientOutput.subscribeToStatus(checkDeadline),
	];
	checkDeadline();
	// A sign-out, or a force-stop on Android, has removed the notification of a running countdown.
	const initialDeadline = getDeadline(store.getState().focus.countdown);
	if (initialDeadline) {
		enqueueUpdate(() => setNotificationTime(initialDeadline));
	}

	return () => {
		clearTimeout(timeout);
		subscriptions.forEach((unsubscribe) => unsubscribe());
		return latestUpdate;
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
