import { useCallback, useSyncExternalStore } from "react";
import { useUserStore } from "@/hooks/useUserStore";
import { selectExceedsMaxDuration } from "@/store/selectors/sessionSelectors";

/** A running stopwatch passes the limit without a change of the store. */
const POLL_INTERVAL_MS = 1000;

/** Returns whether the stopwatch of `sessionId` holds more than MAX_DURATION_SEC. */
export function useExceedsMaxDuration(sessionId: string): boolean {
	const store = useUserStore();
	const subscribeToChanges = useCallback(
		(onChange: () => void) => {
			const interval = setInterval(onChange, POLL_INTERVAL_MS);
			const unsubscribe = store.subscribe(onChange);
			return () => {
				clearInterval(interval);
				unsubscribe();
			};
		},
		[store],
	);
	return useSyncExternalStore(subscribeToChanges, () =>
		selectExceedsMaxDuration(store.getState(), sessionId, store.getNow()),
	);
}
