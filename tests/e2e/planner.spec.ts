import { expect } from "@playwright/test";
import { clickControl, signUpWithHobby, submitLogin, test } from "./fixtures";

test("a completion survives a reload", async ({ page }) => {
	await signUpWithHobby(page);

	await page.getByRole("checkbox").first().click();
	await page.reload();

	await expect(page.getByRole("checkbox").first()).toBeChecked();
});

test("a completion made offline appears on a second phone", async ({ page, context, browser }) => {
	const login = await signUpWithHobby(page);
	await context.setOffline(true);
	await page.getByRole("checkbox").first().click();
	await context.setOffline(false);
	await clickControl(page, "Settings", "tab");
	await page.getByText("Backed up").waitFor();

	const secondPage = await browser.newPage();
	await secondPage.goto("/");
	await submitLogin(secondPage, login);

	await expect(secondPage.getByRole("checkbox").first()).toBeChecked();
	await secondPage.close();
});
