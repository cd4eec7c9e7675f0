import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekday } from "@/i18n/formatDate";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";

/** The header row of a month's calendar. */
export default function WeekdayInitials(): ReactNode {
	return (
		<View aria-hidden style={styles.row}>
			{WEEKDAYS.map((weekday) => (
				<AppText
					key={weekday}
					variant="caption"
					color="textMuted"
					isCentered
					isCompact
					style={styles.initial}
				>
					{formatWeekday(weekday, "weekdayInitial")}
				</AppText>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", paddingTop: SPACING.sm },
	initial: { flex: 1 },
});
