import groupBy from "lodash/groupBy";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import PeriodPager from "@/components/PeriodPager";
import {
	addMonths,
	type CalendarMonth,
	getMonth,
	listMonthCells,
	WEEKDAYS,
} from "@/domain/calendar/calendarDate";
import type { DoneSession } from "@/domain/progress/practice";
import { useToday } from "@/hooks/useUserStore";
import { formatDate, formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import MonthDay from "./MonthDay";

type Props = { color: string; sessions: readonly DoneSession[]; initialMonth?: CalendarMonth };

export default function MonthCalendar({ color, sessions, initialMonth }: Props): ReactNode {
	const today = useToday();
	const [month, setMonth] = useState(initialMonth ?? getMonth(today));
	const monthSessions = sessions.filter(({ practiceDate }) => getMonth(practiceDate) === month);
	const sessionsByDate = groupBy(monthSessions, "practiceDate");

	return (
		<Card style={styles.card}>
			<PeriodPager
				title={formatDate(month, "monthAndYear")}
				caption={getText("session.count", { count: monthSessions.length })}
				previousLabel={getText("progress.previousMonth")}
				nextLabel={getText("progress.nextMonth")}
				hasNext={month < getMonth(today)}
				onPage={(offset) => setMonth(addMonths(month, offset))}
			/>
			<View style={styles.grid}>
				{WEEKDAYS.map((weekday) => (
					<AppText
						key={weekday}
						aria-hidden
						variant="caption"
						color="textMuted"
						isCentered
						isCompact
						style={styles.cell}
					>
						{formatWeekday(weekday, "weekdayInitial")}
					</AppText>
				))}
				{listMonthCells(month).map((date, index) => (
					<View key={index} style={styles.cell}>
						{date !== null && (
							<MonthDay
								date={date}
								color={color}
								isToday={date === today}
								sessions={sessionsByDate[date] ?? []}
							/>
						)}
					</View>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: { width: "14.28%" },
});
