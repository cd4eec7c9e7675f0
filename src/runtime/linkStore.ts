import { createStore, type StoreApi } from "zustand/vanilla";
import { type Link, parseLink } from "@/domain/links";
import type { Services } from "@/services/services";

/** Holds the latest link until the navigator can open it, which may be after a sign-in. */
export type LinkStore = StoreApi<{ pendingLink: Link | null }>;

export function createLinkStore(services: Services): LinkStore {
	const store: LinkStore = createStore<{ pendingLink: Link | null }>(() => ({ pendingLink: null }));

	function handleUrl(url: string): void {
		const pendingLink = parseLink(url);
		if (pendingLink) {
			store.setState({ pendingLink });
		}
	}

	services.subscribeToUrls(handleUrl);
	services.notifications.subscribeToTaps(({ url }) => handleUrl(url));
	return store;
}
