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

test("the toggles of Days I'm not free keep their position while the preview changes", async ({
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 640 });
	await clickControl(page, /^Days I'm not free/);
	const toggle = page.getByRole("checkbox", { name: "Not free on Monday" });
	const initialBox = await toggle.boundingBox();

	for (const weekday of ["Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]) {
		await clickControl(page, `Not free on ${weekday}`, "checkbox");
	}

	expect(await toggle.boundingBox()).toEqual(initialBox);
});
