import maxBy from "lodash/maxBy";
import min from "lodash/min";
import subtract from "lodash/subtract";
import zipWith from "lodash/zipWith";
import { HOBBY_COLORS, parseChannels } from "@/theme/colors";

/** Returns the hobby color that is farthest from the nearest of `usedColors`, or orange if none is used. */
export function suggestHobbyColor(usedColors: readonly string[]): string {
	const farthestColor = maxBy(Object.values(HOBBY_COLORS), (color) =>
		min(usedColors.map((usedColor) => getDistance(color, usedColor))),
	);
	return farthestColor ?? HOBBY_COLORS.orange;
}

function getDistance(left: string, right: string): number {
	return Math.hypot(...zipWith(parseChannels(left), parseChannels(right), subtract));
}
