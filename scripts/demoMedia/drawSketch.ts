import clamp from "lodash/clamp";
import times from "lodash/times";
import { createRandom, type Random } from "../sounds/random";
import { interpolateSpline, wrapInSvg } from "./svg";

const CENTER_X = 380;
const BASE_Y = 620;
const PEAR_HEIGHT = 410;
/** The radii at equal steps from the base to the stem, before the ends are rounded. */
const PEAR_PROFILE = [170, 178, 168, 132, 92, 80, 78];
const OUTLINE_POINT_COUNT = 120;

type Point = { x: number; y: number };

/** Draws a pencil study of a pear. From 0 to 1, `skill` steadies the line and adds shading. */
export function drawSketch(skill: number): string {
	const random = createRandom(7);
	const outlinePassCount = 1 + Math.round(skill * 2);
	const top = getSurfacePoint(0, 1);
	return wrapInSvg(`
		<filter id="paper"><feTurbulence baseFrequency=".7"/><feDisplacementMap in="SourceGraphic" scale="2"/></filter>
		<radialGradient id="light" cx=".3" cy=".25" r="1"><stop stop-color="#FAF6EC"/><stop offset="1" stop-color="#E2DAC8"/></radialGradient>
		<rect width="100%" height="100%" fill="url(#light)"/>
		<g fill="none" stroke="#37343B" stroke-linecap="round" filter="url(#paper)">
			${times(outlinePassCount, () => drawOutline(random, skill)).join("")}
			${times(Math.round(9000 * skill ** 3), () => drawShadingStroke(random)).join("")}
			${times(Math.round(420 * skill ** 3), () => drawShadowStroke(random)).join("")}
			<path d="M${top.x} ${top.y + 6}q${-6 * skill} -40 ${30 * skill} -66" stroke-width="${3 + 7 * skill}" opacity=".8"/>
		</g>`);
}

/** `longitude` is from -1 (left edge) to 1 (right edge), and `fraction` from 0 (base) to 1. */
function getSurfacePoint(longitude: number, fraction: number): Point {
	const rounding = Math.sqrt(1 - Math.abs(2 * fraction - 1) ** 4);
	const radius = interpolateSpline(PEAR_PROFILE, fraction) * rounding;
	return {
		x: CENTER_X + 22 * fraction ** 2 + longitude * radius,
		y: BASE_Y - fraction * PEAR_HEIGHT,
	};
}

function drawOutline(random: Random, skill: number): string {
	const maxError = 2.5 + 26 * (1 - skill) ** 2;
	const errorsX = times(17, () => random(-maxError, maxError));
	const errorsY = times(13, () => random(-maxError, maxError));
	const points = times(OUTLINE_POINT_COUNT + 1, (index) => {
		const progress = index / OUTLINE_POINT_COUNT;
		const fraction = (1 + Math.cos(2 * Math.PI * progress)) / 2;
		const { x, y } = getSurfacePoint(progress < 0.5 ? -1 : 1, fraction);
		return {
			x: x + interpolateSpline(errorsX, progress),
			y: y + interpolateSpline(errorsY, progress),
		};
	});
	return drawStroke(points, 3.5 - 2 * skill, 0.75 - 0.25 * skill);
}

/** Draws a hatch stroke at a random point, with a probability that grows with its darkness. */
function drawShadingStroke(random: Random): string {
	const longitude = random(-1, 1);
	const fraction = random(0, 1) ** 1.25;
	const distanceFromLight = Math.hypot((longitude + 0.4) / 1.25, Math.min(fraction - 0.4, 0) * 2);
	if (random(0, 1) > distanceFromLight ** 2) {
		return "";
	}
	const slope = random(0, 1) < 0.7 ? 0.05 : -0.035;
	const points = [-1, -0.5, 0, 0.5, 1].map((offset) =>
		getSurfacePoint(
			clamp(longitude + offset * 0.12, -1, 1),
			clamp(fraction + offset * slope, 0, 1),
		),
	);
	return drawStroke(points, random(0.7, 1.6), random(0.12, 0.42));
}

/** Draws a horizontal stroke of the shadow, which starts at the pear's right edge. */
function drawShadowStroke(random: Random): string {
	const offsetY = random(-46, 26);
	const edgeX =
		offsetY < 0 ? getSurfacePoint(1, -offsetY / PEAR_HEIGHT).x : CENTER_X - 70 + 3 * offsetY;
	const endX = CENTER_X + 120 + 200 * Math.sqrt(1 - ((offsetY + 10) / 36) ** 2);
	const y = BASE_Y + offsetY;
	const points = [
		{ x: edgeX + random(0, 14), y },
		{ x: random(edgeX, endX), y: y + random(-3, 3) },
	];
	return drawStroke(points, random(0.7, 1.5), random(0.15, 0.4));
}

function drawStroke(points: Point[], width: number, opacity: number): string {
	const coordinates = points.map(({ x, y }) => `${x},${y}`).join(" ");
	return `<polyline points="${coordinates}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}
