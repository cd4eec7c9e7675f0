import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import WeekChartLink from "@/components/WeekChartLink";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { selectUsualLengthSec } from "@/store/selectors/sessionSelectors";
import { selectStreak, selectWeeksOnGoal } from "@/store/selectors/streakSelectors";
import { SPACING } from "@/theme/metrics";
import MetricCard from "../MetricCard";
import StreakCard from "../StreakCard";

type Props = { hobbyId: string };

function HobbyMetrics({ hobbyId }: Props): ReactNode {
	const state = useFocusedUserState();
	return (
		<View style={styles.metrics}>
			<View accessible style={styles.metric}>
				<StreakCard streak={selectStreak(state, hobbyId)} />
			</View>
			<View accessible style={styles.metric}>
				<MetricCard
					value={getText("progress.weekCount", { count: selectWeeksOnGoal(state, hobbyId) })}
					label={getText("progress.onGoalInARow")}
				/>
			</View>
			<WeekChartLink hobbyId={hobbyId} style={styles.metric}>
				<MetricCard
					value={formatDuration(selectUsualLengthSec(state, hobbyId))}
					label={getText("progress.usualLength")}
				/>
			</WeekChartLink>
		</View>
	);
}

export default memo(HobbyMetrics);

const styles = StyleSheet.create({
	metrics: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	metric: { flexGrow: 1, minWidth: "31%" },
});
