import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";

/**
 * While `hasUnsavedChanges` is true, asks before any action removes the screen. Returns a function
 * that closes the screen without asking.
 */
export function useDiscardPrompt(hasUnsavedChanges: boolean): () => void {
	const navigation = useNavigation();
	const { requestConfirmation } = useServices();
	const closeScreen = useCloseScreen();
	const isPromptSuppressed = useRef(false);

	usePreventRemove(hasUnsavedChanges, async ({ data }) => {
		const shouldClose =
			isPromptSuppressed.current ||
			(await requestConfirmation({
				title: getText("editor.discardTitle"),
				message: getText("editor.discardMessage"),
				confirmLabel: getText("editor.discard"),
				cancelLabel: getText("editor.keepEditing"),
			}));
		if (shouldClose) {
			navigation.dispatch(data.action);
		}
	});

	return () => {
		isPromptSuppressed.current = true;
		closeScreen();
	};
}
