import type { NavigationState } from "@react-navigation/native";
import difference from "lodash/difference";
import { useRef } from "react";
import { useRuntime } from "@/hooks/useRuntime";

/**
 * Returns a navigation state listener that dismisses the toast when a route opens above the first.
 * On that route, the toast's Undo would revert a change that is no longer in view.
 */
export function useToastDismissal(): (state: NavigationState | undefined) => void {
	const { toasts } = useRuntime();
	const previousRouteKeys = useRef<string[]>([]);

	return (state) => {
		const routeKeys = state?.routes.slice(1).map(({ key }) => key) ?? [];
		if (difference(routeKeys, previousRouteKeys.current).length > 0) {
			toasts.dismissToast();
		}
		previousRouteKeys.current = routeKeys;
	};
}
