import type { ReactNode } from "react";
import { useStore } from "zustand";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/sheet/Sheet";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { formatUnsyncedItems } from "@/runtime/formatUnsyncedItems";
import { requeueRefusedRecords } from "@/store/actions/syncActions";
import { selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import BackupStatusRow from "../components/BackupStatusRow";
import RejectedRecords from "../components/RejectedRecords";
import { useBackupFailures } from "../hooks/useBackupFailures";

export default function BackupScreen(): ReactNode {
	const { store, sync, mediaTransfer } = useUserRuntime();
	const { status } = useStore(sync);
	const { syncFailure, uploadFailure } = useBackupFailures();
	const items = formatUnsyncedItems(useUserState(selectUnsyncedCounts));

	function handleSyncPress(): void {
		requeueRefusedRecords(store);
		void sync.syncNow().then(mediaTransfer.uploadNow);
	}

	return (
		<Sheet
			title={getText("backup.title")}
			footer={
				<Button
					label={getText("backup.syncNow")}
					isBusy={status === "syncing"}
					onPress={handleSyncPress}
				/>
			}
		>
			{syncFailure !== null && (
				<Banner icon="cloud-offline-outline" message={getText(`backup.failure.${syncFailure}`)} />
			)}
			{uploadFailure !== null && uploadFailure !== syncFailure && (
				<Banner
					icon="images-outline"
					message={getText("backup.uploadFailure", {
						reason: getText(`backup.failure.${uploadFailure}`),
					})}
				/>
			)}
			<ListCard>
				<BackupStatusRow />
				{items !== null && (
					<ListRow
						icon="phone-portrait-outline"
						title={getText("backup.waitingItems", { items })}
					/>
				)}
			</ListCard>
			<RejectedRecords />
		</Sheet>
	);
}
