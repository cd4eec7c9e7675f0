import type { FileChooser, Page } from "@playwright/test";
import { clickControl } from "./fixtures";

export const DEMO_PHOTOS = ["jug", "vase", "bowls"].map((name) => `dev/demo/media/${name}.jpg`);
export const DEMO_VIDEO = "dev/demo/media/shelf.mp4";

export async function pickFiles(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
	const fileChooser = page.waitForEvent("filechooser");
	await clickControl(page, "Library");
	await (await fileChooser).setFiles(files);
}

export async function recordVoiceMemo(page: Page) {
	await clickControl(page, "Voice memo");
	await clickControl(page, "Start recording");
	await page
		.getByRole("timer")
		.getByText(/0:0[1-9]/)
		.waitFor();
	await clickControl(page, "Stop and save");
}

export async function swipeToNextPage(page: Page, { holdDurationMs = 0 } = {}) {
	await page.mouse.move(300, 200);
	await page.mouse.down();
	await page.waitForTimeout(holdDurationMs);
	await page.mouse.move(10, 200, { steps: 10 });
	await page.mouse.up();
}
