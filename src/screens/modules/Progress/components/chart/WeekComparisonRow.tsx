import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Icon, { type IconName } from "@/components/Icon";
import type { WeekComparison } from "@/domain/progress/compareWithPreviousWeek";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";

const TREND_ICONS: Record<WeekComparison["trend"], IconName> = {
	more: "trending-up",
	less: "trending-down",
	same: "reorder-two",
	previousOnly: "time-outline",
	noPrevious: "time-outline",
};

type Props = { comparison: WeekComparison };

export default function WeekComparisonRow({ comparison }: Props): ReactNode {
	const styles = useStyles();
	const { trend, durationSec, isPartial } = comparison;
	return (
		<View style={styles.row}>
			<Icon
				name={TREND_ICONS[trend]}
				size={18}
				color={trend === "more" ? "success" : "textMuted"}
			/>
			<AppText variant="detail" style={styles.text}>
				{getText(`chart.${isPartial ? "partialWeek" : "wholeWeek"}.${trend}`, {
					duration: formatDuration(durationSec),
				})}
			</AppText>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		padding: ROW_GAP,
		borderRadius: RADIUS.field,
		backgroundColor: colors.background,
	},
	text: { flex: 1 },
}));
