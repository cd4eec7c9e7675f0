import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import ListCard from "@/components/ListCard";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import WeekChartLink from "@/components/WeekChartLink";
import { sumDurationSec } from "@/domain/progress/practice";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { selectHasDoneSessions, selectHobbyProgress } from "@/store/selectors/progressSelectors";
import { selectStreak } from "@/store/selectors/streakSelectors";
import { SPACING } from "@/theme/metrics";
import EmptyProgress from "../components/EmptyProgress";
import HobbyProgressRow from "../components/HobbyProgressRow";
import MetricCard from "../components/MetricCard";
import StreakCard from "../components/StreakCard";
import YearOverview from "../components/year/YearOverview";

export default function ProgressScreen(): ReactNode {
	const navigation = useNavigation();
	const state = useFocusedUserState();
	const hobbyProgress = selectHobbyProgress(state);

	if (hobbyProgress.length === 0) {
		return (
			<Screen>
				<ScreenTitle title={getText("tabs.Progress")} />
				<EmptyProgress />
			</Screen>
		);
	}
	return (
		<Screen>
			<ScreenTitle
				title={getText("tabs.Progress")}
				trailing={
					<Button
						variant="accent"
						isCompact
						icon="book-outline"
						label={getText("journal.title")}
						onPress={() => navigation.navigate("Journal")}
					/>
				}
			/>
			<ScrollContent>
				{!selectHasDoneSessions(state) && (
					<Banner
						icon="sparkles-outline"
						message={getText("progress.noHistory")}
						action={{
							label: getText("progress.goToToday"),
							onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
						}}
					/>
				)}
				<View style={styles.metrics}>
					<View accessible style={styles.metric}>
						<StreakCard streak={selectStreak(state)} icon="flame" />
					</View>
					<WeekChartLink style={styles.metric}>
						<MetricCard
							icon="time"
							value={formatTotalDuration(sumDurationSec(hobbyProgress))}
							label={getText("progress.totalPractice")}
						/>
					</WeekChartLink>
				</View>
				<ListCard>
					{hobbyProgress.map((progress) => (
						<HobbyProgressRow key={progress.hobby.id} {...progress} />
					))}
				</ListCard>
				<YearOverview />
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	metrics: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	metric: { flexGrow: 1, minWidth: "46%" },
});
