import type { ReactNode } from "react";
import IconButton from "@/components/IconButton";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";

type Props = { media: StoredMedia };

export default function SaveButton({ media }: Props): ReactNode {
	const { services, toasts } = useRuntime();
	const { mediaTransfer } = useUserRuntime();
	const { isPending, runAction } = useAsyncAction(saveFile, getText("media.errors.saveFailed"));

	async function saveFile(): Promise<void> {
		const isSaved = await services.saveToLibrary(await mediaTransfer.loadFile(media.id));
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
