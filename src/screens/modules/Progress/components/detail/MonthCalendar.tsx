import type { Hobby } from "@whittle/contract/records";
import max from "lodash/max";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import PeriodPager from "@/components/PeriodPager";
import WeekChartLink from "@/components/WeekChartLink";
import WeekdayInitials from "@/components/WeekdayInitials";
import { addMonths, type CalendarMonth, getMonth } from "@/domain/calendar/calendarDate";
import { isDoneSession } from "@/domain/progress/practice";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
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
	const latestDate = max(doneSessions.map(({ practiceDate }) => practiceDate));
	const totals = formatPracticeTotals(doneSessions);

	return (
		<Card style={styles.card}>
			<PeriodPager
				title={formatDate(month, "monthAndYear")}
				caption={
					latestDate === undefined ? (
						totals
					) : (
						<WeekChartLink hobbyId={hobby.id} date={latestDate} hitSlop={SPACING.md}>
							<AppText variant="caption" color="textMuted" isCentered isCompact>
								{totals}
							</AppText>
						</WeekChartLink>
					)
				}
				previousLabel={getText("calendar.previousMonth")}
				nextLabel={getText("calendar.nextMonth")}
				hasNext={month < getMonth(state.today)}
				onPage={(offset) => onMonthChange(addMonths(month, offset))}
			/>
			<WeekdayInitials />
			<View style={styles.grid}>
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
	card: { padding: ROW_GAP },
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: { width: "14.28%" },
});
