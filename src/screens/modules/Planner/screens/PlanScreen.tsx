import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import { addWeeks, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import EmptyPlan from "../components/plan/EmptyPlan";
import PausedHobbies from "../components/plan/PausedHobbies";
import WeekActions from "../components/plan/WeekActions";
import WeekGrid from "../components/plan/WeekGrid";

export default function PlanScreen(): ReactNode {
	const state = useFocusedUserState();
	const [weekOffset, setWeekOffset] = useState(0);
	const hobbies = selectHobbies(state);
	const weekStartDate = addWeeks(getWeekStartDate(state.today), weekOffset);

	return (
		<Screen>
			<ScreenTitle
				title={getText("tabs.Plan")}
				trailing={
					weekOffset !== 0 && (
						<Button
							variant="accent"
							isCompact
							label={getText("calendar.thisWeek")}
							onPress={() => setWeekOffset(0)}
						/>
					)
				}
			/>
			{hobbies.length === 0 ? (
				<EmptyPlan />
			) : (
				<ScrollContent>
					<WeekGrid
						state={state}
						weekStartDate={weekStartDate}
						onPage={(offset) => setWeekOffset(weekOffset + offset)}
					/>
					<WeekActions state={state} weekStartDate={weekStartDate} />
					<PausedHobbies hobbies={hobbies.filter((hobby) => hobby.archived)} />
				</ScrollContent>
			)}
		</Screen>
	);
}
