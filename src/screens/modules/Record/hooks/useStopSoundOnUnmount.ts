import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { isFocusRunning } from "@/domain/timing/focusTimer";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";

/** Applies shouldStopSound, unless a running Focus timer or another Record sheet uses the sound. */
export function useStopSoundOnUnmount(): void {
	const navigation = useNavigation();
	const route = useRoute();
	const { ambientPlayer } = useRuntime();
	const store = useUserStore();

	const handleUnmount = useEffectEvent(() => {
		const hasOtherSheet = navigation
			.getState()
			?.routes.some(({ name, key }) => name === "Record" && key !== route.key);
		if (!isFocusRunning(store.getState().focus) && !hasOtherSheet) {
			ambientPlayer.stopIfPreferred();
		}
	});
	useEffect(() => {
		return () => handleUnmount();
	}, []);
}
