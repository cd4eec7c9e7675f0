import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import sumBy from "lodash/sumBy";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import WeekChartLink from "@/components/WeekChartLink";
import { type CalendarMonth, getMonth } from "@/domain/calendar/calendarDate";
import type { MonthSummary } from "@/domain/progress/summarizeProgress";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { selectProgressSummary } from "@/store/selectors/progressSelectors";
import { ROW_GAP } from "@/theme/metrics";
import MonthBar from "./MonthBar";

type Props = { hobby: Hobby; onMonthPress: (month: CalendarMonth) => void };

/** The hobby's time in each of the last twelve months, or its session count if none is timed. */
function MonthlyChart({ hobby, onMonthPress }: Props): ReactNode {
	const state = useFocusedUserState();
	const { months, totalSec, bestMonth } = selectProgressSummary(state, hobby.id);
	const sessionCount = sumBy(months, ({ sessions }) => sessions.length);
	const getValue = ({ sessions, durationSec }: MonthSummary): number =>
		totalSec === null ? sessions.length : (durationSec ?? 0);
	const maxValue = Math.max(...months.map(getValue));

	return (
		<Card style={styles.card}>
			<WeekChartLink hobbyId={hobby.id} style={styles.header}>
				<View style={styles.headerText}>
					<AppText variant="title">
						{totalSec === null
							? getText("session.count", { count: sessionCount })
							: formatTotalDuration(totalSec)}
					</AppText>
					<AppText variant="caption" color="textMuted">
						{joinCaption(
							getText("progress.lastTwelveMonths"),
							bestMonth !== null && formatBestMonth(bestMonth, state.today),
						)}
					</AppText>
				</View>
				<Icon name="chevron-forward" size={18} />
			</WeekChartLink>
			<View style={styles.bars}>
				{months.map((summary) => (
					<MonthBar
						key={summary.month}
						summary={summary}
						heightRatio={maxValue > 0 ? getValue(summary) / maxValue : 0}
						color={hobby.color}
						onPress={() => onMonthPress(summary.month)}
					/>
				))}
			</View>
		</Card>
	);
}

export default memo(MonthlyChart);

function formatBestMonth(month: CalendarMonth, today: CalendarDate): string {
	return month === getMonth(today)
		? getText("progress.bestMonthIsCurrent")
		: getText("progress.bestMonth", { month: formatDate(month, "month") });
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP, paddingVertical: ROW_GAP },
	header: { flexDirection: "row", alignItems: "center" },
	headerText: { flex: 1 },
	bars: { flexDirection: "row", marginHorizontal: -3 },
});
