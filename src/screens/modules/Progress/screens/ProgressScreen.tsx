import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import ListCard from "@/components/ListCard";
import NoHobbiesState from "@/components/NoHobbiesState";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import { summarizeProgress } from "@/domain/progress/summarizeProgress";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { SPACING } from "@/theme/metrics";
import { listRecords } from "@/utils/recordIndex";
import FigureCard from "../components/FigureCard";
import HobbyProgressRow from "../components/HobbyProgressRow";
import StreakCard from "../components/StreakCard";
import YearOverview from "../components/YearOverview";

export default function ProgressScreen(): ReactNode {
	const state = useFocusedUserState();
	const { sessions, today } = state;
	const hobbies = selectHobbies(state);
	const summary = useMemo(
		() => summarizeProgress({ sessions: listRecords(sessions.byShard), today }),
		[sessions, today],
	);

	return (
		<Screen>
			<ScreenTitle title={getText("tabs.Progress")} />
			{hobbies.length === 0 ? (
				<NoHobbiesState />
			) : (
				<ScrollContent>
					{!summary.hasHistory && (
						<Banner icon="sparkles-outline" message={getText("progress.noHistory")} />
					)}
					<View style={styles.figures}>
						<StreakCard streak={summary.streaks.overall} />
						<FigureCard
							icon="time"
							value={formatTotalDuration(summary.totalSec)}
							label={getText("progress.totalPractice")}
							isTime
						/>
					</View>
					<ListCard>
						{hobbies.map((hobby) => (
							<HobbyProgressRow key={hobby.id} hobby={hobby} summary={summary} />
						))}
					</ListCard>
					<YearOverview hobbies={hobbies} summary={summary} />
				</ScrollContent>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	figures: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
