import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useReducer } from "react";
import { getElapsedSec } from "@/domain/timing/getElapsedSec";
import type { Timer } from "@/domain/timing/timerState";
import { useServices } from "./useRuntime";

/** Returns the whole seconds on `timer`, and renders again on each new second while focused. */
export function useElapsedSec(timer: Timer): number {
	const { getNow } = useServices();
	const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

	useFocusEffect(
		useCallback(() => {
			let timeout: ReturnType<typeof setTimeout> | undefined;
			function renderAndSchedule(): void {
				requestRender();
				timeout = setTimeout(
					renderAndSchedule,
					1000 - (Math.round(getElapsedSec(timer, getNow()) * 1000) % 1000),
				);
			}
			if (timer.running) {
				renderAndSchedule();
			}
			return () => clearTimeout(timeout);
		}, [timer, getNow]),
	);

	return Math.floor(getElapsedSec(timer, getNow()));
}
