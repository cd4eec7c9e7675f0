import type { ReactNode } from "react";
import ListRow from "@/components/ListRow";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { useUserState } from "@/hooks/useUserStore";
import { formatDate, formatTime } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { UserState } from "@/store/userStore";
import { useBackupFailures } from "../hooks/useBackupFailures";
import { selectBackupStatus } from "../utils/selectBackupStatus";

const STATUS_ICONS = {
	synced: "cloud-done-outline",
	syncing: "cloud-upload-outline",
	waiting: "cloud-offline-outline",
	failed: "alert-circle-outline",
	outdated: "arrow-up-circle-outline",
} as const;

type Props = { onPress?: () => void };

export default function BackupStatusRow({ onPress }: Props): ReactNode {
	const failures = useBackupFailures();
	const status = useUserState((state) => selectBackupStatus(state, failures));
	const caption = useUserState(formatLastSync);
	return (
		<ListRow
			icon={STATUS_ICONS[status]}
			title={getText(`backup.status.${status}`)}
			caption={caption}
			isDestructive={status === "failed" || status === "outdated"}
			hasChevron={onPress !== undefined}
			onPress={onPress}
		/>
	);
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
