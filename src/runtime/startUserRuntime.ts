import type { StoreApi } from "zustand/vanilla";
import type { AmbientPlayer } from "@/observers/audio/createAmbientPlayer";
import { startCountdownObserver } from "@/observers/countdown/startCountdownObserver";
import { type MediaTransfer, startMediaTransfer } from "@/observers/media/startMediaTransfer";
import { startPlanReconciler } from "@/observers/plan/startPlanReconciler";
import { type ReminderController, startReminders } from "@/observers/reminders/startReminders";
import { trackDailyReminderTime } from "@/observers/reminders/trackDailyReminderTime";
import type { SendAuthorized } from "@/observers/sync/createAuthorizedSender";
import { startSync, type SyncController } from "@/observers/sync/startSync";
import { startWidget, type WidgetController } from "@/observers/widget/startWidget";
import type { Services } from "@/services/services";
import type { Preferences } from "@/settings/preferenceStore";
import type { UserStore } from "@/store/userStore";

/** A signed-in user's store and the observers that act on it. */
export type UserRuntime = {
	/** Differs for each sign-in, also of the same user. */
	instanceId: string;
	store: UserStore;
	sendAuthorized: SendAuthorized;
	sync: SyncController;
	mediaTransfer: MediaTransfer;
	reminders: ReminderController;
	widget: WidgetController;
	stop: () => Promise<void>;
};

type Dependencies = {
	services: Services;
	ambientPlayer: AmbientPlayer;
	preferences: StoreApi<Preferences>;
};

export function startUserRuntime(
	store: UserStore,
	sendAuthorized: SendAuthorized,
	{ services, ambientPlayer, preferences }: Dependencies,
): UserRuntime {
	const stopPlanReconciler = startPlanReconciler(store, services.lifecycle);
	const sync = startSync({ store, api: services.api, sendAuthorized }, services);

	const mediaTransfer = startMediaTransfer({ store, services, sendAuthorized });
	const reminders = startReminders(store, services);
	const stopReminderTimeTracking = trackDailyReminderTime(store, preferences);
	const widget = startWidget(store, services);
	const stopCountdownObserver = startCountdownObserver(store, ambientPlayer, services);

	async function stop(): Promise<void> {
		stopPlanReconciler();
		stopReminderTimeTracking();
		sync.stop();
		mediaTransfer.stop();
		ambientPlayer.selectTrack(null);
		// The last refresh moves the widget's completions into the store before it closes.
		await widget.refreshWidget();
		await Promise.all([widget.stop(), reminders.stop(), stopCountdownObserver()]);
	}

	return {
		instanceId: services.createId(),
		store,
		sendAuthorized,
		sync,
		mediaTransfer,
		reminders,
		widget,
		stop,
	};
}
