import type { User } from "@whittle/contract/records";
import { NIL as NIL_UUID } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Services } from "@/services/services";
import { openUserStore } from "@/store/openUserStore";
import type { UserStore } from "@/store/userStore";
import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange";
import { startPlanReconciler } from "./startPlanReconciler";
import { createToastStore, type ToastStore } from "./toastStore";

const EPOCH = new Date(0).toISOString();

export const LOCAL_USER: User = {
	id: NIL_UUID,
	email: "",
	dailyReminderTime: null,
	createdAt: EPOCH,
	updatedAt: EPOCH,
};

export type UserRuntime = { store: UserStore };

export type AccountState =
	{ status: "loading" | "loadFailed" } | { status: "signedIn"; userRuntime: UserRuntime };

/** The app's long-lived objects. They exist outside React, so that headless tasks can use them. */
export type Runtime = {
	services: Services;
	toasts: ToastStore;
	account: StoreApi<AccountState> & { restoreAccount: () => Promise<void> };
};

export function createRuntime(services: Services): Runtime {
	const account = createStore<AccountState>(() => ({ status: "loading" }));

	async function restoreAccount(): Promise<void> {
		try {
			const store = await openUserStore(LOCAL_USER, services);
			startPlanReconciler(store, services.lifecycle);
			reloadOnTimeZoneChange(services.lifecycle, store.flushWrites);
			account.setState({ status: "signedIn", userRuntime: { store } });
		} catch {
			account.setState({ status: "loadFailed" });
		}
	}

	void restoreAccount();
	return { services, toasts: createToastStore(), account: { ...account, restoreAccount } };
}
