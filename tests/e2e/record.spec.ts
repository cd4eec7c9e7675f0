import { expect } from "@playwright/test";
import { clickControl, openTodaySession, signUpWithHobby, test } from "./fixtures";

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
	await clickControl(page, "Voice memo");
	await clickControl(page, "Start recording");
	await page
		.getByRole("timer")
		.getByText(/0:0[1-9]/)
		.waitFor();

	await clickControl(page, "Stop and save");

	await expect(page.getByRole("button", { name: /^Voice memo, 0:0\d$/ })).toBeVisible();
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
