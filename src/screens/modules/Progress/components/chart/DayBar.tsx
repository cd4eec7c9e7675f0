import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Separator from "@/components/Separator";
import Touchable from "@/components/Touchable";
import type { ChartDay } from "@/domain/progress/buildWeekChart";
import { groupByHobby } from "@/domain/progress/practice";
import { formatDate } from "@/i18n/formatDate";
import { formatDuration, formatShortDuration } from "@/i18n/formatDuration";
import { SPACING } from "@/theme/metrics";
import { useOpenDay } from "../../hooks/useOpenDay";
import { formatSessionCounts } from "../../utils/formatSessionCounts";

const MAX_BAR_HEIGHT = 184;
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 36;

type Props = { day: ChartDay; hobbies: readonly Hobby[]; maxSec: number; isToday: boolean };

export default function DayBar({
	day: { date, totalSec, sessions },
	hobbies,
	maxSec,
	isToday,
}: Props): ReactNode {
	const openDay = useOpenDay();
	const hasSessions = sessions.length > 0;
	const labelParts = [
		formatDate(date, "longDate"),
		totalSec !== null && formatDuration(totalSec),
		formatSessionCounts(sessions),
	];

	return (
		<Touchable
			aria-label={labelParts.filter(Boolean).join(", ")}
			aria-disabled={!hasSessions}
			onPress={() => openDay(date, sessions)}
			style={styles.column}
		>
			<View style={styles.plot}>
				{hasSessions && (
					<AppText variant="caption" color="textMuted" isCompact>
						{formatShortDuration(totalSec)}
					</AppText>
				)}
				{totalSec !== null && (
					<View
						testID="week-bar"
						style={[
							styles.bar,
							{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalSec) / maxSec) },
						]}
					>
						{groupByHobby(hobbies, sessions).map(
							({ hobby, durationSec }) =>
								durationSec !== null && (
									<View
										key={hobby.id}
										style={{ flex: durationSec, backgroundColor: hobby.color }}
									/>
								),
						)}
					</View>
				)}
			</View>
			<Separator />
			<AppText
				variant={isToday ? "captionStrong" : "caption"}
				color={isToday ? "primary" : "textMuted"}
				isCentered
				isCompact
				style={styles.weekday}
			>
				{formatDate(date, "shortWeekday")}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	column: { flex: 1 },
	plot: {
		alignItems: "center",
		justifyContent: "flex-end",
		gap: SPACING.xs,
		height: MAX_BAR_HEIGHT + LABEL_HEIGHT,
	},
	bar: {
		flexDirection: "column-reverse",
		gap: 1,
		width: "72%",
		overflow: "hidden",
		borderTopLeftRadius: SPACING.sm,
		borderTopRightRadius: SPACING.sm,
	},
	weekday: { paddingTop: SPACING.sm },
});
