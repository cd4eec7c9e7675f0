import type { ReactNode } from "react";
import IconButton from "@/components/IconButton";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { useMediaExport } from "../hooks/useMediaExport";

type Props = { media: StoredMedia };

export default function SaveButton({ media }: Props): ReactNode {
	const { services, toasts } = useRuntime();
	const { isPending, runAction } = useMediaExport(
		media.id,
		saveFile,
		getText("media.errors.saveFailed"),
	);

	async function saveFile(uri: string): Promise<void> {
		const isSaved = await services.saveToLibrary(uri);
		const action = {
			label: getText("common.openSettings"),
			onPress: services.lifecycle.openSystemSettings,
		};
		toasts.showToast(
			isSaved
				? { message: getText("viewer.saved") }
				: { message: getText("viewer.saveDenied"), action },
		);
	}

	return (
		<IconButton
			icon="download-outline"
			label={getText("viewer.save")}
			isDisabled={media.localPath === null || isPending}
			onPress={runAction}
		/>
	);
}
