import { clickControl, LONG_NAME, signUpWithHobby } from "../fixtures";
import { describeVariants, test } from "./harness";

describeVariants((variant) => {
	test("a year of progress", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory();
		await clickControl(page, "Progress", "tab");
		await saveScreenshot("progress", { readmeVariant: "light" });

		await clickControl(page, "Journal");
		await saveScreenshot("journal", { readmeVariant: "light" });
		await page.getByRole("searchbox").fill("glaze");
		await saveScreenshot("journal-search");
		await clickControl(page, "Back");

		await clickControl(page, /Total practice/, "link");
		await clickControl(page, "Previous week");
		await saveScreenshot("week-chart");
		await clickControl(page, "Back");

		await clickControl(page, /^Pottery/);
		await saveScreenshot("hobby-detail");
		await clickControl(page, "See all");
		await saveScreenshot("gallery");
		await clickControl(page, "Back");
		await clickControl(page, "Back");

		await clickControl(page, "Sketching", "radio");
		const previousMonth = page.getByRole("button", { name: /practised on/ }).nth(10);
		await previousMonth.scrollIntoViewIfNeeded();
		await saveScreenshot("progress-one-hobby");
		await previousMonth.click();
		await saveScreenshot("hobby-detail-month");
	});

	test("no progress yet", async ({ page, saveScreenshot }) => {
		await signUpWithHobby(page);
		await clickControl(page, "Progress", "tab");
		await clickControl(page, /^Guitar/);
		await clickControl(page, "Edit");
		await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
		await clickControl(page, "Save");
		await saveScreenshot("hobby-detail-empty");

		await clickControl(page, "Journal");
		await saveScreenshot("journal-empty");
		await clickControl(page, "Back");
		await clickControl(page, /, Planned$/);
		await page.getByRole("textbox", { name: "Note" }).fill("Buy cold-pressed paper first.");
		await clickControl(page, "Close");

		await clickControl(page, "Journal");
		await saveScreenshot("journal-long-name");
		await page.getByRole("searchbox").fill("ink");
		await saveScreenshot("journal-no-match");
		await clickControl(page, "Back");
		await clickControl(page, "Back");
		await saveScreenshot("progress-no-sessions");

		await clickControl(page, /Total practice/, "link");
		await saveScreenshot("week-chart-empty");
		await clickControl(page, "Back");

		await clickControl(page, /^Botanical/);
		await clickControl(page, "Edit");
		await clickControl(page, "Delete hobby");
		await saveScreenshot("progress-empty");
	});

	if (variant.name === "light") {
		for (const [name, size] of Object.entries({
			week: { hobbyCount: 3, dayCount: 7 },
			decade: { hobbyCount: 12, dayCount: 3650 },
		})) {
			test(`a ${name} of progress`, async ({ page, saveScreenshot, signInWithHistory }) => {
				// A browser's localStorage holds 5 MB, which is less than the sessions of a decade.
				await page.addInitScript(() => {
					const { setItem } = Storage.prototype;
					Storage.prototype.setItem = (key, value) => {
						if (!key.includes("/sessions/")) {
							setItem.call(localStorage, key, value);
						}
					};
				});
				await signInWithHistory(size);
				await clickControl(page, "Progress", "tab");
				await saveScreenshot(`progress-${name}`);
				await clickControl(page, "Journal");
				await saveScreenshot(`journal-${name}`);
				await clickControl(page, "Back");
				await clickControl(page, /Total practice/, "link");
				await saveScreenshot(`week-chart-${name}`);
				await clickControl(page, "Back");
				await clickControl(page, /^Sketching/);
				await saveScreenshot(`hobby-detail-${name}`);
			});
		}
	}
});
