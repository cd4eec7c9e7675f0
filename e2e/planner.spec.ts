import { expect, test } from "@playwright/test";

test("a new hobby is planned from today, and a completion survives a reload", async ({ page }) => {
	await page.goto("/");
	await page.getByRole("button", { name: "Add a hobby" }).click();
	await page.getByRole("textbox", { name: "Name" }).fill("Guitar");
	await page.getByRole("button", { name: "Save" }).click();
	await expect(page.getByRole("checkbox")).toHaveCount(3);

	await page.getByRole("checkbox").first().click();
	await page.reload();

	await expect(page.getByRole("checkbox").first()).toBeChecked();
});
