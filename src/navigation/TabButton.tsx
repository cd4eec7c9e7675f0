import type { ReactNode } from "react";
import { Platform } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SHORT_SPRING, SPACING } from "@/theme/metrics";
import type { TabParams } from "@/types/navigation";

const TAB_ICONS = {
	Home: "sunny",
	Plan: "calendar",
	Progress: "stats-chart",
	Focus: "timer",
	Settings: "settings",
} as const;

/** VoiceOver has no trait for a tab, and would not announce one as a control. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

type Props = { name: keyof TabParams; isSelected: boolean; onPress: () => void };

export default function TabButton({ name, isSelected, onPress }: Props): ReactNode {
	const styles = useStyles();
	const indicatorStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateY: withSpring(isSelected ? 0 : SPACING.md, SHORT_SPRING) },
			{ scale: withSpring(isSelected ? 1 : 0, SHORT_SPRING) },
		],
	}));

	return (
		<Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
			<Icon
				name={`${TAB_ICONS[name]}-outline`}
				size={24}
				color={isSelected ? "surface" : "textMuted"}
			/>
			<Animated.View style={[styles.indicator, indicatorStyle]}>
				<Icon name={TAB_ICONS[name]} size={22} color="onPrimary" />
			</Animated.View>
			<AppText variant="small" color={isSelected ? "primary" : "textMuted"} isCompact>
				{getText(`tabs.${name}`)}
			</AppText>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	tab: { flex: 1, alignItems: "center", gap: SPACING.xs, paddingTop: ROW_GAP },
	indicator: {
		position: "absolute",
		top: -14,
		alignItems: "center",
		justifyContent: "center",
		width: 54,
		height: 54,
		borderWidth: 4,
		borderColor: colors.background,
		borderRadius: RADIUS.full,
		backgroundColor: colors.primary,
	},
}));
