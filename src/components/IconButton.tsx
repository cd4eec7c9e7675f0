import type { ReactNode } from "react";
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { BUTTON_VARIANTS, type ButtonVariant } from "./buttonVariants";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = AccessibilityProps & {
	icon: IconName;
	label: string;
	variant?: ButtonVariant;
	size?: number;
	isDisabled?: boolean;
	isRepeatable?: boolean;
	style?: StyleProp<ViewStyle>;
	onPress: () => void;
};

export default function IconButton({
	icon,
	label,
	variant = "tonal",
	size = TOUCH_TARGET_SIZE,
	isDisabled,
	isRepeatable,
	style,
	onPress,
	...accessibilityProps
}: Props): ReactNode {
	const { colors } = useTheme();
	const { background, foreground } = BUTTON_VARIANTS[variant];
	return (
		<Touchable
			{...accessibilityProps}
			aria-label={label}
			disabled={isDisabled}
			isRepeatable={isRepeatable}
			onPress={() => onPress()}
			style={[
				styles.button,
				{ width: size, height: size },
				background && { backgroundColor: colors[background] },
				style,
			]}
		>
			<Icon name={icon} size={size * 0.48} color={foreground} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
