import { execFileSync } from "node:child_process";
import { readdirSync, rmSync } from "node:fs";
import { type Page, test } from "@playwright/test";
import { FONT_FAMILIES } from "@/theme/typography";
import { buildPage, drawWidget } from "@dev/widget/drawWidget";
import { buildDiv } from "@dev/widget/html";
import { COLOR_SCHEMES, PLATFORMS, SIZES, TREE_DIRECTORY } from "@dev/widget/widgetVariant";

const OUTPUT_DIRECTORY = ".cache/screenshots/widgets";
const PLATFORM_NAMES = { ios: "iOS", android: "Android" };

test.use({ deviceScaleFactor: 2 });

test.beforeAll(() => {
	rmSync(TREE_DIRECTORY, { recursive: true, force: true });
	execFileSync("npx", [
		...["jest", "--runInBand", "--selectProjects", ...PLATFORMS],
		...["--testMatch", "**/dev/testing/widget/exportTrees.ts"],
	]);
});

function drawColumn(scenarioName, platform, colorScheme) {
	const widgets = SIZES.map((size) => drawWidget({ scenarioName, platform, size, colorScheme }));
	return buildDiv(
		{ display: "flex", flexDirection: "column", gap: 20 },
		`${PLATFORM_NAMES[platform]} (rendering)${widgets.join("")}`,
	);
}

function drawHomeScreen(columns: string[]) {
	const style = {
		display: "flex",
		gap: 24,
		padding: 24,
		borderRadius: 32,
		background: "linear-gradient(160deg, #53619A, #B98577)",
		color: "white",
		fontFamily: FONT_FAMILIES.semibold,
	};
	return buildDiv(style, columns.join(""));
}

/** With --update-snapshots=all, the picture also replaces the committed file `committedPath`. */
async function savePicture(page: Page, html: string, name: string, committedPath?: string) {
	await page.setContent(buildPage(html));
	const picture = page.locator("main");
	await picture.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
	if (committedPath && test.info().config.updateSnapshots === "all") {
		await picture.screenshot({ path: committedPath, omitBackground: true });
	}
}

test("the widgets in each scenario", async ({ page }) => {
	for (const scenarioName of readdirSync(TREE_DIRECTORY)) {
		const columns = PLATFORMS.flatMap((platform) =>
			COLOR_SCHEMES.map((colorScheme) => drawColumn(scenarioName, platform, colorScheme)),
		);
		await savePicture(page, drawHomeScreen(columns), scenarioName);
	}
});

test("the README's picture of the widgets", async ({ page }) => {
	const columns = [
		drawColumn("usual-day", "ios", "light"),
		drawColumn("usual-day", "android", "dark"),
	];

	await savePicture(page, drawHomeScreen(columns), "readme", "docs/images/widgets.png");
});

test("the preview in Android's widget picker", async ({ page }) => {
	const widget = drawWidget({
		scenarioName: "usual-day",
		platform: "android",
		size: "medium",
		colorScheme: "light",
	});

	await savePicture(page, widget, "preview", "assets/widget/preview.png");
});
