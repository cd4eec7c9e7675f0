/** The side of every picture, in SVG units and in pixels. */
export const PICTURE_SIZE = 800;

export function wrapInSvg(content: string): string {
	return `<svg viewBox="0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}">${content}</svg>`;
}

/** Catmull-Rom interpolation of equally spaced `values`. `progress` is from 0 to 1. */
export function interpolateSpline(values: readonly number[], progress: number): number {
	const position = progress * (values.length - 1);
	const index = Math.min(Math.floor(position), values.length - 2);
	const start = values[index] ?? 0;
	const end = values[index + 1] ?? start;
	const startSlope = (end - (values[index - 1] ?? 2 * start - end)) / 2;
	const endSlope = ((values[index + 2] ?? 2 * end - start) - start) / 2;

	const t = position - index;
	const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
	const cubic = 2 * (start - end) + startSlope + endSlope;
	return start + startSlope * t + quadratic * t ** 2 + cubic * t ** 3;
}
