import { useEffect } from "react";
import { useRuntime } from "./useRuntime";

/** Silences ambient sound while the component is mounted and `isActive` is true. */
export function useSuspendedSound(isActive = true): void {
	const { ambientPlayer } = useRuntime();
	useEffect(() => {
		if (!isActive) {
			return;
		}
		const resumeSound = ambientPlayer.suspendSound();
		return () => resumeSound();
	}, [ambientPlayer, isActive]);
}
