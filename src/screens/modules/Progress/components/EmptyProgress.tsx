import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Card from "@/components/Card";
import NoHobbiesState from "@/components/NoHobbiesState";
import type { HeatmapCell } from "@/domain/progress/listHeatmapCells";
import { getText } from "@/i18n/getText";
import Heatmap from "./year/Heatmap";

const ILLUSTRATION_WEEKS: HeatmapCell[][] = [
	["low", "empty", "empty", "low", "empty", "empty", "empty"],
	["low", "empty", "medium", "empty", "low", "empty", "medium"],
	["medium", "empty", "medium", "low", "high", "empty", "medium"],
	["high", "medium", "high", "empty", "high", "untracked", "untracked"],
];

export default function EmptyProgress(): ReactNode {
	return (
		<NoHobbiesState
			illustration={
				<Card style={styles.illustration}>
					<Heatmap cells={ILLUSTRATION_WEEKS.flat()} />
				</Card>
			}
			title={getText("progress.emptyTitle")}
			message={getText("progress.emptyMessage")}
		/>
	);
}

const styles = StyleSheet.create({
	illustration: { width: 220, transform: [{ rotate: "-3deg" }] },
});
