import { readFileSync } from "node:fs";
import { FONT_FAMILIES } from "@/theme/typography";
import { drawAndroidTree } from "./drawAndroidTree";
import { drawIosTree } from "./drawIosTree";
import { buildDiv } from "./html";
import { getTreePath, WIDGET_SIZES, type WidgetVariant } from "./widgetVariant";

/** Returns the HTML of the layout tree that was exported for `variant`. */
export function drawWidget(variant: WidgetVariant): string {
	const tree = JSON.parse(readFileSync(getTreePath(variant), "utf8"));
	const html = variant.platform === "ios" ? drawIosTree(tree) : drawAndroidTree(tree);
	return buildDiv(WIDGET_SIZES[variant.platform][variant.size], html);
}

/** Returns a page whose `main` element holds `content`, with the Android widget's fonts. */
export function buildPage(content: string): string {
	return `<!doctype html>
		<style>
			* { box-sizing: border-box }
			main { width: max-content }
			${[FONT_FAMILIES.regular, FONT_FAMILIES.semibold].map(buildFontFace).join("")}
		</style>
		<main>${content}</main>`;
}

function buildFontFace(family: string): string {
	const directory = family.replace("Figtree_", "");
	const filePath = require.resolve(`@expo-google-fonts/figtree/${directory}/${family}.ttf`);
	const url = `data:font/ttf;base64,${readFileSync(filePath, "base64")}`;
	return `@font-face { font-family: ${family}; src: url(${url}) }`;
}
