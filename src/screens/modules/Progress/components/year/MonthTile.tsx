import uniqBy from "lodash/uniqBy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import type { HeatmapCell } from "@/domain/progress/listHeatmapCells";
import type { MonthSummary } from "@/domain/progress/summarizeProgress";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import Heatmap from "./Heatmap";

type Props = {
	summary: MonthSummary;
	cells: readonly (HeatmapCell | null)[];
	color?: string;
	onPress: () => void;
};

export default function MonthTile({ summary, cells, color, onPress }: Props): ReactNode {
	const { month, sessions } = summary;
	return (
		<Touchable
			aria-label={getText("progress.monthSummary", {
				month: formatDate(month, "monthAndYear"),
				count: uniqBy(sessions, "practiceDate").length,
			})}
			onPress={onPress}
			style={styles.tile}
		>
			<AppText variant="captionStrong" color={sessions.length > 0 ? "text" : "textMuted"} isCompact>
				{formatDate(month, "shortMonth")}
			</AppText>
			<Heatmap cells={cells} color={color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tile: { width: "25%", gap: 2, paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
