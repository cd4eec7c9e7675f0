/** Reads links from the page's fragment, as in http://localhost:8082/#whittle://camera. */
export function subscribeToHashUrls(listener: (url: string) => void): void {
	function handleHashChange(): void {
		listener(window.location.hash.slice(1));
		window.history.replaceState(null, "", window.location.pathname);
	}

	handleHashChange();
	window.addEventListener("hashchange", handleHashChange);
}
