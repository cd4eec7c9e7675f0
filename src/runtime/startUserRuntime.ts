import type { AmbientPlayer } from "@/audio/createAmbientPlayer";
import { startCountdownObserver } from "@/focus/startCountdownObserver";
import { type MediaTransfer, startMediaTransfer } from "@/media/startMediaTransfer";
import type { Services } from "@/services/services";
import type { UserStore } from "@/store/userStore";
import type { SendAuthorized } from "@/sync/connection";
import { startSync, type SyncController } from "@/sync/startSync";
import { startPlanReconciler } from "./startPlanReconciler";

/** A signed-in user's store and the observers that act on it. */
export type UserRuntime = {
	/** Differs for each sign-in, also of the same user. */
	instanceId: string;
	store: UserStore;
	sendAuthorized: SendAuthorized;
	sync: SyncController;
	mediaTransfer: MediaTransfer;
	stop: () => Promise<void>;
};

export function startUserRuntime(
	store: UserStore,
	sendAuthorized: SendAuthorized,
	{ services, ambientPlayer }: { services: Services; ambientPlayer: AmbientPlayer },
): UserRuntime {
	const stopPlanReconciler = startPlanReconciler(store, services.lifecycle);
	const sync = startSync({ store, api: services.api, sendAuthorized }, services);

	const mediaTransfer = startMediaTransfer({ store, services, sendAuthorized });
	const stopCountdownObserver = startCountdownObserver(store, ambientPlayer, services);

	async function stop(): Promise<void> {
		stopPlanReconciler();
		sync.stop();
		mediaTransfer.stop();
		ambientPlayer.selectTrack(null);
		await stopCountdownObserver();
	}

	return { instanceId: services.createId(), store, sendAuthorized, sync, mediaTransfer, stop };
}
