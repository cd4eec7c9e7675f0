import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useStore } from "zustand";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { FLOATING_SHADOW, RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import { ThemeContext, THEMES, useTheme } from "@/theme/ThemeContext";
import AppText from "./AppText";
import Button from "./Button";
import Touchable from "./Touchable";

export default function ToastView(): ReactNode {
	const { toasts } = useRuntime();
	const { toast } = useStore(toasts);
	const inverseTheme = useTheme().scheme === "dark" ? THEMES.light : THEMES.dark;

	useAnnouncement(toast?.message ?? null);

	if (!toast) {
		return null;
	}

	function handleActionPress(): void {
		toasts.dismissToast();
		toast?.action?.onPress();
	}

	return (
		<ThemeContext value={inverseTheme}>
			<Animated.View
				entering={FadeInDown.duration(180)}
				style={[styles.toast, { backgroundColor: inverseTheme.colors.surface }]}
			>
				<Touchable
					role="status"
					accessibilityHint={getText("common.dismissHint")}
					onPress={() => toasts.dismissToast()}
					style={styles.message}
				>
					<AppText variant="detail">{toast.message}</AppText>
				</Touchable>
				{toast.action && (
					<Button
						variant="plain"
						isCompact
						label={toast.action.label}
						onPress={handleActionPress}
					/>
				)}
			</Animated.View>
		</ThemeContext>
	);
}

const styles = StyleSheet.create({
	toast: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 52,
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.card,
		boxShadow: FLOATING_SHADOW,
	},
	message: { flex: 1, padding: ROW_GAP },
});
