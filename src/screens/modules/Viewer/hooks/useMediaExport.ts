import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";

/** An action that passes the file of `mediaId`, without its location, to `exportFile`. */
export function useMediaExport(
	mediaId: string,
	exportFile: (uri: string) => Promise<void>,
	failureMessage: string,
): AsyncAction {
	const { toasts } = useRuntime();
	const { mediaTransfer } = useUserRuntime();

	return useAsyncAction(async () => {
		try {
			await exportFile(await mediaTransfer.loadFileForExport(mediaId));
		} catch (error) {
			if (!(error instanceof UnsupportedVideoError)) {
				throw error;
			}
			toasts.showToast({ message: getText("media.errors.videoNotExported") });
		}
	}, failureMessage);
}
