import type { Browser } from "@playwright/test";
import { chunk } from "lodash";

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;

export type Screenshot = { name: string; png: Buffer };

/** Saves `screenshots` side by side, as `pathPrefix`-1.png, `pathPrefix`-2.png and so on. */
export async function saveContactSheets(
	browser: Browser,
	screenshots: Screenshot[],
	pathPrefix: string,
) {
	const page = await browser.newPage();
	for (const [index, group] of chunk(screenshots, SCREENSHOTS_PER_SHEET).entries()) {
		await page.setContent(buildSheetHtml(group));
		await page.locator("main").screenshot({ path: `${pathPrefix}-${index + 1}.png` });
	}
	await page.close();
}

function buildSheetHtml(screenshots: Screenshot[]) {
	const figures = screenshots.map(
		({ name, png }) =>
			`<div>${name}<img src="data:image/png;base64,${png.toString("base64")}"></div>`,
	);
	return `
		<style>
			main {
				display: grid;
				grid-template-columns: repeat(${COLUMN_COUNT}, auto);
				gap: 12px;
				width: max-content;
				padding: 12px;
				background: #b9b6c6;
				font: bold 16px/28px sans-serif;
			}
			img { display: block; border-radius: 16px; }
		</style>
		<main>${figures.join("")}</main>`;
}
