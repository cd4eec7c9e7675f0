import { clickControl } from "../fixtures";
import { describeVariants, test } from "./harness";

describeVariants(() => {
	test("hobby editor", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 4, dayCount: 14 });
		await clickControl(page, "Plan", "tab");
		await saveScreenshot("plan");
		await clickControl(page, /^Edit Pottery/);
		await saveScreenshot("editor");
	});
});
