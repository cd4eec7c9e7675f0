import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DAYS_PER_WEEK } from "@/domain/calendar/calendarDate";
import { PRACTICE_LEVELS, type PracticeLevel } from "@/domain/progress/calculatePracticeLevels";
import type { HeatmapCell } from "@/domain/progress/listHeatmapCells";
import { getShadeColor, HOBBY_COLORS } from "@/theme/colors";
import { type Theme, useTheme } from "@/theme/ThemeContext";

const CELL_PITCH = 12;
const CELL_GAP = 2;
/** Both paths are relative to the top left corner of a cell, whose side is 10. */
const ROUNDED_SQUARE_PATH = "m3 0h4q3 0 3 3v4q0 3 -3 3h-4q-3 0 -3 -3v-4q0 -3 3 -3z";
const HATCH_PATH = "m1 4l3 -3m-2.5 7.5l7 -7m-2.5 7.5l3 -3";

type Props = {
	/** In rows. Null leaves a position blank. */
	cells: readonly (HeatmapCell | null)[];
	/** A hobby's color. Defaults to the accent's hue. */
	color?: string;
	columnCount?: number;
};

/** A grid of days that fills its parent's width. One path per kind of cell keeps the view count low. */
export default function Heatmap({ cells, color, columnCount = DAYS_PER_WEEK }: Props): ReactNode {
	const theme = useTheme();
	const { colors } = theme;
	const levelColors = getLevelColors(theme, color);
	const width = columnCount * CELL_PITCH - CELL_GAP;
	const height = Math.ceil(cells.length / columnCount) * CELL_PITCH - CELL_GAP;

	function buildPath(kind: HeatmapCell, cellPath = ROUNDED_SQUARE_PATH): string {
		const cellPaths = cells.map((cell, index) => {
			const x = (index % columnCount) * CELL_PITCH;
			const y = Math.floor(index / columnCount) * CELL_PITCH;
			return cell === kind ? `M${x} ${y}${cellPath}` : "";
		});
		return cellPaths.join("");
	}

	return (
		<View aria-hidden style={{ aspectRatio: width / height }}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
				<Path d={buildPath("untracked")} fill={colors.fill} fillOpacity={0.35} />
				<Path d={buildPath("empty")} fill={colors.fill} />
				<Path d={buildPath("timeOff", HATCH_PATH)} stroke={colors.dot} strokeLinecap="round" />
				{PRACTICE_LEVELS.map((level) => (
					<Path key={level} d={buildPath(level)} fill={levelColors[level]} />
				))}
			</Svg>
		</View>
	);
}

/** A higher level is darker on a light card, and brighter on a dark one. A suffix is an alpha channel. */
function getLevelColors(
	{ scheme, colors }: Theme,
	hobbyColor?: string,
): Record<PracticeLevel, string> {
	if (scheme === "dark") {
		const color = hobbyColor ?? colors.primary;
		return { low: `${color}57`, medium: `${color}A8`, high: color };
	}
	const color = hobbyColor ?? HOBBY_COLORS.orange;
	return { low: `${color}61`, medium: `${color}C4`, high: getShadeColor(color) };
}
