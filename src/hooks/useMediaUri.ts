import { useCallback, useEffect, useState } from "react";
import { isExpectedLoadError } from "@/observers/media/createMediaLoader";
import { getBackoffMs } from "@/utils/createRetryingTask";
import { useServices } from "./useRuntime";

type MediaUri = { uri: string | null; hasFailed: boolean; retryLoad: () => void };

/** A null `uri` is a failure. */
type LoadResult = { mediaId: string; uri: string | null; attemptNumber: number };

/**
 * Calls `loadUri` for `mediaId`, unless that is null. With `shouldAutoRetry`, a failure is retried
 * with backoff and on reconnect.
 */
export function useMediaUri(
	loadUri: (mediaId: string) => Promise<string>,
	mediaId: string | null,
	{ shouldAutoRetry = true } = {},
): MediaUri {
	const { subscribeToReconnect, reportError } = useServices();
	const [attemptNumber, setAttemptNumber] = useState(1);
	const [latestResult, setLatestResult] = useState<LoadResult | null>(null);
	const result = latestResult?.mediaId === mediaId ? latestResult : null;
	const hasFailed = result?.uri === null && result.attemptNumber === attemptNumber;
	const retryLoad = useCallback(() => setAttemptNumber((number) => number + 1), []);

	useEffect(() => {
		if (mediaId === null) {
			return;
		}
		let isCancelled = false;
		const setResult = (uri: string | null): void => {
			if (!isCancelled) {
				setLatestResult({ mediaId, uri, attemptNumber });
			}
		};
		loadUri(mediaId).then(setResult, (error) => {
			setResult(null);
			if (!isExpectedLoadError(error)) {
				reportError(error);
			}
		});
		return () => {
			isCancelled = true;
		};
	}, [loadUri, mediaId, attemptNumber, reportError]);

	useEffect(() => {
		if (!hasFailed || !shouldAutoRetry) {
			return;
		}
		const timeout = setTimeout(retryLoad, getBackoffMs(attemptNumber));
		const unsubscribe = subscribeToReconnect(retryLoad);
		return () => {
			clearTimeout(timeout);
			unsubscribe();
		};
	}, [hasFailed, shouldAutoRetry, attemptNumber, retryLoad, subscribeToReconnect]);

	return { uri: result?.uri ?? null, hasFailed, retryLoad };
}
