import type { CalendarDate } from "@whittle/contract/primitives";
import times from "lodash/times";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import PeriodPager from "@/components/PeriodPager";
import WeekdayInitials from "@/components/WeekdayInitials";
import {
	addMonths,
	addWeeks,
	type CalendarMonth,
	getMonth,
	getWeekStartDate,
	listWeekDates,
} from "@/domain/calendar/calendarDate";
import type { DateRange } from "@/domain/calendar/dateRange";
import { isTimeOffDate } from "@/domain/planning/pauses";
import { useToday } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import RangeDate from "./RangeDate";

/** Every month has this many rows, so that paging does not change the position of the arrows. */
const WEEK_ROW_COUNT = 6;

type Props = {
	initialMonth: CalendarMonth;
	caption: string;
	selectedRange: DateRange | undefined;
	/** Drawn hatched. */
	otherTimeOff: readonly DateRange[];
	onDatePress: (date: CalendarDate) => void;
};

export default function RangeCalendar({
	initialMonth,
	caption,
	selectedRange,
	otherTimeOff,
	onDatePress,
}: Props): ReactNode {
	const today = useToday();
	const [month, setMonth] = useState(initialMonth);
	const firstDate = `${month}-01`;
	const weeks = times(WEEK_ROW_COUNT, (index) =>
		listWeekDates(addWeeks(getWeekStartDate(firstDate), index)),
	);

	return (
		<Card style={styles.card}>
			<PeriodPager
				title={formatDate(firstDate, "monthAndYear")}
				caption={caption}
				previousLabel={getText("calendar.previousMonth")}
				nextLabel={getText("calendar.nextMonth")}
				onPage={(offset) => setMonth(addMonths(month, offset))}
			/>
			<WeekdayInitials />
			{weeks.map((dates, weekIndex) => (
				<View key={weekIndex} style={styles.week}>
					{dates.map((date) => (
						<RangeDate
							key={date}
							date={date}
							selectedRange={selectedRange}
							isToday={date === today}
							isInMonth={getMonth(date) === month}
							isTimeOff={isTimeOffDate(otherTimeOff, date)}
							onPress={() => onDatePress(date)}
						/>
					))}
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: ROW_GAP, paddingBottom: SPACING.sm },
	week: { flexDirection: "row", height: TOUCH_TARGET_SIZE },
});
