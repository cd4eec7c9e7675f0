import { useStore } from "zustand";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import type { BackupFailures } from "../utils/selectBackupStatus";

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
