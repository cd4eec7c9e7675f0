import { useEffect, useState } from "react";
import { useServices } from "./useRuntime";

export type MediaUri = { uri: string | null; hasFailed: boolean; retryLoad: () => void };

/** Calls `loadUri` for `mediaId`, unless that is null, and again on reconnect after a failure. */
export function useMediaUri(
	loadUri: (mediaId: string) => Promise<string>,
	mediaId: string | null,
): MediaUri {
	const { subscribeToReconnect } = useServices();
	const [result, setResult] = useState<{ mediaId: string; uri: string | null } | null>(null);
	const isSettled = result !== null && result.mediaId === mediaId;
	const hasFailed = isSettled && result.uri === null;

	useEffect(() => {
		if (mediaId !== null && !isSettled) {
			void loadUri(mediaId)
				.catch(() => null)
				.then((uri) => setResult({ mediaId, uri }));
		}
	}, [loadUri, mediaId, isSettled]);

	useEffect(
		() => (hasFailed ? subscribeToReconnect(() => setResult(null)) : undefined),
		[hasFailed, subscribeToReconnect],
	);

	return { uri: isSettled ? result.uri : null, hasFailed, retryLoad: () => setResult(null) };
}
