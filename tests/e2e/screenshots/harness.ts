import { expect } from "@playwright/test";
import { kebabCase } from "lodash";
import { seedAccount } from "@dev/demo/seedAccount";
import { PASSWORD } from "@dev/testing/logins";
import { test as flowTest, signIn } from "../fixtures";
import { saveContactSheets, type Screenshot } from "./saveContactSheets";
import { type Variant, VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = ".cache/screenshots";
const README_IMAGE_DIRECTORY = "docs/images";
const ANIMATION_MS = 600;
const FIRST_DOWNLOAD_TIMEOUT_MS = 90_000;
const DEFAULT_BROWSER_FONT_SIZE = 16;

type Fixtures = {
	variant: Variant;
	/** With `readmeVariant`, that variant's screenshot is also one of the README's pictures. */
	saveScreenshot: (name: string, options?: { readmeVariant?: Variant["name"] }) => Promise<void>;
	/** Signs in to a new account that holds the demo history, and waits for Home. */
	signInWithHistory: (size?: Parameters<typeof seedAccount>[2]) => Promise<void>;
};

let accountCount = 0;

export const test = flowTest.extend<Fixtures>({
	variant: [VARIANTS[0], { option: true }],

	async page({ page, variant }, runTest) {
		const devTools = await page.context().newCDPSession(page);
		await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
		await devTools.send("Page.enable");
		await devTools.send("Page.setFontSizes", {
			fontSizes: { standard: DEFAULT_BROWSER_FONT_SIZE * variant.fontScale },
		});
		await runTest(page);
	},

	async saveScreenshot({ page, browser, variant }, runTest, { title, config }) {
		const screenshots: Screenshot[] = [];
		await runTest(async (name, { readmeVariant } = {}) => {
			await page.waitForTimeout(ANIMATION_MS);
			const path = `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`;
			screenshots.push({ name, png: await page.screenshot({ path }) });
			if (readmeVariant === variant.name && config.updateSnapshots === "all") {
				await page.screenshot({ path: `${README_IMAGE_DIRECTORY}/${name}.png` });
			}
		});
		const pathPrefix = `${OUTPUT_DIRECTORY}/${kebabCase(title)}-${variant.name}`;
		await saveContactSheets(browser, screenshots, pathPrefix);
	},

	async signInWithHistory({ page, server }, runTest) {
		await runTest(async (size) => {
			accountCount += 1;
			const login = { email: `robin${accountCount}@example.com`, password: PASSWORD };
			await seedAccount(server.url, login, size);
			await signIn(page, login);
			await expect(page.getByRole("heading", { name: "Today" })).toBeVisible({
				timeout: FIRST_DOWNLOAD_TIMEOUT_MS,
			});
		});
	},
});

/** Declares the tests of `declareTests` once for each variant. */
export function describeVariants(declareTests: (variant: Variant) => void) {
	for (const variant of VARIANTS) {
		test.describe(variant.name, () => {
			test.use({ variant, colorScheme: variant.colorScheme, viewport: variant.viewport });
			declareTests(variant);
		});
	}
}
