import { useNavigation } from "@react-navigation/native";
import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";
import { isDoneSession } from "@/domain/progress/practice";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { formatCompletionTime, formatSessionDuration } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectMonthSessions } from "@/store/selectors/monthSelectors";
import DurationPill from "../DurationPill";
import HintCard from "./HintCard";

type Props = { hobbyId: string; month: CalendarMonth };

/** The hobby's done sessions of `month`, newest first. */
export default function MonthSessionList({ hobbyId, month }: Props): ReactNode {
	const navigation = useNavigation();
	const state = useFocusedUserState();
	const doneSessions = selectMonthSessions(state, month, hobbyId).filter(isDoneSession);
	const sortedSessions = sortBy(doneSessions, "practiceDate", "completedAt").reverse();

	if (sortedSessions.length === 0) {
		return (
			<HintCard
				icon="calendar-clear-outline"
				message={getText("progress.noSessions", { month: formatDate(month, "month") })}
			/>
		);
	}
	return (
		<ListCard>
			{sortedSessions.map((session) => (
				<ListRow
					key={session.id}
					title={joinCaption(
						formatDate(session.practiceDate, "shortDate"),
						formatCompletionTime(session),
					)}
					caption={session.note.trim()}
					onPress={() => navigation.navigate("Record", { sessionId: session.id })}
					trailing={
						<DurationPill
							text={formatSessionDuration(session)}
							hobbyId={hobbyId}
							date={session.practiceDate}
						/>
					}
				/>
			))}
		</ListCard>
	);
}
