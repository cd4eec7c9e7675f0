import { getText } from "@/i18n/getText";
import { useRuntime } from "./useRuntime";

/** Returns a function that shows `message` with an Undo button, which calls `undo`. */
export function useUndoToast(): (message: string, undo: () => void) => void {
	const { toasts } = useRuntime();
	return (message, undo) =>
		toasts.showToast({ message, action: { label: getText("common.undo"), onPress: undo } });
}
