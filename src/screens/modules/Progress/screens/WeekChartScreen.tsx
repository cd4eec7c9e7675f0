import type { ReactNode } from "react";
import HobbyChips from "@/components/HobbyChips";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { getWeekStartDate } from "@/domain/calendar/calendarDate";
import { buildWeekChart } from "@/domain/progress/buildWeekChart";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectHobbySessions } from "@/store/selectors/sessionSelectors";
import type { ScreenProps } from "@/types/navigation";
import { listRecords } from "@/utils/recordIndex";
import WeekBreakdown from "../components/chart/WeekBreakdown";
import WeekChartCard from "../components/chart/WeekChartCard";

export default function WeekChartScreen({
	navigation,
	route,
}: ScreenProps<"WeekChart">): ReactNode {
	const state = useFocusedUserState();
	const { hobbyId, date = state.today } = route.params;
	const hobbies = selectHobbies(state);
	const weekStartDate = getWeekStartDate(date);
	const sessions =
		hobbyId === undefined
			? listRecords(state.sessions.byShard)
			: selectHobbySessions(state, hobbyId);
	const days = buildWeekChart({ sessions, weekStartDate });

	return (
		<Screen isModal>
			<NavigationHeader title={getText("chart.title")} />
			<ScrollContent>
				{hobbies.length > 1 && (
					<HobbyChips
						hasAllOption
						hobbies={hobbies}
						selectedHobbyId={hobbyId}
						onSelect={(id) => navigation.setParams({ hobbyId: id })}
					/>
				)}
				<WeekChartCard
					weekStartDate={weekStartDate}
					days={days}
					hobbies={hobbies}
					onWeekChange={(nextDate) => navigation.setParams({ date: nextDate })}
				/>
				<WeekBreakdown weekStartDate={weekStartDate} days={days} hobbies={hobbies} />
			</ScrollContent>
		</Screen>
	);
}
