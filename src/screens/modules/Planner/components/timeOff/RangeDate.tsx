import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import Touchable from "@/components/Touchable";
import { getWeekEndDate, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange } from "@/domain/calendar/dateRange";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";
import { joinLabel } from "../../utils/formatLabel";

const CIRCLE_SIZE = 38;

type Props = {
	date: CalendarDate;
	selectedRange: DateRange | undefined;
	isToday: boolean;
	isInMonth: boolean;
	isTimeOff: boolean;
	onPress: () => void;
};

export default function RangeDate({
	date,
	selectedRange,
	isToday,
	isInMonth,
	isTimeOff,
	onPress,
}: Props): ReactNode {
	const styles = useStyles();
	const isSelected = selectedRange !== undefined && isInRange(date, selectedRange);
	const isStart = date === selectedRange?.startDate;
	const isEnd = date === selectedRange?.endDate;
	const isBoundary = isStart || isEnd;

	function getTextColor(): ColorName {
		if (isBoundary) {
			return "onPrimary";
		}
		if (isToday) {
			return "primary";
		}
		return isInMonth ? "text" : "textMuted";
	}

	const regularVariant = isInMonth ? "body" : "caption";
	return (
		<Touchable
			aria-label={joinLabel(formatDate(date, "longDate"), isTimeOff && getText("timeOff.title"))}
			aria-selected={isSelected}
			onPress={onPress}
			style={styles.cell}
		>
			{isSelected && (
				<View
					style={[
						styles.band,
						date === getWeekStartDate(date) && !isStart && styles.rowStart,
						date === getWeekEndDate(date) && !isEnd && styles.rowEnd,
						isStart && styles.rangeStart,
						isEnd && styles.rangeEnd,
					]}
				/>
			)}
			<View style={[styles.circle, isBoundary && styles.boundary]}>
				{isTimeOff && !isSelected && <HatchPattern style={StyleSheet.absoluteFill} />}
				<AppText
					variant={isBoundary || isToday ? "bodyStrong" : regularVariant}
					color={getTextColor()}
					isCompact
				>
					{formatDate(date, "day")}
				</AppText>
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cell: { flex: 1, alignItems: "center", justifyContent: "center" },
	band: {
		position: "absolute",
		left: 0,
		right: 0,
		height: CIRCLE_SIZE,
		backgroundColor: colors.primaryContainer,
	},
	rowStart: { borderTopLeftRadius: RADIUS.full, borderBottomLeftRadius: RADIUS.full },
	rowEnd: { borderTopRightRadius: RADIUS.full, borderBottomRightRadius: RADIUS.full },
	rangeStart: { left: "50%" },
	rangeEnd: { right: "50%" },
	circle: {
		alignItems: "center",
		justifyContent: "center",
		width: CIRCLE_SIZE,
		height: CIRCLE_SIZE,
		borderRadius: RADIUS.full,
	},
	boundary: { backgroundColor: colors.primary },
}));
