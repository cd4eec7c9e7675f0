import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import SectionTitle from "@/components/SectionTitle";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectUnsyncedCounts } from "@/store/selectors/syncSelectors";
import { formatUnsyncedItems } from "../utils/formatUnsyncedItems";
import BackupStatusRow from "./BackupStatusRow";
import ExportRow from "./ExportRow";

export default function AccountSection(): ReactNode {
	const navigation = useNavigation();
	const { services, account } = useRuntime();
	const { store, widget } = useUserRuntime();
	const email = useUserState((state) => state.user.email);

	async function handleSignOutPress(): Promise<void> {
		await widget.refreshWidget();
		const items = formatUnsyncedItems(selectUnsyncedCounts(store.getState()));
		// Changes that are neither stored nor synced would be lost. The write error's banner says so.
		if (items !== null && !(await store.flushWrites())) {
			return;
		}
		const isConfirmed = await services.requestConfirmation({
			title: getText("settings.signOutTitle"),
			message:
				items === null
					? getText("settings.signOutSynced")
					: getText("settings.signOutUnsynced", { items }),
			confirmLabel: getText("settings.signOut"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed) {
			await account.signOut();
		}
	}

	return (
		<>
			<SectionTitle title={getText("settings.account")} />
			<ListCard>
				<ListRow icon="person-outline" title={email} />
				<BackupStatusRow onPress={() => navigation.navigate("Backup")} />
				<ExportRow />
				<ListRow
					icon="log-out-outline"
					title={getText("settings.signOut")}
					onPress={handleSignOutPress}
				/>
			</ListCard>
			<ListCard>
				<ListRow
					icon="trash-outline"
					isDestructive
					title={getText("settings.deleteAccount")}
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</ListCard>
		</>
	);
}
