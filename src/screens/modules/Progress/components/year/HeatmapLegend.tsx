import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { PRACTICE_LEVELS } from "@/domain/progress/calculatePracticeLevels";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import Heatmap from "./Heatmap";

type Props = { color?: string; hasTimeOff: boolean };

export default function HeatmapLegend({ color, hasTimeOff }: Props): ReactNode {
	return (
		<View aria-hidden style={styles.row}>
			{hasTimeOff && (
				<>
					<View style={styles.timeOffSwatch}>
						<Heatmap cells={["timeOff"]} columnCount={1} />
					</View>
					<AppText variant="caption" color="textMuted" isCompact style={styles.timeOffLabel}>
						{getText("progress.timeOff")}
					</AppText>
				</>
			)}
			<AppText variant="caption" color="textMuted" isCompact>
				{getText("progress.lessPractice")}
			</AppText>
			<View style={styles.levelSwatches}>
				<Heatmap cells={PRACTICE_LEVELS} columnCount={PRACTICE_LEVELS.length} color={color} />
			</View>
			<AppText variant="caption" color="textMuted" isCompact>
				{getText("progress.morePractice")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: SPACING.xs,
		padding: 6,
	},
	timeOffSwatch: { width: 10 },
	timeOffLabel: { flex: 1 },
	levelSwatches: { width: 34 },
});
