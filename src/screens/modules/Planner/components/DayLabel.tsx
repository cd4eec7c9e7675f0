import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { formatDate } from "@/i18n/formatDate";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

type Props = { date: CalendarDate; isHighlighted: boolean };

export default function DayLabel({ date, isHighlighted }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.label, isHighlighted && styles.highlighted]}>
			<AppText variant="caption" color={isHighlighted ? "primary" : "textMuted"} isCompact>
				{formatDate(date, "weekdayInitial")}
			</AppText>
			<AppText variant="bodyStrong" color={isHighlighted ? "primary" : "text"} isCompact>
				{formatDate(date, "day")}
			</AppText>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	label: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.field,
	},
	highlighted: { backgroundColor: colors.primaryContainer },
}));
