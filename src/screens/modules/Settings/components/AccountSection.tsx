import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import SectionTitle from "@/components/SectionTitle";
import { useOpenPrivacyPage } from "@/hooks/useOpenPrivacyPage";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { confirmSignOut } from "@/runtime/confirmSignOut";
import BackupStatusRow from "./BackupStatusRow";
import ExportRow from "./ExportRow";

export default function AccountSection(): ReactNode {
	const navigation = useNavigation();
	const { services, account } = useRuntime();
	const userRuntime = useUserRuntime();
	const email = useUserState((state) => state.user.email);
	const openPrivacyPage = useOpenPrivacyPage();

	async function handleSignOutPress(): Promise<void> {
		if (await confirmSignOut(services, userRuntime)) {
			await account.signOut();
		}
	}

	return (
		<>
			<SectionTitle title={getText("settings.data")} />
			<ListCard>
				<BackupStatusRow onPress={() => navigation.navigate("Backup")} />
				<ExportRow />
				<ListRow
					icon="shield-checkmark-outline"
					title={getText("settings.privacy")}
					hasChevron
					onPress={openPrivacyPage}
				/>
			</ListCard>
			<SectionTitle title={getText("settings.account")} />
			<ListCard>
				<ListRow icon="person-outline" title={email} />
				<ListRow
					icon="key-outline"
					title={getText("settings.changePassword")}
					hasChevron
					onPress={() => navigation.navigate("ChangePassword")}
				/>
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
