import type { CalendarDate } from "@whittle/contract/primitives";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import SectionTitle from "@/components/SectionTitle";
import { addDays } from "@/domain/calendar/calendarDate";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { ROW_GAP, SPACING } from "@/theme/metrics";

type Props = { date: CalendarDate; today: CalendarDate; isRestDay: boolean };

function DayHeader({ date, today, isRestDay }: Props): ReactNode {
	// The screen's title is the heading of today.
	if (date === today) {
		return (
			isRestDay && (
				<Card style={[styles.header, styles.restCard]}>
					<Icon name="cafe-outline" />
					<AppText variant="detail" color="textMuted" style={styles.restText}>
						{getText("home.restToday")}
					</AppText>
				</Card>
			)
		);
	}
	return (
		<View style={styles.header}>
			<SectionTitle
				title={
					date === addDays(today, 1) ? getText("calendar.tomorrow") : formatDate(date, "weekday")
				}
				trailing={
					<AppText variant="caption" color="textMuted">
						{joinCaption(isRestDay && getText("home.restDay"), formatDate(date, "dayAndMonth"))}
					</AppText>
				}
			/>
		</View>
	);
}

export default memo(DayHeader);

const styles = StyleSheet.create({
	header: { marginBottom: SPACING.sm },
	restCard: { flexDirection: "row", alignItems: "center", gap: ROW_GAP },
	restText: { flex: 1 },
});
