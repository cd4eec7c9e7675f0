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
	// The tab stays mounted for days, so an offset applies only on the date on which it was set.
	const [paging, setPaging] = useState({ date: state.today, weekOffset: 0 });
	const weekOffset = paging.date === state.today ? paging.weekOffset : 0;
	const hobbies = selectHobbies(state);
	const weekStartDate = addWeeks(getWeekStartDate(state.today), weekOffset);

	function setWeekOffset(nextWeekOffset: number): void {
		setPaging({ date: state.today, weekOffset: nextWeekOffset });
	}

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
