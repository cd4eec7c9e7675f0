import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import type { Unsubscribe } from "../system";

export function subscribeToUrls(listener: (url: string) => void): Unsubscribe {
	function handleUrl(url: string | null): void {
		if (url !== null) {
			// The native module outlives a reload of the app, which would otherwise open the URL again.
			clearInitialURL();
			listener(url);
		}
	}

	handleUrl(getLinkingURL());
	const subscription = addEventListener("url", ({ url }) => handleUrl(url));
	return () => subscription.remove();
}
