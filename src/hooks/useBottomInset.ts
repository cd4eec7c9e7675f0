import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the height that the home bar covers of this screen, which is 0 above the tab bar. */
export function useBottomInset(): number {
	const { bottom } = useSafeAreaInsets();
	const isInTabs = use(BottomTabBarHeightContext) !== undefined;
	return isInTabs ? 0 : bottom;
}
