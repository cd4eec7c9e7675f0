import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import type { ChartDay } from "@/domain/progress/buildWeekChart";
import { groupByHobby } from "@/domain/progress/practice";
import { formatDuration } from "@/i18n/formatDuration";
import { formatSessionCounts } from "../../utils/formatSessionCounts";
import DurationPill from "../DurationPill";

type Props = { weekStartDate: CalendarDate; days: readonly ChartDay[]; hobbies: readonly Hobby[] };

export default function WeekBreakdown({ weekStartDate, days, hobbies }: Props): ReactNode {
	const groups = groupByHobby(
		hobbies,
		days.flatMap((day) => day.sessions),
	);
	if (groups.length === 0) {
		return null;
	}
	return (
		<ListCard>
			{groups.map(({ hobby, sessions, durationSec }) => (
				<HobbyRow
					key={hobby.id}
					hobby={hobby}
					caption={formatSessionCounts(sessions)}
					trailing={
						<DurationPill
							text={formatDuration(durationSec)}
							hobbyId={hobby.id}
							date={weekStartDate}
						/>
					}
				/>
			))}
		</ListCard>
	);
}
