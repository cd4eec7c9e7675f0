import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Card from "@/components/Card";
import HobbyChips from "@/components/HobbyChips";
import SectionTitle from "@/components/SectionTitle";
import { type CalendarMonth, getMonth } from "@/domain/calendar/calendarDate";
import type { ProgressSummary } from "@/domain/progress/summarizeProgress";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import MonthTile from "./MonthTile";

type Props = { hobbies: readonly Hobby[]; summary: ProgressSummary };

export default function YearOverview({ hobbies, summary }: Props): ReactNode {
	const navigation = useNavigation();
	const [requestedHobbyId, setRequestedHobbyId] = useState<string>();
	const selectedHobby = hobbies.find(({ id }) => id === requestedHobbyId);
	const shownHobbies = selectedHobby ? [selectedHobby] : hobbies;
	const colorsByHobbyId = new Map(shownHobbies.map(({ id, color }) => [id, color]));
	const sessionsByMonth = groupBy(
		summary.recentSessions.filter(({ hobbyId }) => colorsByHobbyId.has(hobbyId)),
		({ practiceDate }) => getMonth(practiceDate),
	);

	function handleMonthPress(month: CalendarMonth): void {
		const hobbyIds = uniq(
			sessionsByMonth[month]?.map(({ hobbyId }) => hobbyId) ?? [...colorsByHobbyId.keys()],
		);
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
			<Card style={styles.grid}>
				{summary.months.map((month, index) => (
					<MonthTile
						key={month}
						month={month}
						hasYear={index === 0 || month.endsWith("-12")}
						sessions={sessionsByMonth[month] ?? []}
						colorsByHobbyId={colorsByHobbyId}
						onPress={() => handleMonthPress(month)}
					/>
				))}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.sm },
});
