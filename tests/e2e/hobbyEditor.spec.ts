import { expect } from "@playwright/test";
import { buildLogin } from "@dev/testing/logins";
import { clickControl, submitLogin, test } from "./fixtures";

test.beforeEach(async ({ page }) => {
	await page.goto("/");
	await clickControl(page, "Get started");
	await submitLogin(page, buildLogin(), "Create account");
	await clickControl(page, "Knitting");
});

test("saving a starter hobby plans three sessions in the next seven days", async ({ page }) => {
	await clickControl(page, "Save");

	await expect(page.getByRole("button", { name: /^Knitting, .*Planned/ })).toHaveCount(3);
});

test("saving a starter hobby turns on the daily reminder", async ({ page }) => {
	await clickControl(page, "Save");
	await clickControl(page, "Settings", "tab");

	await expect(page.getByRole("switch", { name: "Daily reminder" })).toBeChecked();
});
