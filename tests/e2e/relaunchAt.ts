import type { Page } from "@playwright/test";

/** Launches the signed-in app again with its clock at the local `time`, and waits for Home. */
export async function relaunchAt(page: Page, time: string) {
	await page.clock.setSystemTime(new Date(time));
	await page.reload();
	await page.getByRole("heading", { name: "Today", exact: true }).waitFor();
}
