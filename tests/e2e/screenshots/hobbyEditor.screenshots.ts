import { buildLogin } from "@dev/testing/logins";
import { clickControl, submitLogin } from "../fixtures";
import { describeVariants, test } from "./harness";

const LONG_NAME = "Botanical watercolour illustration study";

describeVariants(() => {
	test("starter hobbies", async ({ page, saveScreenshot }) => {
		await page.goto("/");
		await clickControl(page, "Get started");
		await submitLogin(page, buildLogin(), "Create account");
		await page.getByRole("button", { name: "Knitting" }).waitFor();
		await saveScreenshot("starters");

		await clickControl(page, "Knitting");
		await saveScreenshot("starter-editor");

		await clickControl(page, "Save");
		await saveScreenshot("starter-saved");
	});

	test("hobby editor", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 4, dayCount: 14 });
		await clickControl(page, "Add a hobby");
		await clickControl(page, "Set days", "radio");
		await clickControl(page, "Save");
		await saveScreenshot("editor-errors");

		await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
		await clickControl(page, "Times a week", "radio");
		await saveScreenshot("editor-new");

		await clickControl(page, "Colour and icon");
		await saveScreenshot("editor-icons");
		await clickControl(page, "Colour and icon");

		await clickControl(page, "6 a week", "radio");
		await clickControl(page, /^Days I'm not free/);
		await clickControl(page, "Not free on Saturday", "checkbox");
		await clickControl(page, "Not free on Sunday", "checkbox");
		await saveScreenshot("editor-unavailable");

		await clickControl(page, "Save");
		await saveScreenshot("editor-saved");
		await clickControl(page, "Plan", "tab");
		await clickControl(page, /^Edit Botanical/);
		await clickControl(page, "Pause hobby");
		await saveScreenshot("editor-paused");
	});
});
