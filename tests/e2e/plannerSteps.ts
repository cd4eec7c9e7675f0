import type { Page } from "@playwright/test";
import { clickControl, openTodaySession } from "./fixtures";

/** On this Monday, signUpWithHobby plans Guitar for Monday, Wednesday and Friday. */
export const MONDAY = "2026-03-02T10:00";

export function getSession(page: Page, description: string) {
	return page.getByRole("button", { name: `Guitar, ${description}`, exact: true });
}

export async function completeWithNote(page: Page, note: string) {
	await openTodaySession(page);
	await page.getByRole("textbox", { name: "Note" }).fill(note);
	await clickControl(page, "Done");
}

export async function waitForBackup(page: Page) {
	await clickControl(page, "Settings", "tab");
	await page.getByText("Backed up").waitFor();
}
