import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { findChromium } from "./findChromium";

/** Each icon is assets/logo.svg with CSS overrides. */
const ICONS = [
	{ name: "logo", size: 512, css: "" },
	// The stores require an opaque square, and round its corners themselves.
	{ name: "app", size: 1024, css: "rect { rx: 0 }" },
	// Android crops an adaptive icon to its central 61%.
	{ name: "adaptive", size: 1024, css: "rect { display: none } svg { scale: 0.7 }" },
	{
		name: "notification",
		size: 96,
		css: "rect { display: none } path { stroke: white } svg { scale: 1.4 }",
	},
];

async function renderIcons(): Promise<void> {
	const logo = await readFile("assets/logo.svg", "utf8");
	const browser = await chromium.launch({ executablePath: findChromium() });
	for (const { name, size, css } of ICONS) {
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		await page.setContent(`<style>body { margin: 0; overflow: hidden } ${css}</style>${logo}`);
		await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
	}
	await browser.close();
}

void renderIcons();
