import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { buildBox, LOCATION } from "@dev/testing/buildVideoFile";
import { clickControl, openTodaySession, signUpWithHobby, test } from "./fixtures";
import { DEMO_PHOTOS, DEMO_VIDEO, pickFiles, swipeToNextPage } from "./mediaSteps";

test.beforeEach(async ({ page }) => {
	await signUpWithHobby(page);
	await openTodaySession(page);
});

function getViewerImage(page: Page) {
	return page.getByRole("slider", { name: "Photo" }).locator("img").last();
}

async function openFirstOfThreePhotos(page: Page) {
	await pickFiles(page, DEMO_PHOTOS);
	const thumbnails = page.getByRole("button", { name: "Photo", exact: true });
	await expect(thumbnails).toHaveCount(3);
	await thumbnails.first().click();
	await page.getByText("1 of 3").waitFor();
}

test("a swipe after a hold of one second shows the next photo", async ({ page }) => {
	await openFirstOfThreePhotos(page);

	await swipeToNextPage(page, { holdDurationMs: 1000 });

	await expect(page.getByText("2 of 3")).toBeVisible();
});

test("a swipe shows the next photo", async ({ page }) => {
	await openFirstOfThreePhotos(page);

	await swipeToNextPage(page);

	await expect(page.getByText("2 of 3")).toBeVisible();
});

test("a double tap zooms into a photo", async ({ page }) => {
	await pickFiles(page, DEMO_PHOTOS[0]);
	await clickControl(page, "Photo");

	await page.getByRole("slider", { name: "Photo" }).dblclick();

	await expect
		.poll(async () => (await getViewerImage(page).boundingBox()).width)
		.toBeGreaterThan(2 * page.viewportSize().width);
});

test("Compare shows two photos with their dates", async ({ page }) => {
	await pickFiles(page, DEMO_PHOTOS);
	await clickControl(page, "Photo");

	await clickControl(page, "Compare");

	await expect(page.getByRole("img", { name: /^\d+ \w+ \d{4}$/ })).toHaveCount(2);
});

test("a library video is shared without its location", async ({ page }) => {
	const buffer = Buffer.concat([await readFile(DEMO_VIDEO), buildBox("uuid", LOCATION)]);
	await pickFiles(page, { name: "clip.mp4", mimeType: "video/mp4", buffer });
	await clickControl(page, /^Video/);
	const download = page.waitForEvent("download");

	await clickControl(page, "Share");

	const sharedFile = await readFile(await (await download).path());
	expect([sharedFile.length, sharedFile.includes(LOCATION)]).toEqual([buffer.length, false]);
});

test("a corrupt JPEG can't be opened", async ({ page }) => {
	await pickFiles(page, { name: "photo.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(64) });

	await expect(page.getByText(/can't be opened/)).toBeVisible();
});

test("a PNG's transparent background becomes white", async ({ page }) => {
	await pickFiles(page, "assets/icons/notification.png");
	await clickControl(page, "Photo");

	const cornerPixel = await getViewerImage(page).evaluate(async (image) => {
		await image.decode();
		const context = new OffscreenCanvas(1, 1).getContext("2d");
		context.drawImage(image, 0, 0);
		return [...context.getImageData(0, 0, 1, 1).data];
	});

	expect(cornerPixel).toEqual([255, 255, 255, 255]);
});
