import { useStore } from "zustand";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import type { FailureKind } from "@/services/api/ApiError";
import { selectUnsyncedCounts } from "@/store/selectors/syncSelectors";

/** Why the last sync of records, and the last upload, failed. Each is null after a success. */
export type BackupFailures = { syncFailure: FailureKind | null; uploadFailure: FailureKind | null };

export function useBackupFailures(): BackupFailures {
	const { sync, mediaTransfer } = useUserRuntime();
	const syncFailure = useStore(sync, (state) => state.failureKind);
	const lastUploadFailure = useStore(mediaTransfer, (state) => state.failureKind);
	// The user can delete the failed file before its next retry.
	const uploadFailure = useUserState((state) =>
		lastUploadFailure !== null && selectUnsyncedCounts(state).mediaCount > 0
			? lastUploadFailure
			: null,
	);
	return { syncFailure, uploadFailure };
}
