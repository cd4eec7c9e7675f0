import { useNavigation } from "@react-navigation/native";
import uniq from "lodash/uniq";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import HobbyChips from "@/components/HobbyChips";
import SectionTitle from "@/components/SectionTitle";
import { calculatePracticeLevels } from "@/domain/progress/calculatePracticeLevels";
import { listHeatmapCells } from "@/domain/progress/listHeatmapCells";
import type { MonthSummary } from "@/domain/progress/summarizeProgress";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectProgressSummary, selectStartDate } from "@/store/selectors/progressSelectors";
import { selectTimeOff } from "@/store/selectors/weekSelectors";
import { SPACING } from "@/theme/metrics";
import HeatmapLegend from "./HeatmapLegend";
import MonthTile from "./MonthTile";

export default function YearOverview(): ReactNode {
	const navigation = useNavigation();
	const state = useFocusedUserState();
	const [requestedHobbyId, setRequestedHobbyId] = useState<string>();

	const hobbies = selectHobbies(state);
	const selectedHobby = hobbies.find(({ id }) => id === requestedHobbyId);
	const color = selectedHobby?.color;
	const { months } = selectProgressSummary(state, selectedHobby?.id);
	const heatmapData = {
		levels: calculatePracticeLevels(months.flatMap(({ sessions }) => sessions)),
		timeOff: selectTimeOff(state),
		trackedRange: { startDate: selectStartDate(state, selectedHobby?.id), endDate: state.today },
	};
	const tiles = months.map((summary) => ({
		summary,
		cells: listHeatmapCells(summary.month, heatmapData),
	}));

	/** Opens the selected hobby or the only one practised in `month`, and otherwise asks for one. */
	function handleMonthPress({ month, sessions }: MonthSummary): void {
		const visibleHobbies = selectedHobby ? [selectedHobby] : hobbies;
		const hobbyIds =
			sessions.length > 0
				? uniq(sessions.map(({ hobbyId }) => hobbyId))
				: visibleHobbies.map(({ id }) => id);
		const [hobbyId] = hobbyIds;
		if (hobbyId && hobbyIds.length === 1) {
			navigation.navigate("HobbyDetail", { hobbyId, month });
		} else {
			navigation.navigate("MonthHobbies", { hobbyIds, month });
		}
	}

	return (
		<>
			<SectionTitle title={getText("progress.lastTwelveMonths")} />
			{hobbies.length > 1 && (
				<HobbyChips
					hasAllOption
					hobbies={hobbies}
					selectedHobbyId={selectedHobby?.id}
					onSelect={setRequestedHobbyId}
				/>
			)}
			<Card style={styles.card}>
				<View style={styles.grid}>
					{tiles.map(({ summary, cells }) => (
						<MonthTile
							key={summary.month}
							summary={summary}
							cells={cells}
							color={color}
							onPress={() => handleMonthPress(summary)}
						/>
					))}
				</View>
				<HeatmapLegend
					color={color}
					hasTimeOff={tiles.some(({ cells }) => cells.includes("timeOff"))}
				/>
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACING.sm },
	grid: { flexDirection: "row", flexWrap: "wrap" },
});
