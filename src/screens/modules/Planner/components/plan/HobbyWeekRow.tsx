import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyIcon from "@/components/HobbyIcon";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getDisplayDate } from "@/domain/records";
import { formatSchedule } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import PlanCell from "./PlanCell";

type Props = { hobby: Hobby; dates: readonly CalendarDate[]; sessions: readonly Session[] };

export default function HobbyWeekRow({ hobby, dates, sessions }: Props): ReactNode {
	const navigation = useNavigation();
	const schedule = formatSchedule(hobby);
	return (
		<View>
			<Touchable
				aria-label={getText("plan.editHobby", { name: hobby.name, schedule })}
				onPress={() => navigation.navigate("HobbyEditor", { hobbyId: hobby.id })}
				style={styles.header}
			>
				<HobbyIcon icon={hobby.icon} color={hobby.color} size={20} />
				<AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
					{hobby.name}
				</AppText>
				<AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.schedule}>
					{schedule}
				</AppText>
				<Icon name="chevron-forward" size={16} />
			</Touchable>
			<View style={styles.cells}>
				{dates.map((date) => (
					<PlanCell
						key={date}
						hobby={hobby}
						date={date}
						sessions={sessions.filter((session) => getDisplayDate(session) === date)}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: TOUCH_TARGET_SIZE,
	},
	name: { flex: 1 },
	schedule: { maxWidth: "45%" },
	cells: { flexDirection: "row", marginTop: -SPACING.xs, paddingBottom: SPACING.sm },
});
