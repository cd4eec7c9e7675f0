export const LIGHT_COLORS = {
	background: "#F3F2F7",
	surface: "#FFFFFF",
	fill: "#E9E8F0",
	thumb: "#FFFFFF",
	separator: "#DDDBE6",
	hatch: "#D6D3E1",
	dot: "#ABA8BC",
	text: "#1D1B26",
	textMuted: "#625F70",
	primary: "#BC3C0D",
	primaryContainer: "#FDEBE3",
	onPrimary: "#FFFFFF",
	success: "#17703F",
	warning: "#8A5A00",
	error: "#C0262D",
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

export const DARK_COLORS: Palette = {
	background: "#1D1C2C",
	surface: "#2A283E",
	fill: "#37344F",
	thumb: "#57537A",
	separator: "#413E5C",
	hatch: "#524E72",
	dot: "#7A769C",
	text: "#ECEBF5",
	textMuted: "#ABA8C4",
	primary: "#FF9566",
	primaryContainer: "#46302F",
	onPrimary: "#1D1C2C",
	success: "#6FD6A0",
	warning: "#F5C451",
	error: "#FF8A8A",
};

/** Colors that are the same in both schemes, for use on photos and on hobby colors. */
export const FIXED_COLORS = {
	white: "#FFFFFF",
	black: "#000000",
	recording: "#FF453A",
	scrim: "rgba(0, 0, 0, 0.6)",
};

export const HOBBY_COLORS = {
	orange: "#E0592A",
	ochre: "#B97F0A",
	olive: "#649331",
	green: "#1F9A6E",
	teal: "#1793A8",
	blue: "#3D82E6",
	indigo: "#7B78F0",
	purple: "#A866DE",
	pink: "#DB5498",
	brown: "#A67B5B",
};

/** Returns a `#RRGGBB` color at 13% opacity. */
export function getTintColor(color: string): string {
	return `${color}21`;
}

const SHADE_FACTOR = 0.82;

/** Darkens a `#RRGGBB` hobby color, so that white text on it has a contrast of 4.5. */
export function getShadeColor(color: string): string {
	const channels = parseChannels(color).map((channel) => Math.round(channel * SHADE_FACTOR));
	return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

/** Returns the red, green and blue of a `#RRGGBB` color, each from 0 to 255. */
export function parseChannels(color: string): number[] {
	return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}
