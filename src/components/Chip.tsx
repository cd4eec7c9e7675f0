import type { ReactNode } from "react";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

type Props = { label: string; leading?: ReactNode; isSelected: boolean; onPress: () => void };

export default function Chip({ label, leading, isSelected, onPress }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.chip, isSelected && styles.selected]}
		>
			{leading}
			<AppText variant="label" color={isSelected ? "primary" : "text"}>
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
		minHeight: TOUCH_TARGET_SIZE,
		paddingHorizontal: ROW_GAP,
		borderWidth: 2,
		borderColor: colors.surface,
		borderRadius: RADIUS.field,
		backgroundColor: colors.surface,
	},
	selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
