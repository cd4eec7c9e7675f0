import type { Weekday } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import SessionMark from "@/components/SessionMark";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import type { SessionState } from "@/domain/planning/classifySessions";
import { formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";
import { ROW_GAP } from "@/theme/metrics";

type Row = { icon: string; color: string; weekdays: Weekday[] };

const ROWS: Row[] = [
	{ icon: "guitar-acoustic", color: HOBBY_COLORS.orange, weekdays: [1, 3, 5] },
	{ icon: "draw", color: HOBBY_COLORS.blue, weekdays: [2, 6] },
	{ icon: "pot-mix", color: HOBBY_COLORS.green, weekdays: [4] },
	{ icon: "fountain-pen-tip", color: HOBBY_COLORS.purple, weekdays: [7] },
];
const LAST_DONE_WEEKDAY = 4;

export default function WeekIllustration(): ReactNode {
	return (
		<Card accessible role="img" aria-label={getText("welcome.illustration")} style={styles.card}>
			{WEEKDAYS.map((weekday) => (
				<View key={weekday} style={styles.column}>
					<AppText variant="caption" color="textMuted" isCompact>
						{formatWeekday(weekday, "weekdayInitial")}
					</AppText>
					{ROWS.map((row) => (
						<View key={row.icon} style={styles.cell}>
							<SessionMark hobby={row} state={getState(row, weekday)} />
						</View>
					))}
				</View>
			))}
		</Card>
	);
}

function getState({ weekdays }: Row, weekday: Weekday): SessionState | undefined {
	if (!weekdays.includes(weekday)) {
		return undefined;
	}
	return weekday <= LAST_DONE_WEEKDAY ? "done" : "planned";
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", paddingVertical: ROW_GAP },
	column: { flex: 1, alignItems: "center" },
	cell: { height: 44, justifyContent: "center" },
});
