import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import PeriodPager from "@/components/PeriodPager";
import { addMonths, type CalendarMonth, getMonth, WEEKDAYS } from "@/domain/calendar/calendarDate";
import { isDoneSession } from "@/domain/progress/practice";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate, formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectMonthSessions } from "@/store/selectors/monthSelectors";
import { selectCalendarDays } from "@/store/selectors/progressSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { formatPracticeTotals } from "../../utils/formatSessionCounts";
import MonthDay from "./MonthDay";

type Props = { hobby: Hobby; month: CalendarMonth; onMonthChange: (month: CalendarMonth) => void };

export default function MonthCalendar({ hobby, month, onMonthChange }: Props): ReactNode {
	const state = useFocusedUserState();
	const doneSessions = selectMonthSessions(state, month, hobby.id).filter(isDoneSession);

	return (
		<Card style={styles.card}>
			<PeriodPager
				title={formatDate(month, "monthAndYear")}
				caption={formatPracticeTotals(doneSessions)}
				previousLabel={getText("progress.previousMonth")}
				nextLabel={getText("progress.nextMonth")}
				hasNext={month < getMonth(state.today)}
				onPage={(offset) => onMonthChange(addMonths(month, offset))}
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
				{selectCalendarDays(state, hobby.id, month).map((day, index) => (
					<View key={index} style={styles.cell}>
						{day && <MonthDay day={day} color={hobby.color} isToday={day.date === state.today} />}
					</View>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, padding: ROW_GAP },
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: { width: "14.28%" },
});
