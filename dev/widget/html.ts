import { readFileSync } from "node:fs";
import { kebabCase } from "lodash";

/** CSS properties in camel case. A number is a length in pixels. */
export type Style = Record<string, string | number | undefined>;

export const LOGO_SVG = readFileSync("assets/logo.svg", "utf8");

export function buildDiv(style: Style, content = ""): string {
	return `<div style="${formatStyle(style)}">${content}</div>`;
}

export function buildSvgImage(svg: string, style: Style): string {
	return `<img style="${formatStyle(style)}" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

function formatStyle(style: Style): string {
	return Object.entries(style)
		.filter(([, value]) => value !== undefined)
		.map(
			([name, value]) => `${kebabCase(name)}: ${typeof value === "number" ? `${value}px` : value}`,
		)
		.join("; ");
}
