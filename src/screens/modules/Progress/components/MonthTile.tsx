import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import size from "lodash/size";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { type CalendarMonth, DAYS_PER_WEEK, listMonthCells } from "@/domain/calendar/calendarDate";
import type { DoneSession } from "@/domain/progress/practice";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

const CELL_SIZE = 14;
/** A round stroke of this width gives each square its rounded corners. */
const STROKE_WIDTH = 5;

type Props = {
	month: CalendarMonth;
	hasYear: boolean;
	sessions: readonly DoneSession[];
	colorsByHobbyId: ReadonlyMap<string, string>;
	onPress: () => void;
};

/** Each day has the color of its longest session. One path per color keeps the view count low. */
export default function MonthTile({
	month,
	hasYear,
	sessions,
	colorsByHobbyId,
	onPress,
}: Props): ReactNode {
	const { colors } = useTheme();
	const sessionsByDate = groupBy(sessions, "practiceDate");
	const cells = listMonthCells(month);
	const rowCount = Math.ceil(cells.length / DAYS_PER_WEEK);

	const squares = cells.flatMap((date, index) => {
		if (date === null) {
			return [];
		}
		const longestSession = maxBy(sessionsByDate[date], ({ durationSec }) => durationSec ?? 0);
		const color = longestSession ? colorsByHobbyId.get(longestSession.hobbyId) : colors.fill;
		return { color, path: buildSquarePath(index) };
	});

	return (
		<Touchable
			aria-label={getText("progress.monthSummary", {
				month: formatDate(month, "monthAndYear"),
				count: size(sessionsByDate),
			})}
			onPress={onPress}
			style={styles.tile}
		>
			<AppText variant="captionStrong" isCompact>
				{formatDate(month, hasYear ? "shortMonthAndYear" : "shortMonth")}
			</AppText>
			<View style={{ aspectRatio: DAYS_PER_WEEK / rowCount }}>
				<Svg
					width="100%"
					height="100%"
					viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${rowCount * CELL_SIZE}`}
				>
					{Object.entries(groupBy(squares, "color")).map(([color, group]) => (
						<Path
							key={color}
							d={group.map(({ path }) => path).join("")}
							fill={color}
							stroke={color}
							strokeWidth={STROKE_WIDTH}
							strokeLinejoin="round"
						/>
					))}
				</Svg>
			</View>
		</Touchable>
	);
}

function buildSquarePath(cellIndex: number): string {
	const x = (cellIndex % DAYS_PER_WEEK) * CELL_SIZE + STROKE_WIDTH / 2;
	const y = Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_SIZE + STROKE_WIDTH / 2;
	return `M${x} ${y}h6.5v6.5h-6.5z`;
}

const styles = StyleSheet.create({
	tile: { width: "33.3%", gap: SPACING.xs, padding: SPACING.sm },
});
