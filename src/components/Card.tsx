import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CARD_SHADOW, RADIUS, SPACING } from "@/theme/metrics";

export default function Card({ style, ...viewProps }: ViewProps): ReactNode {
	const styles = useStyles();
	return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		padding: SPACING.md,
		borderRadius: RADIUS.card,
		backgroundColor: colors.surface,
		boxShadow: CARD_SHADOW,
	},
}));
