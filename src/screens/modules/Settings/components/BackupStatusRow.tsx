import compact from "lodash/compact";
import type { ReactNode } from "react";
import ListRow from "@/components/ListRow";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { useUserState } from "@/hooks/useUserStore";
import { formatDate, formatTime } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectRefusedRecords, selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import type { UserState } from "@/store/userStore";
import { type BackupFailures, useBackupFailures } from "../hooks/useBackupFailures";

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

function selectBackupStatus(
	state: UserState,
	{ syncFailure, uploadFailure }: BackupFailures,
): keyof typeof STATUS_ICONS {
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
