import type { ReactNode } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Leaves room for the next chip on a phone that is 320 pt wide. */
const MAX_WIDTH = 200;

type Props = {
	label: string;
	leading?: ReactNode;
	isSelected: boolean;
	onLayout?: (event: LayoutChangeEvent) => void;
	onPress: () => void;
};

export default function Chip({ label, leading, isSelected, onLayout, onPress }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onLayout={onLayout}
			onPress={onPress}
			style={[styles.chip, isSelected && styles.selected]}
		>
			{leading && <View>{leading}</View>}
			<AppText
				variant="label"
				color={isSelected ? "primary" : "text"}
				numberOfLines={1}
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		maxWidth: MAX_WIDTH,
		minHeight: TOUCH_TARGET_SIZE,
		paddingHorizontal: ROW_GAP,
		borderWidth: 2,
		borderColor: colors.surface,
		borderRadius: RADIUS.field,
		backgroundColor: colors.surface,
	},
	label: { flexShrink: 1 },
	selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
