import type { CalendarDate } from "@whittle/contract/primitives";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { UserRuntime } from "@/runtime/startUserRuntime";
import type { UserState, UserStore } from "@/store/userStore";

export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useUserRuntime(): UserRuntime {
	const userRuntime = use(UserRuntimeContext);
	if (!userRuntime) {
		throw new Error("useUserRuntime requires a UserRuntimeContext provider");
	}
	return userRuntime;
}

export function useUserStore(): UserStore {
	return useUserRuntime().store;
}

/** Subscribes to the result of `selector`. Arrays and objects are compared one level deep. */
export function useUserState<T>(selector: (state: UserState) => T): T {
	return useStore(useUserStore(), useShallow(selector));
}

export function useToday(): CalendarDate {
	return useUserState((state) => state.today);
}
