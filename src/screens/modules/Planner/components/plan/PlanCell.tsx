import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { useToday } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { formatList } from "@/i18n/formatList";
import { formatSessionStatus } from "@/i18n/formatSession";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import SessionMarker from "./SessionMarker";

type Props = { hobby: Hobby; date: CalendarDate; sessions: readonly Session[] };

export default function PlanCell({ hobby, date, sessions }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const today = useToday();
	const shownSession = sessions.find(({ status }) => status === "done") ?? sessions[0];
	if (!shownSession) {
		return (
			<View style={styles.cell}>
				<View style={styles.dot} />
			</View>
		);
	}

	const statuses = formatList(sessions.map((session) => formatSessionStatus(session, today)));
	return (
		<Touchable
			aria-label={`${hobby.name}, ${formatDate(date, "longDate")}, ${statuses}`}
			onPress={() => navigation.navigate("PlanDay", { hobbyId: hobby.id, date })}
			style={styles.cell}
		>
			<SessionMarker hobby={hobby} session={shownSession} today={today} />
			{sessions.length > 1 && (
				<View style={styles.count}>
					<AppText variant="small" color="background" isCentered isCompact>
						{sessions.length}
					</AppText>
				</View>
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cell: { flex: 1, alignItems: "center", justifyContent: "center", height: TOUCH_TARGET_SIZE },
	dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.separator },
	count: {
		position: "absolute",
		top: 0,
		right: 0,
		minWidth: 16,
		padding: 1,
		borderRadius: RADIUS.full,
		backgroundColor: colors.text,
	},
}));
