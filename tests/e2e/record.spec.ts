import { expect } from "@playwright/test";
import { clickControl, openTodaySession, signUpWithHobby, test } from "./fixtures";
import { DEMO_PHOTOS, pickFiles, recordVoiceMemo } from "./mediaSteps";

test.beforeEach(async ({ page }) => {
	await signUpWithHobby(page);
	await openTodaySession(page);
});

test("acceptance check 10: a photo attached offline is pending until it uploads on reconnect", async ({
	page,
	context,
}) => {
	await context.setOffline(true);
	await clickControl(page, "Camera");
	await clickControl(page, "Take photo");
	await clickControl(page, "Close");
	await expect(page.getByText("Pending")).toBeVisible();

	await context.setOffline(false);

	await expect(page.getByRole("button", { name: "Photo", exact: true })).toBeVisible();
	await expect(page.getByText("Pending")).toBeHidden();
});

test("a recorded voice memo is uploaded", async ({ page }) => {
	await recordVoiceMemo(page);

	await expect(page.getByRole("button", { name: /^Voice memo, 0:0\d$/ })).toBeVisible();
});

test("a done session plays its voice memo in place", async ({ page }) => {
	await recordVoiceMemo(page);
	await clickControl(page, "Done");
	await openTodaySession(page);

	await clickControl(page, "Play voice memo");

	await expect(page.getByRole("button", { name: "Pause voice memo" })).toBeVisible();
});

test("a length typed as 1h30 shows on the done session", async ({ page }) => {
	await clickControl(page, /Tap the time/);
	await page.keyboard.type("1h30");
	await clickControl(page, "Done");

	await openTodaySession(page);

	await expect(page.getByRole("link", { name: "1 h 30 min" }).last()).toBeVisible();
});

test("Home responds after the sheet's close is interrupted and then repeated", async ({ page }) => {
	async function dragSheet(distances) {
		await page.getByRole("heading", { name: "Guitar" }).hover();
		const { x, y } = await page.getByRole("heading", { name: "Guitar" }).boundingBox();
		await page.mouse.down();
		for (const distance of distances) {
			await page.mouse.move(x + 20, y + distance, { steps: 8 });
		}
		await page.mouse.up();
	}

	await dragSheet([250, 20]);
	await dragSheet([250]);
	await page.getByRole("checkbox").first().click();

	await expect(page.getByRole("checkbox").first()).toBeChecked();
});

test("an attached photo is in view on a small phone", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 640 });

	await pickFiles(page, DEMO_PHOTOS[0]);

	await expect(page.getByRole("button", { name: /^Photo/ })).toBeInViewport({ ratio: 1 });
});
