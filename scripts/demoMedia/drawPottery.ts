import times from "lodash/times";
import { interpolateSpline, PICTURE_SIZE, wrapInSvg } from "./svg";

/** The height of a horizontal circle's ellipse, relative to its width. */
const PERSPECTIVE_RATIO = 0.2;
const TABLE_EDGE_Y = 500;
const DEFAULT_BASE_Y = 585;

export type Pot = {
	x: number;
	baseY?: number;
	height: number;
	/** The radii at equal steps from the foot to the rim. */
	profile: number[];
	/** Each color starts at a fraction of the height. */
	glazes: [startFraction: number, color: string][];
	innerColor: string;
	/** How far the wall deviates from the profile. A well-thrown pot has 0. */
	unevenness?: number;
	hasHandle?: boolean;
};

export type PotteryScene = { wallColor: string; pots: Pot[] };

export function drawPottery({ wallColor, pots }: PotteryScene): string {
	return wrapInSvg(`
		<filter id="blur" x="-50%" y="-150%" width="200%" height="400%"><feGaussianBlur stdDeviation="11"/></filter>
		<filter id="grain"><feTurbulence baseFrequency="0.002 0.11" numOctaves="3"/><feColorMatrix values="0 0 0 0 .25  0 0 0 0 .14  0 0 0 0 .05  0 0 0 .45 0"/><feComposite in2="SourceGraphic" operator="in"/></filter>
		<rect width="100%" height="100%" fill="${wallColor}"/>
		<path d="M-40 -40H250L520 ${TABLE_EDGE_Y}H-40Z" fill="white" opacity=".24" filter="url(#blur)"/>
		<rect y="${TABLE_EDGE_Y}" width="100%" height="${PICTURE_SIZE}" fill="#B08A60"/>
		<rect y="${TABLE_EDGE_Y}" width="100%" height="${PICTURE_SIZE}" filter="url(#grain)"/>
		${pots.map(drawPot).join("")}`);
}

/** Draws a solid of revolution as a stack of shaded ellipses, one for each pixel of its height. */
function drawPot(pot: Pot): string {
	const { x, baseY = DEFAULT_BASE_Y, height, profile, glazes, innerColor } = pot;
	const shadowRadius = interpolateSpline(profile, 0.15) * 1.15;
	const rim = getSlice(pot, 1);
	const wallThickness = 7 + (pot.unevenness ?? 0);
	return [
		...glazes.map(([, color]) => defineGradient(color)),
		defineGradient(innerColor),
		`<ellipse cx="${x + 30}" cy="${baseY + 8}" rx="${shadowRadius}" ry="${shadowRadius * PERSPECTIVE_RATIO}" opacity=".42" filter="url(#blur)"/>`,
		pot.hasHandle ? drawHandle(pot) : "",
		...times(height, (index) => drawSlice(getSlice(pot, index / height))),
		drawSlice(rim, mixColors(rim.color, "white", 45)),
		drawSlice({ ...rim, radius: rim.radius - wallThickness }, `url(${innerColor}-concave)`),
	].join("");
}

type Slice = { x: number; y: number; radius: number; tiltDeg: number; color: string };

function getSlice(pot: Pot, fraction: number): Slice {
	const { x, baseY = DEFAULT_BASE_Y, height, profile, glazes, unevenness = 0 } = pot;
	const ripple = 0.4 * Math.sin(fraction * 13) + 0.12 * Math.sin(fraction * 41);
	return {
		x: x + unevenness * (2 * fraction ** 2 + 0.6 * Math.sin(fraction * 8)),
		y: baseY - fraction * height,
		radius: interpolateSpline(profile, fraction) + unevenness * ripple,
		tiltDeg: unevenness * fraction * 0.55,
		color: glazes.findLast(([startFraction]) => startFraction <= fraction)?.[1] ?? pot.innerColor,
	};
}

function drawSlice({ x, y, radius, tiltDeg, color }: Slice, fill = `url(${color}-convex)`): string {
	return `<ellipse transform="translate(${x} ${y}) rotate(${tiltDeg})" rx="${radius}" ry="${radius * PERSPECTIVE_RATIO}" fill="${fill}"/>`;
}

function drawHandle(pot: Pot): string {
	const top = getSlice(pot, 0.8);
	const bottom = getSlice(pot, 0.28);
	const outerX = Math.max(top.x + top.radius, bottom.x + bottom.radius) + 40 + pot.height * 0.2;
	const path = `M${top.x + top.radius - 10} ${top.y}C${outerX} ${top.y - 30} ${outerX} ${bottom.y - 20} ${bottom.x + bottom.radius - 10} ${bottom.y}`;
	return `<g fill="none">
		<path d="${path}" stroke="${mixColors(top.color, "black", 28)}" stroke-width="24"/>
		<path d="${path}" stroke="${mixColors(top.color, "black", 8)}" stroke-width="12" transform="translate(-1 -4)"/>
	</g>`;
}

/** Defines `${color}-convex`, lit from the left, and its mirror image `${color}-concave`. */
function defineGradient(color: string): string {
	const stops = `
		<stop offset="0" stop-color="${mixColors(color, "black", 14)}"/>
		<stop offset=".16" stop-color="${mixColors(color, "white", 12)}"/>
		<stop offset=".26" stop-color="${mixColors(color, "white", 30)}"/>
		<stop offset=".42" stop-color="${color}"/>
		<stop offset=".88" stop-color="${mixColors(color, "black", 36)}"/>
		<stop offset="1" stop-color="${mixColors(color, "black", 26)}"/>`;
	const id = color.slice(1);
	return `<linearGradient id="${id}-convex">${stops}</linearGradient>
		<linearGradient id="${id}-concave" x1="1" x2="0">${stops}</linearGradient>`;
}

function mixColors(baseColor: string, addedColor: string, addedPercent: number): string {
	return `color-mix(in srgb, ${baseColor}, ${addedColor} ${addedPercent}%)`;
}
