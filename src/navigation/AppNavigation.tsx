import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import RecoveryView from "@/components/RecoveryView";
import { useRuntime } from "@/hooks/useRuntime";
import { UserRuntimeContext } from "@/hooks/useUserStore";
import { DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";
import MainStack from "./MainStack";

const NAVIGATION_THEMES = {
	light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...LIGHT_COLORS } },
	dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...DARK_COLORS } },
};

export default function AppNavigation(): ReactNode {
	const { account } = useRuntime();
	const accountState = useStore(account);
	const { scheme } = useTheme();

	if (accountState.status !== "signedIn") {
		return <RecoveryView failure="load" onRetry={account.restoreAccount} />;
	}
	return (
		<NavigationContainer theme={NAVIGATION_THEMES[scheme]}>
			<UserRuntimeContext value={accountState.userRuntime}>
				<MainStack />
			</UserRuntimeContext>
		</NavigationContainer>
	);
}
