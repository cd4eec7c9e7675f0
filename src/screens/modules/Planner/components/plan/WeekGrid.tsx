import type { CalendarDate } from "@whittle/contract/primitives";
import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import ListCard from "@/components/ListCard";
import PeriodPager from "@/components/PeriodPager";
import { listWeekDates } from "@/domain/calendar/calendarDate";
import { isEmptyWeek } from "@/domain/planning/classifySessions";
import { isTimeOffDate } from "@/domain/planning/pauses";
import { formatRelativeWeek, formatWeekRange } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { type GridRow, selectGridRows } from "@/store/selectors/planGridSelectors";
import { selectTimeOff } from "@/store/selectors/weekSelectors";
import type { UserState } from "@/store/userStore";
import { SPACING } from "@/theme/metrics";
import DateButton from "./DateButton";
import HobbyWeekRow from "./HobbyWeekRow";

type Props = { state: UserState; weekStartDate: CalendarDate; onPage: (offset: -1 | 1) => void };

export default function WeekGrid({ state, weekStartDate, onPage }: Props): ReactNode {
	const { today } = state;
	const rows = selectGridRows(state, weekStartDate);

	return (
		<ListCard>
			<View style={styles.header}>
				<PeriodPager
					title={formatRelativeWeek(weekStartDate, today)}
					caption={joinCaption(formatWeekRange(weekStartDate, today), formatTotalProgress(rows))}
					previousLabel={getText("calendar.previousWeek")}
					nextLabel={getText("calendar.nextWeek")}
					onPage={onPage}
				/>
				<View style={styles.dates}>
					{listWeekDates(weekStartDate).map((date) => (
						<DateButton
							key={date}
							date={date}
							isToday={date === today}
							isTimeOff={isTimeOffDate(selectTimeOff(state), date)}
						/>
					))}
				</View>
			</View>
			{rows.map((row) => (
				<HobbyWeekRow key={row.hobby.id} row={row} />
			))}
			{rows.length === 0 && (
				<AppText variant="detail" color="textMuted" isCentered style={styles.emptyText}>
					{getText("plan.emptyWeek")}
				</AppText>
			)}
		</ListCard>
	);
}

/** Returns "7 of 10 done", or "10 sessions" for a week without a goal or without a done session. */
function formatTotalProgress(rows: readonly GridRow[]): string | null {
	const doneCount = sumBy(rows, ({ progress }) => progress.doneCount);
	const goalCount = sumBy(rows, ({ progress }) => progress.goalCount);
	if (isEmptyWeek({ doneCount, goalCount })) {
		return null;
	}
	return doneCount > 0 && goalCount > 0
		? getText("plan.weekProgress", { doneCount, goalCount })
		: getText("session.count", { count: Math.max(doneCount, goalCount) });
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
	dates: { flexDirection: "row" },
	emptyText: { paddingVertical: SPACING.xl },
});
