import { expect, type Locator } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/metrics";
import { clickControl, openTodaySession, signUpWithHobby, test } from "./fixtures";

const TAP_GAP_MS = 250;

/** Taps one point twice. The events carry their own times, so the gap does not depend on load. */
async function tapTwice(control: Locator) {
	const page = control.page();
	await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
	await control.hover();
	const { x, y, width, height } = await control.boundingBox();
	const devTools = await page.context().newCDPSession(page);
	const startTime = Date.now();
	for (const time of [startTime, startTime + TAP_GAP_MS]) {
		for (const type of ["mousePressed", "mouseReleased"] as const) {
			await devTools.send("Input.dispatchMouseEvent", {
				type,
				x: x + width / 2,
				y: y + height / 2,
				button: "left",
				clickCount: 1,
				timestamp: time / 1000,
			});
		}
		await page.waitForTimeout(TAP_GAP_MS);
	}
}

test.beforeEach(async ({ page }) => {
	await signUpWithHobby(page);
	// A toast would lift a sheet's buttons away from the controls beneath them.
	await page.getByRole("status").click();
});

test("a double tap on Done does not open the tab beneath it", async ({ page }) => {
	await openTodaySession(page);

	await tapTwice(page.getByRole("button", { name: "Done", exact: true }));

	await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName("Home");
});

test("a double tap on a session's checkbox leaves it checked", async ({ page }) => {
	await tapTwice(page.getByRole("checkbox").first());

	await expect(page.getByRole("checkbox").first()).toBeChecked();
});

test("a double tap on a memo's Stop and save does not press Done beneath it", async ({ page }) => {
	await openTodaySession(page);
	await clickControl(page, "Voice memo");
	await clickControl(page, "Start recording");
	await page
		.getByRole("timer")
		.getByText(/0:0[1-9]/)
		.waitFor();

	await tapTwice(page.getByRole("button", { name: "Stop and save" }));

	await expect(page.getByRole("button", { name: "Done", exact: true })).toBeVisible();
});

test("two quick taps on +5 add 10 minutes", async ({ page }) => {
	await clickControl(page, "Focus", "tab");

	await tapTwice(page.getByRole("button", { name: "Add 5 minutes" }));

	await expect(page.getByRole("timer")).toHaveText("35:00");
});

test("two quick taps on a pager's arrow move two weeks", async ({ page }) => {
	await clickControl(page, "Plan", "tab");

	await tapTwice(page.getByRole("button", { name: "Next week" }));

	await expect(page.getByRole("heading", { name: "In 2 weeks" })).toBeVisible();
});
