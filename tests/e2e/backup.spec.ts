import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import {
	clickControl,
	openTodaySession,
	signIn,
	signUpWithHobby,
	submitLogin,
	test,
} from "./fixtures";
import { completeWithNote, getSession, MONDAY, waitForBackup } from "./plannerSteps";
import { relaunchAt } from "./relaunchAt";

test.beforeEach(async ({ page }) => {
	await page.clock.setSystemTime(new Date(MONDAY));
});

test("concurrent notes from two phones are both kept", async ({ page, context, browser }) => {
	const login = await signUpWithHobby(page);
	await waitForBackup(page);
	await clickControl(page, "Home", "tab");
	await context.setOffline(true);
	await completeWithNote(page, "Scales");
	const secondPage = await browser.newPage();
	await secondPage.clock.setSystemTime(new Date("2026-03-02T11:00"));
	await signIn(secondPage, login);
	await completeWithNote(secondPage, "Chords");
	await waitForBackup(secondPage);
	await secondPage.close();

	await context.setOffline(false);
	await openTodaySession(page);

	await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Scales\nChords");
});

test("a completion made offline survives a sign-out", async ({ page, context }) => {
	const login = await signUpWithHobby(page);
	await context.setOffline(true);
	await clickControl(page, /, done$/, "checkbox");
	await clickControl(page, "Settings", "tab");
	await clickControl(page, /^Sign out/);
	await page.getByText(/^This phone still keeps/).waitFor();

	await context.setOffline(false);
	await submitLogin(page, login);

	await expect(getSession(page, "Monday 2 March, Done")).toBeVisible();
});

test("the export lists a missed session as missed", async ({ page }) => {
	await signUpWithHobby(page);
	await relaunchAt(page, "2026-03-03T10:00");
	await clickControl(page, "Settings", "tab");
	const download = page.waitForEvent("download");

	await clickControl(page, /^Export my sessions/);

	const csv = await readFile(await (await download).path(), "utf8");
	expect(csv).toContain('"Guitar","missed","2026-03-02"');
});
