import type { ReactNode } from "react";
import HobbyChips from "@/components/HobbyChips";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { addWeeks, getWeekEndDate, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { buildWeekChart } from "@/domain/progress/buildWeekChart";
import { compareWithPreviousWeek } from "@/domain/progress/compareWithPreviousWeek";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectSessionsInRange } from "@/store/selectors/planSelectors";
import type { ScreenProps } from "@/types/navigation";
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
	const twoWeekRange = { startDate: addWeeks(weekStartDate, -1), endDate: getWeekEndDate(date) };
	const sessions = selectSessionsInRange(state, twoWeekRange).filter(
		(session) => hobbyId === undefined || session.hobbyId === hobbyId,
	);
	const days = buildWeekChart({ sessions, weekStartDate });

	return (
		<Screen isModal isEdgeToEdge>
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
					comparison={compareWithPreviousWeek({ sessions, weekStartDate, today: state.today })}
					hobbies={hobbies}
					onWeekChange={(nextDate) => navigation.setParams({ date: nextDate })}
				/>
				<WeekBreakdown weekStartDate={weekStartDate} days={days} hobbies={hobbies} />
			</ScrollContent>
		</Screen>
	);
}
