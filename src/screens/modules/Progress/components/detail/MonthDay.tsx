import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import Icon from "@/components/Icon";
import MissedMark from "@/components/MissedMark";
import Touchable from "@/components/Touchable";
import { isDoneSession } from "@/domain/progress/practice";
import { formatDate } from "@/i18n/formatDate";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { CalendarDay } from "@/store/selectors/progressSelectors";
import { FIXED_COLORS, getShadeColor } from "@/theme/colors";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useOpenDay } from "../../hooks/useOpenDay";

const MARKER_SIZE = 34;

type Props = { day: CalendarDay; color: string; isToday: boolean };

export default function MonthDay({ day, color, isToday }: Props): ReactNode {
	const openDay = useOpenDay();
	const { date, state, sessions } = day;
	const marker = (
		<View
			style={[
				styles.marker,
				state === "done" && { backgroundColor: getShadeColor(color) },
				state === "planned" && [styles.planned, { borderColor: color }],
			]}
		>
			{(state === "timeOff" || state === "excused") && (
				<HatchPattern style={StyleSheet.absoluteFill} />
			)}
			<AppText
				variant={state === "done" || isToday ? "label" : "detail"}
				color={isToday ? "primary" : "text"}
				isCompact
				style={state === "done" && styles.doneNumber}
			>
				{formatDate(date, "day")}
			</AppText>
			<View style={styles.subscript}>
				{state === "missed" && <MissedMark size={20} />}
				{state === "skipped" && <Icon name="remove" size={14} />}
			</View>
		</View>
	);

	if (state === "free") {
		return (
			<View aria-hidden style={styles.day}>
				{marker}
			</View>
		);
	}
	const stateText = state === "timeOff" ? getText("progress.timeOff") : formatSessionState(state);
	const label = `${formatDate(date, "longDate")}, ${stateText}`;
	if (sessions.length === 0) {
		return (
			<View accessible aria-label={label} style={styles.day}>
				{marker}
			</View>
		);
	}
	return (
		<Touchable
			aria-label={label}
			onPress={() => openDay(date, state === "done" ? sessions.filter(isDoneSession) : sessions)}
			style={styles.day}
		>
			{marker}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	day: { alignItems: "center", justifyContent: "center", height: TOUCH_TARGET_SIZE },
	marker: {
		alignItems: "center",
		justifyContent: "center",
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		borderRadius: RADIUS.full,
	},
	planned: { borderWidth: 2 },
	doneNumber: { color: FIXED_COLORS.white },
	subscript: { position: "absolute", top: 22, height: 20, justifyContent: "center" },
});
