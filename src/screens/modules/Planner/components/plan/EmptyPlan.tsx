import { useNavigation } from "@react-navigation/native";
import type { Weekday } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import SessionMark from "@/components/SessionMark";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import type { SessionState } from "@/domain/planning/classifySessions";
import { formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";

type IllustratedHobby = {
	icon: string;
	color: string;
	states: Partial<Record<Weekday, SessionState>>;
};

const ILLUSTRATED_HOBBIES: IllustratedHobby[] = [
	{ icon: "piano", color: HOBBY_COLORS.teal, states: { 1: "done", 3: "planned", 5: "planned" } },
	{ icon: "palette", color: HOBBY_COLORS.orange, states: { 2: "done", 6: "planned" } },
];

export default function EmptyPlan(): ReactNode {
	const navigation = useNavigation();
	const illustration = (
		<Card aria-hidden style={styles.week}>
			{WEEKDAYS.map((weekday) => (
				<View key={weekday} style={styles.day}>
					<AppText variant="caption" color="textMuted" isCentered isCompact>
						{formatWeekday(weekday, "weekdayInitial")}
					</AppText>
					{ILLUSTRATED_HOBBIES.map((hobby) => (
						<View key={hobby.icon} style={styles.cell}>
							<SessionMark hobby={hobby} state={hobby.states[weekday]} />
						</View>
					))}
				</View>
			))}
		</Card>
	);
	return (
		<EmptyState
			illustration={illustration}
			title={getText("plan.emptyTitle")}
			message={getText("plan.emptyMessage")}
			action={{
				icon: "add",
				label: getText("hobby.add"),
				onPress: () => navigation.navigate("HobbyEditor"),
			}}
		/>
	);
}

const styles = StyleSheet.create({
	week: { alignSelf: "stretch", flexDirection: "row" },
	day: { flex: 1 },
	cell: { alignItems: "center", justifyContent: "center", height: TOUCH_TARGET_SIZE },
});
