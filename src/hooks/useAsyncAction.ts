import { useState } from "react";
import { useRuntime } from "./useRuntime";

export type AsyncAction = { isPending: boolean; runAction: () => Promise<void> };

/** Runs one call of `action` at a time. A rejection is reported, and shows `failureMessage`. */
export function useAsyncAction(action: () => Promise<void>, failureMessage: string): AsyncAction {
	const { services, toasts } = useRuntime();
	const [isPending, setIsPending] = useState(false);

	async function runAction(): Promise<void> {
		if (isPending) {
			return;
		}
		setIsPending(true);
		try {
			await action();
		} catch (error) {
			services.reportError(error);
			toasts.showToast({ message: failureMessage });
		}
		setIsPending(false);
	}

	return { isPending, runAction };
}
