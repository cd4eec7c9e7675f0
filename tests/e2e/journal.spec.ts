import { expect } from "@playwright/test";
import { seedAccount } from "@dev/demo/seedAccount";
import { buildLogin } from "@dev/testing/logins";
import { clickControl, signIn, test } from "./fixtures";

const login = buildLogin();

test.beforeAll(({ server }) => seedAccount(server.url, login));

test.beforeEach(async ({ page }) => {
	await signIn(page, login);
	await clickControl(page, "Progress", "tab");
});

test("a search of the Journal leads to a session from months ago", async ({ page }) => {
	await clickControl(page, "Journal");

	await page.getByRole("searchbox").pressSequentially("KILN hándle");
	await expect(page.getByTestId("search-match")).toHaveText(["handle", "kiln"]);
	await clickControl(page, /^The first handle/);

	await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue(/survived the kiln/);
});

test("scrolling the Journal loads the whole year", async ({ page }) => {
	await clickControl(page, "Journal");
	await clickControl(page, "Guitar", "radio");
	await page.getByTestId("journal-list").hover();

	await expect(async () => {
		await page.mouse.wheel(0, 600);
		await expect(page.getByText(/^Got through all four chords/)).toBeVisible({ timeout: 200 });
	}).toPass({ intervals: [0] });
});

test("a voice memo plays in the Journal", async ({ page }) => {
	await clickControl(page, "Journal");

	await clickControl(page, "Play voice memo");

	await expect(page.getByRole("button", { name: "Pause voice memo" })).toBeVisible();
});

test("the fourth hobby's time opens the Week chart with its chip in view", async ({ page }) => {
	await clickControl(page, /^\d+ h/, "link");

	await expect(page.getByRole("radio", { name: "Writing", checked: true })).toBeInViewport({
		ratio: 1,
	});
});

test("the last hobby's time in the Week chart scrolls its chip into view", async ({ page }) => {
	await clickControl(page, /Total practice/, "link");
	await clickControl(page, "Previous week");

	await clickControl(page, /^\d+ (h|min)/, "link");

	await expect(page.getByRole("radio", { checked: true }).last()).toBeInViewport({ ratio: 1 });
});

test("a month opens Hobby Detail with its calendar and sessions in view", async ({ page }) => {
	await clickControl(page, "Guitar", "radio");

	await page.getByRole("button", { name: /^March \d+, practised on/ }).click();

	await expect(page.getByRole("heading", { name: /^March \d+$/ })).toBeInViewport();
	await expect(page.getByRole("heading", { name: "Sessions in March" })).toBeInViewport();
});
