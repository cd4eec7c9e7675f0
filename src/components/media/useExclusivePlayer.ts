import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";
import { createStore, useStore } from "zustand";

const activePlayerStore = createStore<{ playerId: string | null }>(() => ({ playerId: null }));

type ExclusivePlayer = { isActive: boolean; activatePlayer: () => void };

/** At most one caller is active, until another is activated or its screen loses the focus. */
export function useExclusivePlayer(): ExclusivePlayer {
	const playerId = useId();
	const isActive = useStore(activePlayerStore, (state) => state.playerId === playerId);

	useFocusEffect(
		useCallback(() => {
			return () => {
				if (activePlayerStore.getState().playerId === playerId) {
					activePlayerStore.setState({ playerId: null });
				}
			};
		}, [playerId]),
	);

	return { isActive, activatePlayer: () => activePlayerStore.setState({ playerId }) };
}
