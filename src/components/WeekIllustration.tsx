import type { Weekday } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import type { SessionState } from "@/domain/planning/planEntry";
import { formatWeekday } from "@/i18n/formatDate";
import { ROW_GAP, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "./AppText";
import Card from "./Card";
import SessionMark from "./SessionMark";

export type IllustratedHobby = {
	icon: string;
	color: string;
	states: Partial<Record<Weekday, SessionState>>;
};

type Props = { hobbies: readonly IllustratedHobby[] };

/** A decorative week with a row for each of `hobbies`. */
export default function WeekIllustration({ hobbies }: Props): ReactNode {
	return (
		<Card aria-hidden style={styles.card}>
			{WEEKDAYS.map((weekday) => (
				<View key={weekday} style={styles.column}>
					<AppText variant="caption" color="textMuted" isCompact>
						{formatWeekday(weekday, "weekdayInitial")}
					</AppText>
					{hobbies.map((hobby) => (
						<View key={hobby.icon} style={styles.cell}>
							<SessionMark hobby={hobby} state={hobby.states[weekday]} />
						</View>
					))}
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { alignSelf: "stretch", flexDirection: "row", paddingVertical: ROW_GAP },
	column: { flex: 1, alignItems: "center" },
	cell: { height: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
