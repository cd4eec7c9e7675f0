import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import Icon, { type IconName } from "./Icon";

type Props = {
	label: string;
	/** From 0 to 1. */
	value: number;
	minimumIcon?: IconName;
	maximumIcon?: IconName;
	onChange?: (value: number) => void;
	onRelease?: (value: number) => void;
};

export default function IconSlider({
	label,
	value,
	minimumIcon,
	maximumIcon,
	onChange,
	onRelease,
}: Props): ReactNode {
	const { colors } = useTheme();
	return (
		<View style={styles.row}>
			{minimumIcon && <Icon name={minimumIcon} size={18} />}
			<Slider
				accessibilityLabel={label}
				value={value}
				minimumTrackTintColor={colors.primary}
				maximumTrackTintColor={`${colors.textMuted}66`}
				thumbTintColor={colors.primary}
				onValueChange={onChange}
				onSlidingComplete={onRelease}
				style={styles.slider}
			/>
			{maximumIcon && <Icon name={maximumIcon} size={18} />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
	},
	slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
