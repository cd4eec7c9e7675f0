import type { StoreApi } from "zustand/vanilla";
import { getText } from "@/i18n/getText";
import { type AmbientPlayer, createAmbientPlayer } from "@/observers/audio/createAmbientPlayer";
import { sanitizeLegacyVideos } from "@/observers/media/sanitizeLegacyVideos";
import type { Services } from "@/services/services";
import { createPreferenceStore, type Preferences } from "@/settings/preferenceStore";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { type Account, createAccount } from "./createAccount";
import { createLinkStore, type LinkStore } from "./linkStore";
import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange";
import { startUserRuntime } from "./startUserRuntime";
import { createToastStore, type ToastStore } from "./toastStore";

/** The app's long-lived objects. They exist outside React, so that headless tasks can use them. */
export type Runtime = {
	services: Services;
	account: Account;
	preferences: StoreApi<Preferences>;
	ambientPlayer: AmbientPlayer;
	toasts: ToastStore;
	links: LinkStore;
};

export function createRuntime(services: Services): Runtime {
	const toasts = createToastStore();
	const preferences = createPreferenceStore(services, () =>
		toasts.showToast({ message: getText("failure.write") }),
	);
	const ambientPlayer = createAmbientPlayer(
		services.ambientOutput,
		preferences,
		services.reportError,
	);
	const account = createAccount(services, (store, sendAuthorized) =>
		startUserRuntime(store, sendAuthorized, { services, ambientPlayer, preferences }),
	);

	preferences.subscribe(({ appearance }, previous) => {
		if (appearance !== previous.appearance) {
			services.setAppearance(appearance);
		}
	});
	// A link arrives before the foreground event, and its screen must start from the current date.
	const links = createLinkStore(services);
	links.subscribe(() => {
		const { userRuntime } = account.getState();
		if (userRuntime) {
			reconcilePlan(userRuntime.store);
		}
	});
	// A toast can name a hobby and act on its user's store.
	account.subscribe(({ userRuntime }, previous) => {
		if (userRuntime !== previous.userRuntime) {
			toasts.dismissToast();
		}
	});
	reloadOnTimeZoneChange(
		services,
		async () => account.getState().userRuntime?.store.flushWrites() ?? true,
	);
	void account.restoreAccount();
	sanitizeLegacyVideos(services).catch(services.reportError);

	return {
		services,
		account,
		preferences,
		ambientPlayer,
		toasts,
		links,
	};
}
