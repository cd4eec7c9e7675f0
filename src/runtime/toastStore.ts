import { createStore, type StoreApi } from "zustand/vanilla";

const TOAST_DURATION_MS = 6000;

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

/** Holds the one toast that is showing. A new toast replaces it. */
export type ToastStore = StoreApi<{ toast: Toast | null }> & {
	showToast: (toast: Toast) => void;
	dismissToast: () => void;
};

export function createToastStore(): ToastStore {
	const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function dismissToast(): void {
		clearTimeout(timeout);
		store.setState({ toast: null });
	}

	function showToast(toast: Toast): void {
		clearTimeout(timeout);
		timeout = setTimeout(dismissToast, TOAST_DURATION_MS);
		store.setState({ toast });
	}

	return { ...store, showToast, dismissToast };
}
