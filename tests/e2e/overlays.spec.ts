import { expect, type Locator, type Page } from "@playwright/test";
import { clickControl, openTodaySession, signUpWithHobby, test } from "./fixtures";
import { DEMO_PHOTOS, pickFiles } from "./mediaSteps";
import { MONDAY } from "./plannerSteps";
import { relaunchAt } from "./relaunchAt";

/** Returns the edges of `control` once it has stopped moving. */
async function getEdges(control: Locator) {
	await control.hover();
	const { x, y, width, height } = await control.boundingBox();
	return { left: x, right: x + width, top: y, bottom: y + height };
}

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ page }) => {
	await page.clock.setSystemTime(new Date(MONDAY));
	await signUpWithHobby(page);
});

test.describe("with a large card in Home's bottom corner", () => {
	// Two prompts about the missed days precede today's card.
	test.beforeEach(({ page }) => relaunchAt(page, "2026-03-13T10:00"));

	const getButtonBox = (page: Page) =>
		page.getByRole("button", { name: "Add a hobby" }).boundingBox();

	test("Add a hobby is in the header", async ({ page }) => {
		await expect.poll(async () => (await getButtonBox(page))?.y).toBeLessThan(60);
	});

	test("scrolling past the card returns Add a hobby to that corner", async ({ page }) => {
		await page.getByRole("checkbox").hover();

		await page.mouse.wheel(0, 500);

		await expect.poll(async () => (await getButtonBox(page))?.y).toBeGreaterThan(480);
	});
});

test("Add a hobby does not move when a toast closes", async ({ page }) => {
	const button = page.getByRole("button", { name: "Add a hobby" });
	const edgesWithToast = await getEdges(button);

	await page.getByRole("status").click();

	expect(await getEdges(button)).toEqual(edgesWithToast);
});

test("a sheet's toast is above the sheet", async ({ page }) => {
	await relaunchAt(page, "2026-03-07T10:00");
	await clickControl(page, "Review");

	await clickControl(page, "Skip");

	const toast = await getEdges(page.getByRole("status"));
	const closeButton = await getEdges(page.getByRole("button", { name: "Close" }));
	expect(toast.bottom).toBeLessThan(closeButton.top);
});

test("the viewer's toast is above its toolbar", async ({ page }) => {
	await openTodaySession(page);
	await pickFiles(page, DEMO_PHOTOS[0]);
	await clickControl(page, /^Photo/);

	await clickControl(page, /^Save/);

	const toast = await getEdges(page.getByRole("status"));
	const shareButton = await getEdges(page.getByRole("button", { name: "Share" }));
	expect(toast.bottom).toBeLessThan(shareButton.top);
});
