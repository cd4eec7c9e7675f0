import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING } from "@/theme/metrics";
import type { TabParams } from "@/types/navigation";
import TabButton from "./TabButton";

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();

	function handleTabPress(route: { key: string; name: string }): void {
		navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
		navigation.navigate(route.name);
	}

	return (
		<View
			role="tablist"
			style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
		>
			{state.routes.map((route, index) => (
				<TabButton
					key={route.key}
					name={route.name as keyof TabParams}
					isSelected={index === state.index}
					onPress={() => handleTabPress(route)}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		paddingHorizontal: SPACING.xs,
		borderTopWidth: 1,
		borderTopColor: colors.separator,
		backgroundColor: colors.surface,
	},
}));
