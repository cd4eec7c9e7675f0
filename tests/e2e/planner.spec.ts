import { expect, type Page } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/metrics";
import { clickControl, signIn, signUpWithHobby, test } from "./fixtures";
import { relaunchAt } from "./relaunchAt";

function getSession(page: Page, description: string) {
	return page.getByRole("button", { name: `Guitar, ${description}`, exact: true });
}

async function waitForBackup(page: Page) {
	await clickControl(page, "Settings", "tab");
	await page.getByText("Backed up").waitFor();
}

// On this Monday, signUpWithHobby plans Guitar for Monday, Wednesday and Friday.
const MONDAY = "2026-03-02T10:00";

test.beforeEach(async ({ page }) => {
	await page.clock.setSystemTime(new Date(MONDAY));
});

test("a completion survives a reload", async ({ page }) => {
	await signUpWithHobby(page);

	await clickControl(page, /, done$/, "checkbox");
	await page.reload();

	await expect(getSession(page, "Monday 2 March, Done")).toBeVisible();
});

test("a completion made offline appears on a second phone", async ({ page, context, browser }) => {
	const login = await signUpWithHobby(page);
	await context.setOffline(true);
	await clickControl(page, /, done$/, "checkbox");
	await context.setOffline(false);
	await waitForBackup(page);

	const secondPage = await browser.newPage();
	await secondPage.clock.setSystemTime(new Date(MONDAY));
	await signIn(secondPage, login);

	await expect(getSession(secondPage, "Monday 2 March, Done")).toBeVisible();
	await secondPage.close();
});

test("Replan my week moves a missed session to a free day", async ({ page }) => {
	await signUpWithHobby(page);
	await relaunchAt(page, "2026-03-03T10:00");

	await clickControl(page, "Replan my week");

	await expect(getSession(page, "Tuesday 3 March, Planned")).toBeVisible();
});

test("a double tap on I did it completes one missed session", async ({ page }) => {
	await signUpWithHobby(page);
	await relaunchAt(page, "2026-03-07T10:00");
	// In a sheet that fills the screen, the next session takes the position of the completed one.
	await page.setViewportSize({ width: 390, height: 400 });
	await clickControl(page, "Review");
	await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);

	await page.getByRole("button", { name: "I did it" }).first().dblclick();

	await expect(page.getByRole("button", { name: "Skip all 2" })).toBeVisible();
});

test("answering Were you away? continues the streak", async ({ page }) => {
	await signUpWithHobby(page);
	await clickControl(page, /, done$/, "checkbox");
	await relaunchAt(page, "2026-03-13T10:00");

	await clickControl(page, "Yes, I was away");

	await expect(page.getByRole("button", { name: "Streak, 1 day" })).toBeVisible();
});

test("time off appears on a second phone", async ({ page, browser }) => {
	const login = await signUpWithHobby(page);
	await clickControl(page, "Plan", "tab");
	await clickControl(page, "Time off");
	await clickControl(page, "Tuesday 3 March");
	await clickControl(page, "Saturday 7 March");
	await clickControl(page, "Take 3 – 7 Mar off");
	await waitForBackup(page);

	const secondPage = await browser.newPage();
	await secondPage.clock.setSystemTime(new Date("2026-03-04T10:00"));
	await signIn(secondPage, login);

	await expect(secondPage.getByRole("heading", { name: "Away until Saturday" })).toBeVisible();
	await secondPage.close();
});

test("an unavailable weekday has no session next week, also after a reload", async ({ page }) => {
	await signUpWithHobby(page);
	await clickControl(page, "Plan", "tab");
	await clickControl(page, /^Days I'm not free/);
	await clickControl(page, "Not free on Wednesday", "checkbox");
	await clickControl(page, "Save");

	await page.reload();
	await clickControl(page, "Plan", "tab");
	await clickControl(page, "Next week");

	await expect(page.getByLabel("No Guitar on Wednesday 11 March, Not free")).toBeVisible();
});
