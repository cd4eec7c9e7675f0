import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import NoHobbiesState from "@/components/NoHobbiesState";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import { addWeeks, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import PausedHobbies from "../components/plan/PausedHobbies";
import WeekActions from "../components/plan/WeekActions";
import WeekGrid from "../components/plan/WeekGrid";
import { useWeekSessions } from "../hooks/useWeekSessions";

export default function PlanScreen(): ReactNode {
	const hobbies = useUserState(selectHobbies);
	const [weekOffset, setWeekOffset] = useState(0);
	const weekStartDate = addWeeks(getWeekStartDate(useToday()), weekOffset);
	const sessions = useWeekSessions(weekStartDate);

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
				<NoHobbiesState />
			) : (
				<ScrollContent>
					<WeekGrid
						weekStartDate={weekStartDate}
						hobbies={hobbies}
						sessions={sessions}
						onPage={(offset) => setWeekOffset(weekOffset + offset)}
					/>
					<WeekActions weekStartDate={weekStartDate} sessions={sessions} />
					<PausedHobbies hobbies={hobbies.filter((hobby) => hobby.archived)} />
				</ScrollContent>
			)}
		</Screen>
	);
}
