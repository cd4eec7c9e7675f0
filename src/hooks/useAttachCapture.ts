import { getText } from "@/i18n/getText";
import { attachCapture, type Attachment, FileTooLargeError } from "@/observers/media/attachCapture";
import { useRuntime } from "./useRuntime";
import { useUserStore } from "./useUserStore";

/** Returns a function that attaches whatever `getAttachments` yields, and shows any failure. */
export function useAttachCapture(): (getAttachments: () => Promise<Attachment[]>) => Promise<void> {
	const { services, toasts } = useRuntime();
	const store = useUserStore();

	function showError(error: unknown): void {
		const reason = error instanceof FileTooLargeError ? "tooLarge" : "saveFailed";
		toasts.showToast({ message: getText(`media.errors.${reason}`) });
	}

	return async (getAttachments) => {
		const attachments = await getAttachments().catch(showError);
		for (const attachment of attachments ?? []) {
			await attachCapture({ store, services }, attachment).catch(showError);
		}
	};
}
