import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import ButtonRow from "@/components/ButtonRow";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { getWeekRange, isInRange } from "@/domain/calendar/dateRange";
import { formatDateRange } from "@/i18n/formatDate";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { selectRelevantTimeOff } from "@/store/selectors/timeOffSelectors";
import type { UserState } from "@/store/userStore";

type Props = { state: UserState; weekStartDate: CalendarDate };

export default function WeekActions({ state, weekStartDate }: Props): ReactNode {
	const navigation = useNavigation();
	const { today, openDate, user } = state;
	const week = getWeekRange(weekStartDate);

	function handleExtraSessionPress(): void {
		const initialDate = week.endDate < openDate ? week.endDate : openDate;
		navigation.navigate("ExtraSession", { initialDate });
	}

	function handleTimeOffPress(): void {
		const date = isInRange(today, week) ? today : weekStartDate;
		navigation.navigate("TimeOff", { date, isDateSelected: false });
	}

	return (
		<>
			<ButtonRow
				variant="surface"
				buttons={[
					{ icon: "add", label: getText("plan.extraSession"), onPress: handleExtraSessionPress },
					{
						icon: "airplane-outline",
						label: getText("timeOff.title"),
						onPress: handleTimeOffPress,
					},
				]}
			/>
			<ListCard>
				<ListRow
					icon="moon-outline"
					title={getText("unavailableDays.title")}
					value={formatWeekdays(user.unavailableWeekdays) || getText("unavailableDays.none")}
					hasChevron
					onPress={() => navigation.navigate("UnavailableDays")}
				/>
				{selectRelevantTimeOff(state, week).map((range) => (
					<ListRow
						key={range.startDate}
						icon="airplane-outline"
						title={getText("timeOff.away", { range: formatDateRange(range, today) })}
						hasChevron
						onPress={() =>
							navigation.navigate("TimeOff", { date: range.startDate, isDateSelected: true })
						}
					/>
				))}
			</ListCard>
		</>
	);
}
