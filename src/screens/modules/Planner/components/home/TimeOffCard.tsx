import type { ReactNode } from "react";
import type { DateRange } from "@/domain/calendar/dateRange";
import { useToday } from "@/hooks/useUserStore";
import { formatNearbyDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { useTimeOffActions } from "../../hooks/useTimeOffActions";
import RestCard from "./RestCard";

type Props = { range: DateRange; streakDays: number };

export default function TimeOffCard({ range, streakDays }: Props): ReactNode {
	const today = useToday();
	const { endRange } = useTimeOffActions();
	const date = formatNearbyDate(range.endDate, today, "weekday");
	return (
		<RestCard
			icon="airplane"
			title={getText(range.endDate === today ? "timeOff.awayToday" : "timeOff.awayUntil", { date })}
			message={getText(streakDays > 0 ? "timeOff.streakMessage" : "timeOff.message", {
				streakDays,
			})}
			extraButton={{ label: getText("timeOff.end"), onPress: () => endRange(range) }}
		/>
	);
}
