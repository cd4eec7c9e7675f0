import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import ListCard from "@/components/ListCard";
import PeriodPager from "@/components/PeriodPager";
import { getWeekEndDate, listWeekDates } from "@/domain/calendar/calendarDate";
import { useToday } from "@/hooks/useUserStore";
import { formatRelativeWeek, formatWeekRange } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import DayLabel from "../DayLabel";
import HobbyWeekRow from "./HobbyWeekRow";

type Props = {
	weekStartDate: CalendarDate;
	hobbies: readonly Hobby[];
	sessions: readonly Session[];
	onPage: (offset: -1 | 1) => void;
};

export default function WeekGrid({ weekStartDate, hobbies, sessions, onPage }: Props): ReactNode {
	const today = useToday();
	const dates = listWeekDates(weekStartDate);
	const sessionsByHobbyId = groupBy(sessions, "hobbyId");
	const isPastWeek = getWeekEndDate(weekStartDate) < today;
	const listedHobbies = hobbies.filter(
		(hobby) => hobby.id in sessionsByHobbyId || (!isPastWeek && !hobby.archived),
	);
	const sessionCount = sessions.filter(({ status }) => status !== "skipped").length;

	return (
		<ListCard>
			<View style={styles.header}>
				<PeriodPager
					title={formatRelativeWeek(weekStartDate, today)}
					caption={joinCaption(
						formatWeekRange(weekStartDate, today),
						getText("session.count", { count: sessionCount }),
					)}
					previousLabel={getText("calendar.previousWeek")}
					nextLabel={getText("calendar.nextWeek")}
					onPage={onPage}
				/>
				<View aria-hidden style={styles.days}>
					{dates.map((date) => (
						<DayLabel key={date} date={date} isHighlighted={date === today} />
					))}
				</View>
			</View>
			{listedHobbies.map((hobby) => (
				<HobbyWeekRow
					key={hobby.id}
					hobby={hobby}
					dates={dates}
					sessions={sessionsByHobbyId[hobby.id] ?? []}
				/>
			))}
			{listedHobbies.length === 0 && (
				<AppText variant="detail" color="textMuted" isCentered style={styles.emptyText}>
					{getText("plan.emptyWeek")}
				</AppText>
			)}
		</ListCard>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
	days: { flexDirection: "row" },
	emptyText: { paddingVertical: SPACING.xl },
});
