import type { ReactNode } from "react";
import ListRow from "@/components/ListRow";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectSessionsCsv } from "@/store/selectors/progressSelectors";

export default function ExportRow(): ReactNode {
	const { shareCsvFile } = useServices();
	const store = useUserStore();
	const { runAction } = useAsyncAction(
		() => shareCsvFile("whittle-sessions.csv", selectSessionsCsv(store.getState())),
		getText("settings.exportFailed"),
	);

	return (
		<ListRow
			icon="share-outline"
			title={getText("settings.export")}
			hasChevron
			onPress={runAction}
		/>
	);
}
