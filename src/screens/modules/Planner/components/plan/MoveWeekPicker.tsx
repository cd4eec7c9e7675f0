import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Touchable from "@/components/Touchable";
import { listWeekDates } from "@/domain/calendar/calendarDate";
import { useToday } from "@/hooks/useUserStore";
import { formatDate, formatRelativeWeek } from "@/i18n/formatDate";
import { SPACING } from "@/theme/metrics";
import DayLabel from "../DayLabel";

type Props = {
	weekStartDate: CalendarDate;
	freeDates: readonly CalendarDate[];
	onSelect: (date: CalendarDate) => void;
};

export default function MoveWeekPicker({ weekStartDate, freeDates, onSelect }: Props): ReactNode {
	const today = useToday();
	return (
		<Card style={styles.card}>
			<AppText role="heading" variant="label">
				{formatRelativeWeek(weekStartDate, today)}
			</AppText>
			<View style={styles.days}>
				{listWeekDates(weekStartDate).map((date) => (
					<Touchable
						key={date}
						aria-label={formatDate(date, "longDate")}
						disabled={!freeDates.includes(date)}
						onPress={() => onSelect(date)}
						style={styles.day}
					>
						<DayLabel date={date} isHighlighted={freeDates.includes(date)} />
					</Touchable>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm },
	days: { flexDirection: "row" },
	day: { flex: 1, flexDirection: "row", minHeight: 56, paddingHorizontal: 2 },
});
