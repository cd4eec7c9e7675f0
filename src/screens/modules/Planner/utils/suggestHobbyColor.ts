import maxBy from "lodash/maxBy";
import min from "lodash/min";
import subtract from "lodash/subtract";
import zipWith from "lodash/zipWith";
import { HOBBY_COLORS, parseChannels } from "@/theme/colors";

const FIRST_COLOR = HOBBY_COLORS.orange;

/** Returns the hobby color that is farthest from the nearest of `usedColors`. */
export function suggestHobbyColor(usedColors: readonly string[]): string {
	if (usedColors.length === 0) {
		return FIRST_COLOR;
	}
	const farthestColor = maxBy(Object.values(HOBBY_COLORS), (color) =>
		min(usedColors.map((usedColor) => getDistance(color, usedColor))),
	);
	return farthestColor ?? FIRST_COLOR;
}

function getDistance(left: string, right: string): number {
	return Math.hypot(...zipWith(parseChannels(left), parseChannels(right), subtract));
}
