import compact from "lodash/compact";
import type { FailureKind } from "@/services/api/ApiError";
import { selectRefusedRecords, selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import type { UserState } from "@/store/userStore";

/** Why the last sync of records, and the last upload, failed. Each is null after a success. */
export type BackupFailures = { syncFailure: FailureKind | null; uploadFailure: FailureKind | null };

type BackupStatus = "synced" | "syncing" | "waiting" | "failed" | "outdated";

export function selectBackupStatus(
	state: UserState,
	{ syncFailure, uploadFailure }: BackupFailures,
): BackupStatus {
	const failureKinds = compact([syncFailure, uploadFailure]);
	if (failureKinds.includes("incompatibleResponse")) {
		return "outdated";
	}
	if (failureKinds.some((kind) => kind !== "network") || selectRefusedRecords(state).length > 0) {
		return "failed";
	}
	const { changeCount, mediaCount } = selectUnsyncedCounts(state);
	if (changeCount + mediaCount === 0 && state.syncCheckpoint.lastSyncedAt !== null) {
		return "synced";
	}
	return failureKinds.includes("network") ? "waiting" : "syncing";
}
