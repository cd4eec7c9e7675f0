import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import AppText from "./AppText";
import { BUTTON_VARIANTS, type ButtonVariant } from "./buttonVariants";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

export type ButtonProps = {
	label: string;
	"aria-label"?: string;
	icon?: IconName;
	variant?: ButtonVariant;
	isCompact?: boolean;
	isBusy?: boolean;
	isDisabled?: boolean;
	style?: StyleProp<ViewStyle>;
	onPress: () => void;
};

export default function Button(props: ButtonProps): ReactNode {
	const { label, icon, variant = "primary", isCompact, isBusy, isDisabled, style, onPress } = props;
	const { colors } = useTheme();
	const { background, foreground } = BUTTON_VARIANTS[variant];
	return (
		<Touchable
			aria-label={props["aria-label"] ?? label}
			aria-busy={isBusy}
			disabled={isBusy || isDisabled}
			onPress={() => onPress()}
			style={[
				styles.button,
				isCompact && styles.compact,
				background && { backgroundColor: colors[background] },
				style,
			]}
		>
			{isBusy && <ActivityIndicator color={colors[foreground]} />}
			{icon && !isBusy && <Icon name={icon} size={isCompact ? 17 : 21} color={foreground} />}
			<AppText
				variant={isCompact ? "label" : "bodyStrong"}
				color={foreground}
				isCentered
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		minHeight: 54,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.card,
	},
	compact: {
		gap: SPACING.xs,
		minHeight: TOUCH_TARGET_SIZE,
		paddingHorizontal: ROW_GAP,
		borderRadius: RADIUS.field,
	},
	label: { flexShrink: 1 },
});
