import type { ReactNode } from "react";
import ListRow from "@/components/ListRow";
import { buildSessionsCsv } from "@/domain/progress/buildSessionsCsv";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { listRecords } from "@/utils/recordIndex";

export default function ExportRow(): ReactNode {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	function handlePress(): void {
		const { hobbies, sessions } = store.getState();
		services
			.shareCsvFile(
				"whittle-sessions.csv",
				buildSessionsCsv({ hobbies, sessions: listRecords(sessions.byShard) }),
			)
			.catch(() => toasts.showToast({ message: getText("media.errors.saveFailed") }));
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
