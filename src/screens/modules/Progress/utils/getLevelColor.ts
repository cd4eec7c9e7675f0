import type { PracticeLevel } from "@/domain/progress/calculatePracticeLevels";

/** Alpha channels of 34%, 66% and 100%. */
const LEVEL_ALPHAS: Record<PracticeLevel, string> = { low: "57", medium: "A8", high: "FF" };

/** Returns the `#RRGGBB` `color` at the opacity of `level`. */
export function getLevelColor(color: string, level: PracticeLevel): string {
	return `${color}${LEVEL_ALPHAS[level]}`;
}
