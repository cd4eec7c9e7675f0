import {
	DarkTheme,
	DefaultTheme,
	NavigationContainer,
	type NavigationContainerRef,
	useNavigationContainerRef,
} from "@react-navigation/native";
import uniqueId from "lodash/uniqueId";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import type { Link } from "@/domain/links";
import { useRuntime } from "@/hooks/useRuntime";
import { DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";
import type { SignedInParams } from "@/types/navigation";
import { useToastDismissal } from "./useToastDismissal";

const NAVIGATION_THEMES = {
	light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...LIGHT_COLORS } },
	dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...DARK_COLORS } },
};

type Props = {
	/** While false, only a reset link opens and any other link waits. */
	hasUserScreens: boolean;
	children: ReactNode;
};

/** A navigation container that opens the pending link on top of its current screen. */
export default function LinkedContainer({ hasUserScreens, children }: Props): ReactNode {
	const { links } = useRuntime();
	const { pendingLink } = useStore(links);
	const { scheme } = useTheme();
	const navigation = useNavigationContainerRef<SignedInParams>();
	const [isReady, setIsReady] = useState(false);
	const handleStateChange = useToastDismissal();

	useEffect(() => {
		if (isReady && pendingLink && (hasUserScreens || pendingLink.target === "resetPassword")) {
			links.setState({ pendingLink: null });
			openLink(navigation, pendingLink);
		}
	}, [isReady, pendingLink, hasUserScreens, links, navigation]);

	return (
		<NavigationContainer
			ref={navigation}
			theme={NAVIGATION_THEMES[scheme]}
			onReady={() => setIsReady(true)}
			onStateChange={handleStateChange}
		>
			{children}
		</NavigationContainer>
	);
}

function openLink(navigation: NavigationContainerRef<SignedInParams>, link: Link): void {
	switch (link.target) {
		case "home":
			return navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
		case "focus":
			return navigation.navigate("Tabs", { screen: "Focus" }, { pop: true });
		case "camera":
			return navigation.navigate("Camera", { linkId: uniqueId() });
		case "session":
			return navigation.navigate("Record", { sessionId: link.sessionId });
		case "resetPassword":
			return navigation.navigate("SetNewPassword", { token: link.token });
	}
}
