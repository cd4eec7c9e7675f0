import type { Weekday } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import HobbyIcon from "@/components/HobbyIcon";
import Icon from "@/components/Icon";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS, getTintColor, HOBBY_COLORS } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP } from "@/theme/metrics";

type Row = { icon: string; color: string; weekdays: Weekday[] };

const ROWS: Row[] = [
	{ icon: "guitar-acoustic", color: HOBBY_COLORS.orange, weekdays: [1, 3, 5] },
	{ icon: "draw", color: HOBBY_COLORS.blue, weekdays: [2, 6] },
	{ icon: "pot-mix", color: HOBBY_COLORS.green, weekdays: [4] },
	{ icon: "fountain-pen-tip", color: HOBBY_COLORS.purple, weekdays: [7] },
];
const LAST_DONE_WEEKDAY = 4;
const ICON_SIZE = 18;

export default function WeekIllustration(): ReactNode {
	const styles = useStyles();

	function renderMarker({ icon, color, weekdays }: Row, weekday: Weekday): ReactNode {
		if (!weekdays.includes(weekday)) {
			return <View style={styles.dot} />;
		}
		return weekday <= LAST_DONE_WEEKDAY ? (
			<View style={[styles.marker, { borderColor: color, backgroundColor: color }]}>
				<Icon name="checkmark" size={ICON_SIZE} customColor={FIXED_COLORS.white} />
			</View>
		) : (
			<View style={[styles.marker, { borderColor: color, backgroundColor: getTintColor(color) }]}>
				<HobbyIcon icon={icon} color={color} size={ICON_SIZE} />
			</View>
		);
	}

	return (
		<Card accessible role="img" aria-label={getText("welcome.illustration")} style={styles.card}>
			{WEEKDAYS.map((weekday) => (
				<View key={weekday} style={styles.column}>
					<AppText variant="caption" color="textMuted" isCompact>
						{formatWeekday(weekday, "weekdayInitial")}
					</AppText>
					{ROWS.map((row) => (
						<View key={row.icon} style={styles.cell}>
							{renderMarker(row, weekday)}
						</View>
					))}
				</View>
			))}
		</Card>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: { flexDirection: "row", paddingVertical: ROW_GAP },
	column: { flex: 1, alignItems: "center" },
	cell: { height: 44, justifyContent: "center" },
	dot: { width: 6, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.dot },
	marker: {
		alignItems: "center",
		justifyContent: "center",
		width: 34,
		height: 34,
		borderWidth: 2,
		borderRadius: RADIUS.full,
	},
}));
