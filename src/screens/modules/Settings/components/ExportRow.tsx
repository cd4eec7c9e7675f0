import type { ReactNode } from "react";
import ListRow from "@/components/ListRow";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectSessionsCsv } from "@/store/selectors/progressSelectors";

export default function ExportRow(): ReactNode {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	async function handlePress(): Promise<void> {
		try {
			await services.shareCsvFile("whittle-sessions.csv", selectSessionsCsv(store.getState()));
		} catch (error) {
			services.reportError(error);
			toasts.showToast({ message: getText("progress.exportFailed") });
		}
	}

	return (
		<ListRow
			icon="share-outline"
			title={getText("settings.export")}
			hasChevron
			onPress={handlePress}
		/>
	);
}
