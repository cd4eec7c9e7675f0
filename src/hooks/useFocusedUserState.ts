import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { UserState } from "@/store/userStore";
import { useUserStore } from "./useUserStore";

/** Returns the state, updated only while the screen is focused, so a hidden screen does no work. */
export function useFocusedUserState(): UserState {
	const store = useUserStore();
	const [state, setState] = useState(store.getState);
	useFocusEffect(
		useCallback(() => {
			setState(store.getState());
			return store.subscribe((nextState) => setState(nextState));
		}, [store]),
	);
	return state;
}
