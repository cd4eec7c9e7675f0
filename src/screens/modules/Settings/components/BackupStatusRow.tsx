import type { ReactNode } from "react";
import { useStore } from "zustand";
import ListRow from "@/components/ListRow";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { formatDate, formatTime } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { SyncStatus } from "@/observers/sync/startSync";
import { selectRefusedRecords, selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import type { UserState } from "@/store/userStore";

const STATUS_ICONS = {
	synced: "cloud-done-outline",
	syncing: "cloud-upload-outline",
	waiting: "cloud-offline-outline",
	refused: "alert-circle-outline",
} as const;

type Props = { onPress?: () => void };

export default function BackupStatusRow({ onPress }: Props): ReactNode {
	const syncStatus = useStore(useUserRuntime().sync).status;
	const status = useUserState((state) => selectBackupStatus(state, syncStatus));
	const caption = useUserState(formatLastSync);
	return (
		<ListRow
			icon={STATUS_ICONS[status]}
			title={getText(`backup.status.${status}`)}
			caption={caption}
			isDestructive={status === "refused"}
			hasChevron={onPress !== undefined}
			onPress={onPress}
		/>
	);
}

function selectBackupStatus(state: UserState, syncStatus: SyncStatus): keyof typeof STATUS_ICONS {
	if (selectRefusedRecords(state).length > 0) {
		return "refused";
	}
	const { changeCount, mediaCount } = selectUnsyncedCounts(state);
	if (changeCount + mediaCount === 0) {
		return "synced";
	}
	return syncStatus === "failed" ? "waiting" : "syncing";
}

function formatLastSync({ syncCheckpoint, today }: UserState): string {
	if (syncCheckpoint.lastSyncedAt === null) {
		return getText("backup.neverSynced");
	}
	const instant = new Date(syncCheckpoint.lastSyncedAt);
	const date = toCalendarDate(instant);
	return getText("backup.lastSynced", {
		time: date === today ? formatTime(instant) : formatDate(date, "dayMonthAndYear"),
	});
}
