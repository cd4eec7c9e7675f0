import { cascadeDeletions } from "@/store/actions/cascadeDeletions";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { updateSyncCheckpoint } from "@/store/actions/syncActions";
import type { UserStore } from "@/store/userStore";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import type { SyncContext } from "./syncContext";

/** Pulls, reconciles the plan and pushes. Rejects if it has to be retried. */
export async function synchronizeRecords(context: SyncContext): Promise<void> {
	const { store } = context;
	await pullChanges(context);
	restoreInvariants(store);
	updateSyncCheckpoint(store, { isAwaitingDownload: false });
	await pushChanges(context);
	restoreInvariants(store);
	updateSyncCheckpoint(store, { lastSyncedAt: store.getNow().toISOString() });
}

/** Applies the local consequences of records that came from the server. */
function restoreInvariants(store: UserStore): void {
	cascadeDeletions(store);
	reconcilePlan(store);
}
