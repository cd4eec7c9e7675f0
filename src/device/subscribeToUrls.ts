import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { lifecycle } from "./lifecycle";

export function subscribeToUrls(listener: (url: string) => void): void {
	function handleUrl(url: string | null): void {
		if (url !== null) {
			// The native module keeps the latest URL, which would otherwise be opened again.
			clearInitialURL();
			listener(url);
		}
	}

	handleUrl(getLinkingURL());
	addEventListener("url", ({ url }) => handleUrl(url));
	// Android sends no event for the link that opens an app which a widget task already started.
	lifecycle.subscribeToForeground(() => handleUrl(getLinkingURL()));
}
