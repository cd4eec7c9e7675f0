import { expect, type Page } from "@playwright/test";
import { clickControl, LONG_NAME, openTodaySession, signUpWithHobby, test } from "./fixtures";

/** Measures the name's last occurrence, which belongs to the topmost screen. */
function isNameTruncated(page: Page) {
	return page
		.getByText(LONG_NAME, { exact: true })
		.last()
		.evaluate(
			(text) => text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth,
		);
}

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ page }) => {
	await signUpWithHobby(page);
	await openTodaySession(page);
	await page.getByRole("textbox", { name: "Note" }).fill("Washes");
	await clickControl(page, "Done");
	await clickControl(page, "Progress", "tab");
	await clickControl(page, /^Guitar/);
	await clickControl(page, "Edit");
	await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
	await clickControl(page, "Save");
	await clickControl(page, "Back");
});

test("Progress shows a 40-character name in full", async ({ page }) => {
	await page.getByRole("heading", { name: "Progress" }).waitFor();

	expect(await isNameTruncated(page)).toBe(false);
});

test("the Journal shows a 40-character name in full", async ({ page }) => {
	await clickControl(page, "Journal");
	await page.getByRole("button", { name: "Washes" }).waitFor();

	expect(await isNameTruncated(page)).toBe(false);
});
