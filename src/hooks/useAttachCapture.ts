import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { UnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { getText } from "@/i18n/getText";
import { attachCapture, type Attachment, FileTooLargeError } from "@/observers/media/attachCapture";
import { useRuntime } from "./useRuntime";
import { useUserStore } from "./useUserStore";

/** Returns a function that attaches the results of `getAttachments`, and shows any failure. */
export function useAttachCapture(): (getAttachments: () => Promise<Attachment[]>) => Promise<void> {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	function handleError(error: unknown): void {
		if (error instanceof FileTooLargeError) {
			toasts.showToast({ message: getText("media.errors.tooLarge") });
		} else if (error instanceof UnreadableMediaError) {
			toasts.showToast({ message: getText("media.errors.unreadable") });
		} else if (error instanceof UnsupportedVideoError) {
			toasts.showToast({ message: getText("media.errors.videoNotAdded") });
		} else {
			services.reportError(error);
			toasts.showToast({ message: getText("media.errors.saveFailed") });
		}
	}

	return async (getAttachments) => {
		const attachments = await getAttachments().catch(handleError);
		for (const attachment of attachments ?? []) {
			await attachCapture({ store, services }, attachment).catch(handleError);
		}
	};
}
