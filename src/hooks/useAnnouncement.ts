import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak each new `message`. Live regions do this on Android only. */
export function useAnnouncement(message: string | null): void {
	useEffect(() => {
		if (message !== null) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
