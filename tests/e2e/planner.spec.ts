import { expect, type Page } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/metrics";
import { clickControl, signIn, signUpWithHobby, test } from "./fixtures";
import { completeWithNote, getSession, MONDAY, waitForBackup } from "./plannerSteps";
import { relaunchAt } from "./relaunchAt";

async function addTuesdayToSaturdayOff(page: Page) {
	await clickControl(page, "Plan", "tab");
	await clickControl(page, "Time off");
	await clickControl(page, "Tuesday 3 March");
	await clickControl(page, "Saturday 7 March");
	await clickControl(page, "Take 3 – 7 Mar off");
}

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
	// The first completion shows the toast, so the sheet keeps its height during the double tap.
	await clickControl(page, "I did it");
	await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);

	await page.getByRole("button", { name: "I did it" }).first().dblclick();

	await expect(page.getByRole("button", { name: "I did it" })).toHaveCount(1);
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
	await addTuesdayToSaturdayOff(page);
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

test("an extra session on Tuesday counts as Monday's missed session", async ({ page }) => {
	await signUpWithHobby(page);
	await relaunchAt(page, "2026-03-03T10:00");

	await clickControl(page, "Practise anyway");
	await clickControl(page, "Log as done");
	await clickControl(page, "Plan", "tab");

	await expect(page.getByText("Tuesday counted as Monday's session")).toBeVisible();
});

test("a completion at 00:30 is dated the day before", async ({ page }) => {
	await signUpWithHobby(page);
	await relaunchAt(page, "2026-03-03T00:30");

	await clickControl(page, /, done$/, "checkbox");

	await expect(getSession(page, "Monday 2 March, Done")).toBeVisible();
});

test("Busy this day moves that day's session to a free day", async ({ page }) => {
	await signUpWithHobby(page);
	await clickControl(page, "Plan", "tab");

	await clickControl(page, "Friday 6 March");
	await clickControl(page, "Busy this day");

	await expect(getSession(page, "Saturday 7 March, Planned")).toBeVisible();
});

test("I'm back plans the remaining days of the time off", async ({ page }) => {
	await signUpWithHobby(page);
	await addTuesdayToSaturdayOff(page);
	await relaunchAt(page, "2026-03-05T10:00");

	await clickControl(page, "I'm back");

	await expect(getSession(page, "Friday 6 March, Planned")).toBeVisible();
});

test("Undo returns a moved session to its day", async ({ page }) => {
	await signUpWithHobby(page);
	await clickControl(page, "Actions for Guitar, Wednesday 4 March");
	await clickControl(page, "Move");
	await clickControl(page, /^Move to /);
	await page.getByText(/^Guitar moved to /).waitFor();

	await clickControl(page, "Undo");

	await expect(getSession(page, "Wednesday 4 March, Planned")).toBeVisible();
});

test("a hobby that is resumed on Thursday has a goal of one session", async ({ page }) => {
	await signUpWithHobby(page);
	await clickControl(page, "Plan", "tab");
	await clickControl(page, /^Edit Guitar/);
	await clickControl(page, "Pause hobby");
	await relaunchAt(page, "2026-03-05T10:00");

	await clickControl(page, "Plan", "tab");
	await clickControl(page, "Resume Guitar");

	await expect(page.getByRole("button", { name: /^Edit Guitar/ })).toContainText("0 of 1");
});

test("Last time opens the session of the latest note", async ({ page }) => {
	await signUpWithHobby(page);
	await completeWithNote(page, "Next time: 80 bpm.");
	await relaunchAt(page, "2026-03-04T10:00");

	await clickControl(page, /^Last time/);

	await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Next time: 80 bpm.");
});
