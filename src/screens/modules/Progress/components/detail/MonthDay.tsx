import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { getTintColor } from "@/theme/colors";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useOpenDay } from "../../hooks/useOpenDay";

type Props = { date: CalendarDate; color: string; isToday: boolean; sessions: readonly Session[] };

export default function MonthDay({ date, color, isToday, sessions }: Props): ReactNode {
	const openDay = useOpenDay();
	const count = sessions.length;
	const dayNumber = (
		<AppText
			variant={count > 0 || isToday ? "label" : "detail"}
			color={isToday ? "primary" : "text"}
			isCompact
		>
			{formatDate(date, "day")}
		</AppText>
	);

	if (count === 0) {
		return (
			<View aria-hidden style={styles.day}>
				{dayNumber}
			</View>
		);
	}
	return (
		<Touchable
			aria-label={`${formatDate(date, "longDate")}, ${getText("session.count", { count })}`}
			onPress={() => openDay(date, sessions)}
			style={styles.day}
		>
			<View
				style={[
					styles.day,
					styles.circle,
					{ borderColor: color, backgroundColor: getTintColor(color) },
				]}
			>
				{dayNumber}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	day: { alignItems: "center", justifyContent: "center", height: TOUCH_TARGET_SIZE },
	circle: { width: 34, height: 34, borderWidth: 2, borderRadius: RADIUS.full },
});
