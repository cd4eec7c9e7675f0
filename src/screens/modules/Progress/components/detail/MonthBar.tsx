import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import type { MonthSummary } from "@/domain/progress/summarizeProgress";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING } from "@/theme/metrics";
import { formatPracticeTotals } from "../../utils/formatSessionCounts";

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;

type Props = {
	summary: MonthSummary;
	/** From 0 to 1, relative to the highest bar. */
	heightRatio: number;
	color: string;
	onPress: () => void;
};

export default function MonthBar({ summary, heightRatio, color, onPress }: Props): ReactNode {
	const styles = useStyles();
	const { month, sessions } = summary;
	return (
		<Touchable
			aria-label={`${formatDate(month, "monthAndYear")}, ${formatPracticeTotals(sessions)}`}
			accessibilityHint={getText("progress.showMonthHint")}
			onPress={onPress}
			style={styles.column}
		>
			<View style={styles.plot}>
				<View
					style={[
						styles.bar,
						{ height: MAX_BAR_HEIGHT * heightRatio },
						sessions.length > 0 && {
							backgroundColor: color,
							opacity: heightRatio === 1 ? 1 : 0.42,
						},
					]}
				/>
			</View>
			<AppText variant="caption" color="textMuted" isCentered isCompact>
				{formatDate(month, "monthInitial")}
			</AppText>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	column: { flex: 1, gap: SPACING.xs, paddingHorizontal: 3 },
	plot: { flexGrow: 1, justifyContent: "flex-end", minHeight: SPACING.lg },
	bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: 6, backgroundColor: colors.fill },
}));
